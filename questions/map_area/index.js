import ShowOnMap from '../../components/map/ShowOnMap';
import { boundsAround } from '../../map/geo';
import AreaAnswer from './AreaAnswer';
import ShapeFacts from './ShapeFacts';
import { useShape } from './useShape';

function AreaValue({ question, value }) {
  const shape = useShape(question, value);
  return (
    <ShowOnMap shape={shape} fit={boundsAround(shape.points)}>
      <ShapeFacts shape={shape} />
    </ShowOnMap>
  );
}

export default {
  icon: 'map-outline',
  Answer: AreaAnswer,
  Value: AreaValue,
  isInvalidUntilWhole: true,
};
