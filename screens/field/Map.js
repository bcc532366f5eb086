import FieldFrame from '../../components/field/FieldFrame';
import FieldMap from '../../components/map/FieldMap';
import Screen from '../../components/Screen';

export default function MapScreen({ route: { params } }) {
  return (
    <FieldFrame>
      <Screen wide scroll={false} padded={false}>
        <FieldMap surveyId={params?.surveyId} entityId={params?.entityId} />
      </Screen>
    </FieldFrame>
  );
}
