import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import CameraScreen from '../../components/media/CameraScreen';
import RecordingClock from '../../components/media/RecordingClock';
import { LIMITS } from '../../functions/engine/limits.js';
import { useRecording } from '../../stores/media/useRecording';
import { useTranslator } from '../../stores/settings';

export default function VideoCamera({ title, busy, onCapture, onClose }) {
  const { t } = useTranslator();
  const camera = useRef(null);
  const { isStarting, isRecording, startedAt, start, stop } = useRecording(onCapture);
  const record = () => start(camera.current.record);
  const shutter = isRecording
    ? { label: t('capture.stop'), icon: 'stop', onPress: stop }
    : {
        label: t('capture.startRecording'),
        icon: 'videocam',
        busy: busy || isStarting,
        onPress: record,
      };
  return (
    <CameraScreen
      ref={camera}
      title={title}
      mode="video"
      locked={isRecording || shutter.busy}
      shutter={shutter}
      onClose={isRecording ? stop : onClose}
    >
      {isRecording && (
        <RecordingClock startedAt={startedAt} limit={LIMITS.videoSeconds} style={styles.clock} />
      )}
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  clock: { width: '100%', maxWidth: 400, alignSelf: 'center', marginBottom: 'auto' },
});
