import { useCallback } from 'react';
import { startingPoints } from '../../stores/builder/drafts';
import { useEditor, useEditorState } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { useLoad } from '../../stores/useLoad';
import Dialog from '../Dialog';
import Loaded from '../Loaded';
import OptionRow from '../surveys/OptionRow';
import Text from '../Text';

/** Replaces the draft with the published version or with a copy of a colleague's draft. */
export default function StartFromDialog({ onClose }) {
  const { t, formatMoment } = useTranslator();
  const editor = useEditor();
  const survey = useEditorState((state) => state.survey);
  const points = useLoad(useCallback(() => startingPoints(survey), [survey]));

  function start({ definition, base_version }) {
    onClose();
    editor.replaceDraft({ definition, base_version });
  }

  return (
    <Dialog title={t('builder.startFrom')} onClose={onClose}>
      <Text>
        {t(points.data?.length === 0 ? 'builder.noStartingPoints' : 'builder.startFromBody')}
      </Text>
      <Loaded state={points}>
        {(found) =>
          found.map((point, index) => (
            <OptionRow
              key={index}
              icon={point.name ? 'person-outline' : 'paper-plane-outline'}
              name={
                point.name
                  ? t('builder.draftOf', { name: point.name })
                  : t('surveys.version', { version: point.base_version })
              }
              description={formatMoment(point.updated_at)}
              onPress={() => start(point)}
            />
          ))
        }
      </Loaded>
    </Dialog>
  );
}
