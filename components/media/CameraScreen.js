import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Viewfinder from '../../device/Viewfinder';
import { useTranslator } from '../../stores/settings';
import { colors, space, TOUCH_TARGET } from '../../theme';
import ErrorNotice from '../ErrorNotice';
import IconButton from '../IconButton';
import FullScreen from './FullScreen';
import PermissionGate from './PermissionGate';
import Shutter from './Shutter';

/**
 * The camera over the whole screen, with a `shutter` (its props) between the buttons for the other
 * lens and the light. Children lie over the picture. `locked` keeps the lens while it is in use.
 */
export default function CameraScreen({
  title,
  mode,
  shutter,
  locked,
  onClose,
  children,
  ...props
}) {
  const { t } = useTranslator();
  const [{ facing, torch = false, ready, error }, setCamera] = useState({ facing: 'back' });
  const change = (changes) => setCamera((camera) => ({ ...camera, ...changes }));

  return (
    <FullScreen title={title} onClose={onClose}>
      <PermissionGate mode={mode}>
        <View style={styles.stage}>
          {!error && (
            <Viewfinder
              key={facing}
              mode={mode}
              facing={facing}
              torch={torch}
              onReady={(features) => change({ ready: features })}
              onError={(failure) => setCamera({ facing, error: failure })}
              {...props}
            />
          )}
          <View style={styles.overlay}>
            <ErrorNotice error={error} onRetry={() => setCamera({ facing })} />
            {!ready && !error && (
              <ActivityIndicator
                size="large"
                color={colors.accent}
                aria-label={t('common.loading')}
              />
            )}
            {ready && children}
          </View>
          <View style={styles.controls}>
            <IconButton
              icon="camera-reverse-outline"
              label={t('capture.otherCamera')}
              disabled={locked}
              onPress={() => setCamera({ facing: facing === 'back' ? 'front' : 'back' })}
              style={styles.round}
            />
            {shutter && <Shutter disabled={!ready} {...shutter} />}
            <View style={styles.slot}>
              {ready?.hasTorch && (
                <IconButton
                  icon={torch ? 'flashlight' : 'flashlight-outline'}
                  label={torch ? t('capture.lightOff') : t('capture.lightOn')}
                  onPress={() => change({ torch: !torch })}
                  style={styles.round}
                />
              )}
            </View>
          </View>
        </View>
      </PermissionGate>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  // Dark in both palettes.
  stage: { flex: 1, backgroundColor: colors.onAccent },
  overlay: { flex: 1, justifyContent: 'center', padding: space.lg },
  controls: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.xl,
  },
  slot: { width: TOUCH_TARGET },
  round: { borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.card },
});
