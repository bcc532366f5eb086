import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { colors, RADIUS, shared } from '../../theme';
import FullScreen from './FullScreen';

/** A picture that opens over the whole screen when pressed. */
export default function Picture({ uri, name }) {
  const { t } = useTranslator();
  const [isOpen, setOpen] = useState(false);
  const image = (
    <Image
      accessible
      accessibilityLabel={name}
      source={{ uri }}
      contentFit="contain"
      // A cached copy would outlive the answer, and "Clear synced media".
      cachePolicy="none"
      style={shared.fill}
    />
  );
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('capture.enlarge', { name })}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.frame, pressed && shared.disabled]}
      >
        {image}
      </Pressable>
      {isOpen && (
        <FullScreen title={name} onClose={() => setOpen(false)}>
          {image}
        </FullScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
    backgroundColor: colors.ground,
  },
});
