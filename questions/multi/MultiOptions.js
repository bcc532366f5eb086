import ChoiceFields from '../../components/builder/ChoiceFields';
import RangeFields from '../../components/builder/RangeFields';

export default function MultiOptions() {
  return (
    <>
      <ChoiceFields />
      <RangeFields />
    </>
  );
}
