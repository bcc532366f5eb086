import EmptyState from '../../components/EmptyState';
import FieldFrame from '../../components/field/FieldFrame';
import NewPackForm from '../../components/map/NewPackForm';
import { mapbox } from '../../map/mapbox';
import { useTranslator } from '../../stores/settings';

export default function MapDownload({ navigation }) {
  const { t } = useTranslator();
  if (!mapbox) return <EmptyState icon="map-outline" title={t('errors.mapbox_not_set_up')} />;
  return (
    <FieldFrame>
      <NewPackForm onAdded={() => navigation.popTo('Settings')} />
    </FieldFrame>
  );
}
