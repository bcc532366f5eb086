import { create } from 'qrcode';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const QUIET_ZONE = 4;

/** Black on white in any theme, as scanners expect. */
export default memo(function QrCode({ text, size, label }) {
  const { data, size: side } = create(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark
      ? `M${QUIET_ZONE + (index % side)} ${QUIET_ZONE + Math.floor(index / side)}h1v1h-1z`
      : '',
  );
  const whole = side + 2 * QUIET_ZONE;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${whole} ${whole}`}>
        <Rect width={whole} height={whole} fill="white" />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
});
