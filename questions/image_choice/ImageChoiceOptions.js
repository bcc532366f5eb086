import ChoiceFields from '../../components/builder/ChoiceFields';

export default function ImageChoiceOptions() {
  return <ChoiceFields withImages />;
}
