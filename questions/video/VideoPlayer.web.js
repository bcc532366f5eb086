import { colors, RADIUS } from '../../theme';

export default function VideoPlayer({ uri, name }) {
  return <video src={uri} aria-label={name} controls playsInline style={style} />;
}

const style = {
  width: '100%',
  aspectRatio: 3 / 2,
  borderRadius: RADIUS,
  background: colors.onAccent,
};
