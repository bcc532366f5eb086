import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { colors, space } from '../../theme';
import IconButton from '../IconButton';

export default function MapButtons({ following, onFollow, onZoom }) {
  const { t } = useTranslator();
  return (
    <View style={styles.column}>
      {onFollow && (
        <IconButton
          icon={following ? 'navigate' : 'locate'}
          label={t(following ? 'map.stopFollowing' : 'map.follow')}
          color={following ? 'link' : 'text'}
          onPress={() => onFollow(!following)}
          style={[styles.button, following && styles.following]}
        />
      )}
      <IconButton
        icon="add"
        label={t('map.zoomIn')}
        onPress={() => onZoom(1)}
        style={styles.button}
      />
      <IconButton
        icon="remove"
        label={t('map.zoomOut')}
        onPress={() => onZoom(-1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a low map the buttons go on in a second column.
  column: {
    position: 'absolute',
    inset: space.sm,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  button: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  following: { borderColor: colors.link, backgroundColor: colors.linkSoft },
});
