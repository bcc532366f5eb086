import AppearanceFlag from '../../components/builder/AppearanceFlag';
import ChoiceFields from '../../components/builder/ChoiceFields';

export default function DropdownOptions() {
  return (
    <>
      <ChoiceFields />
      <AppearanceFlag word="minimal" />
    </>
  );
}
