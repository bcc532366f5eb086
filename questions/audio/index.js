import { View } from 'react-native';
import Button from '../../components/Button';
import CaptureField from '../../components/media/CaptureField';
import RecordingClock from '../../components/media/RecordingClock';
import StoredFile from '../../components/media/StoredFile';
import { recordAudio } from '../../device/microphone';
import { LIMITS } from '../../functions/engine/limits.js';
import { useCapture } from '../../stores/media/useCapture';
import { useRecording } from '../../stores/media/useRecording';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import AudioPlayer from './AudioPlayer';

const Value = ({ value }) => <StoredFile media={value} type="audio" Viewer={AudioPlayer} />;

function Answer(props) {
  const { t } = useTranslator();
  const capture = useCapture(props);
  const { isStarting, isRecording, startedAt, start, stop } = useRecording(capture.keep);
  return isRecording ? (
    <View style={shared.stack}>
      <RecordingClock startedAt={startedAt} limit={LIMITS.audioSeconds} />
      <Button variant="danger" icon="stop" title={t('capture.stop')} onPress={stop} />
    </View>
  ) : (
    <CaptureField
      mode="audio"
      icon="mic"
      capture={{ ...capture, busy: capture.busy || isStarting }}
      Value={Value}
      onStart={() => start(recordAudio)}
      {...props}
    />
  );
}

export default { icon: 'mic-outline', Answer, Value };
