import { useEditor, useEditorState } from '../../stores/builder/useEditor';
import { compare, useComparison } from '../../stores/versions';
import ErrorNotice from '../ErrorNotice';
import Loaded from '../Loaded';
import ChangeList from '../versions/ChangeList';
import RivalNotice from './RivalNotice';

function ChangesToReach({ definition }) {
  const mine = useEditorState(({ draft }) => draft.definition);
  return <ChangeList comparison={compare(mine, definition)} />;
}

function NewerVersion({ survey, base_version, publishing, refusal }) {
  const editor = useEditor();
  const version = survey.current_version;
  const theirs = useComparison(survey.id, base_version, version);

  function choose({ keepMine }) {
    if (!keepMine)
      return editor.replaceDraft({ definition: theirs.data.after, base_version: version });
    editor.rebase(base_version, version);
    return publishing.run();
  }

  return (
    <Loaded state={theirs}>
      {(comparison) => (
        <RivalNotice
          words="newerVersion"
          params={{ version, name: comparison.author }}
          cause={refusal}
          onChoose={choose}
        >
          <ChangeList comparison={comparison} />
        </RivalNotice>
      )}
    </Loaded>
  );
}

/** Whatever keeps the draft from being saved or published. */
export default function DraftNotices({ publishing }) {
  const { saver } = useEditor();
  const survey = useEditorState((state) => state.survey);
  const base_version = useEditorState(({ draft }) => draft.base_version);
  const saveError = useEditorState(({ saving }) => saving.error);
  const conflict = useEditorState(({ saving }) => saving.conflict);
  const refusal = publishing.error?.code === 'published_meanwhile' ? publishing.error : null;
  return (
    <>
      <ErrorNotice error={saveError} onRetry={saver.saveNow} />
      <ErrorNotice error={refusal ? null : publishing.error} />
      {conflict && (
        <RivalNotice
          words="otherDraft"
          cause={conflict}
          onChoose={(choice) => saver.resolve(conflict, choice)}
        >
          <ChangesToReach definition={conflict.theirs.definition} />
        </RivalNotice>
      )}
      {base_version < survey.current_version && !publishing.busy && (
        <NewerVersion {...{ survey, base_version, publishing, refusal }} />
      )}
    </>
  );
}
