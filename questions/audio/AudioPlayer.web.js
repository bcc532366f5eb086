import { colors, TOUCH_TARGET } from '../../theme';

export default function AudioPlayer({ uri, name }) {
  return <audio src={uri} aria-label={name} controls style={style} />;
}

const style = {
  width: '100%',
  boxSizing: 'border-box',
  border: `1px solid ${colors.outline}`,
  borderRadius: TOUCH_TARGET,
};
