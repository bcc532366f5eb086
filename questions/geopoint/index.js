import TextValue from '../../components/answers/TextValue';
import ShowOnMap from '../../components/map/ShowOnMap';
import { boundsAround, hasPlace } from '../../map/geo';
import GeopointAnswer from './GeopointAnswer';
import PointFacts from './PointFacts';

function GeopointValue(answer) {
  const { value } = answer;
  if (!hasPlace(value)) return <TextValue {...answer} />;
  return (
    <ShowOnMap pin={value} fit={boundsAround([value])}>
      <PointFacts point={value} />
    </ShowOnMap>
  );
}

export default { icon: 'location-outline', Answer: GeopointAnswer, Value: GeopointValue };
