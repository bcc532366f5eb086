import Svg, { Path } from 'react-native-svg';
import { MARK_SIZE, MARKS } from '../../map/marks';
import { colors } from '../../theme';

/** A kind of point, as the map draws it. */
export default function Mark({ kind, size = 18 }) {
  const { path, color } = MARKS[kind];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      <Path d={path} fill={colors[color]} />
    </Svg>
  );
}
