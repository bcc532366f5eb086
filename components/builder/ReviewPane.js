import { useEditor, useEditorState } from '../../stores/builder/useEditor';
import { useComingChanges } from '../../stores/builder/useRelease';
import { useTranslator } from '../../stores/settings';
import Loaded from '../Loaded';
import ChangeList from '../versions/ChangeList';
import Rollout from '../versions/Rollout';
import FindingList from './FindingList';
import Pane from './Pane';
import Part from './Part';

/** What stands beside Publish: what stops it, what it will change, and where the last one got to. */
export default function ReviewPane() {
  const { t } = useTranslator();
  const editor = useEditor();
  const survey = useEditorState((state) => state.survey);
  const coming = useComingChanges(survey);
  return (
    <Pane tabIndex={0}>
      <FindingList kind="problems" />
      <FindingList kind="warnings" />
      <Part title={t('builder.whatWillChange')} count={coming.data?.changes?.length}>
        <Loaded state={coming}>
          {(comparison) => <ChangeList comparison={comparison} onOpen={editor.select} />}
        </Loaded>
      </Part>
      {survey.current_version > 0 && (
        <Part title={t('rollout.title')}>
          <Rollout brief survey={survey} />
        </Part>
      )}
    </Pane>
  );
}
