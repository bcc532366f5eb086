import { mergeForms } from '../../stores/builder/mergeForms';
import { useEditor, useEditorState } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { useComparison } from '../../stores/versions';
import ErrorNotice from '../ErrorNotice';
import RivalDialog from './RivalDialog';
import RivalNotice from './RivalNotice';

function Choice({ version, comparison, notice, onPublish, onClose }) {
  const { t } = useTranslator();
  const editor = useEditor();
  const draft = useEditorState((state) => state.draft);
  const merged = mergeForms(comparison.before, draft.definition, comparison.after);
  const goOnWith = (definition) => () => editor.replaceDraft({ definition, base_version: version });

  function publishMine() {
    editor.rebase(draft.base_version, version);
    onPublish();
  }

  return (
    <RivalDialog
      words="newerVersion"
      text={`${notice} ${t(merged ? 'builder.newerVersion.fits' : 'builder.newerVersion.clashes')}`}
      comparison={comparison}
      choices={{
        theirs: goOnWith(comparison.after),
        mine: publishMine,
        ...(merged && { both: goOnWith(merged) }),
      }}
      onClose={onClose}
    />
  );
}

/** What was published since the draft began. A `refusal` to publish over it opens the choice. */
export default function NewerVersion({ survey, baseVersion, refusal, onPublish }) {
  const { t } = useTranslator();
  const version = survey.current_version;
  const { data: comparison, error, retry } = useComparison(survey.id, baseVersion, version);
  if (!comparison) return <ErrorNotice error={error} onRetry={retry} />;
  const notice = t('builder.newerVersion.notice', { version, name: comparison.author });
  return (
    <RivalNotice text={notice} cause={refusal}>
      {(onClose) => <Choice {...{ version, comparison, notice, onPublish, onClose }} />}
    </RivalNotice>
  );
}
