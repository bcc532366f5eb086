import AppearanceFlag from '../../components/builder/AppearanceFlag';
import RangeFields from '../../components/builder/RangeFields';

export default function TextOptions() {
  return (
    <>
      <RangeFields />
      <AppearanceFlag word="multiline" />
      <AppearanceFlag word="numbers" />
    </>
  );
}
