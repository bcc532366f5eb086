import { useEditor, useSelected } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import Checkbox from '../Checkbox';

/** One `word` of the selected question's appearance. */
export default function AppearanceFlag({ word }) {
  const { t } = useTranslator();
  const editor = useEditor();
  const words = useSelected('appearance')?.match(/\S+/g) ?? [];
  const others = words.filter((other) => other !== word);
  return (
    <Checkbox
      label={t(`builder.appearances.${word}`)}
      checked={words.includes(word)}
      onChange={(on) => editor.set({ appearance: (on ? [...others, word] : others).join(' ') })}
    />
  );
}
