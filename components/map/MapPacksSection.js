import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { mapbox } from '../../map/mapbox';
import { usePacks } from '../../stores/map/packs';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import Card from '../Card';
import Loaded from '../Loaded';
import Text from '../Text';
import PackRow from './PackRow';

export default function MapPacksSection() {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <Card>
      <Text variant="heading">{t('packs.title')}</Text>
      <Loaded state={usePacks()}>
        {({ list }) =>
          list.length ? (
            <View role="list">
              {list.map((pack) => (
                <PackRow key={pack.id} pack={pack} />
              ))}
            </View>
          ) : (
            <Text color="muted">{t('packs.none')}</Text>
          )
        }
      </Loaded>
      {mapbox && (
        <Button
          variant="secondary"
          icon="download-outline"
          title={t('packs.add')}
          onPress={() => navigation.navigate('MapDownload')}
        />
      )}
    </Card>
  );
}
