import { useEditor, useEditorState } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { compare } from '../../stores/versions';
import ErrorNotice from '../ErrorNotice';
import NewerVersion from './NewerVersion';
import RivalDialog from './RivalDialog';
import RivalNotice from './RivalNotice';

function OtherDraft({ conflict, onClose }) {
  const { t } = useTranslator();
  const { saver } = useEditor();
  const mine = useEditorState(({ draft }) => draft.definition);
  const resolve = (keepMine) => () => saver.resolve(conflict, { keepMine });
  return (
    <RivalDialog
      words="otherDraft"
      text={`${t('builder.otherDraft.notice')} ${t('builder.otherDraft.body')}`}
      comparison={compare(mine, conflict.theirs.definition)}
      choices={{ theirs: resolve(false), mine: resolve(true) }}
      onClose={onClose}
    />
  );
}

/** Whatever keeps the draft from being saved or published. */
export default function DraftNotices({ publishing }) {
  const { t } = useTranslator();
  const { saver } = useEditor();
  const survey = useEditorState((state) => state.survey);
  const baseVersion = useEditorState(({ draft }) => draft.base_version);
  const saveError = useEditorState(({ saving }) => saving.error);
  const conflict = useEditorState(({ saving }) => saving.conflict);
  const refusal = publishing.error?.code === 'published_meanwhile' ? publishing.error : null;
  return (
    <>
      <ErrorNotice error={saveError} onRetry={saver.saveNow} />
      <ErrorNotice error={refusal ? null : publishing.error} />
      {conflict && (
        <RivalNotice text={t('builder.otherDraft.notice')} cause={conflict}>
          {(onClose) => <OtherDraft conflict={conflict} onClose={onClose} />}
        </RivalNotice>
      )}
      {baseVersion < survey.current_version && !publishing.busy && (
        <NewerVersion {...{ survey, baseVersion, refusal }} onPublish={publishing.run} />
      )}
    </>
  );
}
