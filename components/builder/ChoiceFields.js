import { useEditor, useSelected } from '../../stores/builder/useEditor';
import ChoiceSource from './ChoiceSource';
import ExpressionField from './ExpressionField';
import FieldProblem from './FieldProblem';

/** The choices of the selected question, and their filter. */
export default function ChoiceFields({ withImages }) {
  const editor = useEditor();
  const owner = { list: useSelected('list'), choices: useSelected('choices') };
  return (
    <>
      <ChoiceSource owner={owner} withImages={withImages} onChange={editor.set} />
      <FieldProblem field={owner.list ? 'list' : 'choices'} />
      <ExpressionField field="choice_filter" example="district = ${district}" />
    </>
  );
}
