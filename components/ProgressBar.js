import Bar from 'react-native-progress/Bar';
import { colors } from '../theme';

/** `progress` runs from 0 to 1. */
export default function ProgressBar({ progress, label, style }) {
  return (
    <Bar
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(progress, 1) * 100)}
      progress={progress}
      animated={false}
      width={null}
      height={6}
      borderWidth={0}
      color={progress >= 1 ? colors.success : colors.link}
      unfilledColor={colors.line}
      style={style}
    />
  );
}
