import { boundsAround } from '../../map/geo';
import InlineMap from './InlineMap';

export default function PinMap({ point }) {
  return <InlineMap pin={point} fit={boundsAround([point])} />;
}
