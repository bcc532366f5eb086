import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useEditor, useEditorState } from '../../stores/builder/useEditor';
import { soundDraft, useRelease } from '../../stores/builder/useRelease';
import { useTranslator } from '../../stores/settings';
import { colors, shared } from '../../theme';
import Tabs from '../Tabs';
import MeaningDialog from '../versions/MeaningDialog';
import PreviewPane from '../versions/PreviewPane';
import AsideWhileTyping from './AsideWhileTyping';
import DraftNotices from './DraftNotices';
import PropertyPane from './PropertyPane';
import ReviewPane from './ReviewPane';
import Toolbar from './Toolbar';
import TreePane from './TreePane';

const TWO_COLUMNS = 720;
const THREE_COLUMNS = 1200;

/** The panes that have to share one place, behind tabs, at this width. */
function stackedPanes(width) {
  if (width >= THREE_COLUMNS) return [];
  return width >= TWO_COLUMNS ? ['panel', 'review'] : ['tree', 'panel', 'review'];
}

function Panes() {
  const { t } = useTranslator();
  const editor = useEditor();
  const stacked = stackedPanes(useWindowDimensions().width);
  const front = useEditorState(({ pane }) => (stacked.includes(pane) ? pane : stacked[0]));
  const look = (pane) => {
    if (!stacked.includes(pane)) return styles[pane];
    return pane === front ? shared.fill : styles.hidden;
  };
  const tabs = stacked.map((value) => ({ value, label: t(`builder.panes.${value}`) }));
  return (
    <>
      <AsideWhileTyping>
        {front && <Tabs tabs={tabs} value={front} onChange={editor.showPane} />}
      </AsideWhileTyping>
      <View style={styles.panes}>
        <View style={look('tree')}>
          <TreePane />
        </View>
        <View style={look('panel')}>
          <PropertyPane />
        </View>
        <View style={look('review')}>
          <ReviewPane />
        </View>
      </View>
    </>
  );
}

export default function Builder({ surveyId }) {
  const editor = useEditor();
  const publishing = useRelease(surveyId);
  const [previewed, setPreviewed] = useState(null);

  function undoOnKey(event) {
    if (!(event.ctrlKey || event.metaKey) || event.key.toLowerCase() !== 'z') return;
    event.preventDefault();
    (event.shiftKey ? editor.redo : editor.undo)();
  }

  return (
    <>
      {previewed && (
        <PreviewPane
          surveyId={surveyId}
          definition={previewed.definition}
          onClose={() => setPreviewed(null)}
        />
      )}
      <View onKeyDown={undoOnKey} style={previewed ? styles.hidden : styles.builder}>
        <AsideWhileTyping>
          <Toolbar publishing={publishing} onPreview={() => setPreviewed(soundDraft(editor))} />
        </AsideWhileTyping>
        <DraftNotices publishing={publishing} />
        <Panes />
        <MeaningDialog publishing={publishing} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  builder: { flex: 1, backgroundColor: colors.card },
  hidden: { display: 'none' },
  panes: { flex: 1, flexDirection: 'row' },
  tree: { width: '28%', minWidth: 290, borderEndWidth: 1, borderColor: colors.line },
  panel: { flex: 1 },
  review: {
    width: '26%',
    borderStartWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
});
