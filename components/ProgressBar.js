import { I18nManager } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useDirection } from '../stores/settings';
import { colors, shared } from '../theme';

/** `progress` runs from 0 to 1. */
export default function ProgressBar({ progress, label, style }) {
  // The bar fills in the phone's direction, which may not be the interface's.
  const isMirrored = (useDirection() === 'rtl') !== I18nManager.getConstants().isRTL;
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
      style={[isMirrored && shared.mirrored, style]}
    />
  );
}
