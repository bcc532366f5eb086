import { useEditor, useSelected } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import Checkbox from '../Checkbox';
import { nameOfField } from './names';

/** A field of the selected node that is either left out or has the value `on`. */
export default function FlagField({ field, on = true }) {
  const { t } = useTranslator();
  const editor = useEditor();
  return (
    <Checkbox
      label={nameOfField(t, field)}
      checked={Boolean(useSelected(field))}
      onChange={(checked) => editor.set({ [field]: checked && on })}
    />
  );
}
