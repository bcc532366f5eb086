import Slider from '@react-native-community/slider';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { reportError } from '../../stores/feedback';
import { useTranslator } from '../../stores/settings';
import { colors, shared } from '../../theme';
import { clockText } from '../../utils/clockText';

const END_SECONDS = 0.1;

export default function AudioPlayer({ uri, name }) {
  const { t } = useTranslator();
  const player = useAudioPlayer(uri);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  const seek = (seconds) => player.seekTo(seconds).catch(reportError);

  async function play() {
    if (currentTime >= duration - END_SECONDS) await seek(0);
    player.play();
  }

  return (
    <View style={shared.row}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={playing ? t('capture.pause') : t('capture.play')}
        onPress={playing ? () => player.pause() : play}
      />
      <Slider
        accessibilityLabel={name}
        value={currentTime}
        maximumValue={duration}
        minimumTrackTintColor={colors.link}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.link}
        onSlidingComplete={seek}
        style={shared.fill}
      />
      <Text variant="small">{`${clockText(currentTime)} / ${clockText(duration)}`}</Text>
    </View>
  );
}
