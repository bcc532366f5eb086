import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

export default function VideoPlayer({ uri, name }) {
  const player = useVideoPlayer(uri);
  return (
    <VideoView player={player} accessibilityLabel={name} nativeControls style={styles.video} />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', aspectRatio: 3 / 2 } });
