import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useChoiceImageUrl } from '../../stores/media/scope';
import { colors, RADIUS } from '../../theme';
import Icon from '../Icon';

/** A choice's picture, square unless `style` says otherwise. The choice's label speaks for it. */
export default function ChoiceImage({ imageKey, style }) {
  const { data: uri, error } = useChoiceImageUrl(imageKey);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {error && <Icon name="cloud-offline-outline" color="muted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.ground,
  },
});
