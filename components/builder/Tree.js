import { useLocale } from '@react-navigation/native';
import { memo, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { visibleRows } from '../../stores/builder/treeRows';
import { useDefinition, useEditor, useEditorState } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { colors, TOUCH_TARGET } from '../../theme';
import Badge from '../Badge';
import EmptyState from '../EmptyState';
import { useTextScale } from '../useTextScale';
import { indentOf, treeDrag } from './treeDrag';
import TreeRow from './TreeRow';

const ROW_HEIGHT = 54;

function DropMarks({ drag: { node, y, lineY, depth } }) {
  const start = TOUCH_TARGET + indentOf(depth);
  return (
    <>
      <View style={[styles.mark, styles.line, { top: lineY - 1, start }]} />
      <View style={[styles.mark, { top: y - ROW_HEIGHT / 4, start }]}>
        <Badge tone="info" icon="move" text={node.key} />
      </View>
    </>
  );
}

const Rows = memo(function Rows({ nodes, visit }) {
  const { t } = useTranslator();
  const editor = useEditor();
  const collapsed = useEditorState((state) => state.collapsed);
  const problems = useEditorState(({ findings }) => findings.problems);
  const rows = useMemo(() => visibleRows({ children: nodes }, collapsed), [nodes, collapsed]);
  const troubled = useMemo(() => new Set(problems.map(({ key }) => key)), [problems]);

  const rowHeight = Math.ceil(ROW_HEIGHT * Math.max(useTextScale(), 1));
  const isRightToLeft = useLocale().direction === 'rtl';
  const [drag, setDrag] = useState(null);
  const { gesture, listProps, revealSelected } = useMemo(
    () => treeDrag({ editor, rowHeight, isRightToLeft, onDrag: setDrag }),
    [editor, rowHeight, isRightToLeft],
  );
  useEffect(revealSelected, [revealSelected, visit]);

  if (rows.length === 0)
    return (
      <EmptyState
        icon="list-outline"
        title={t('builder.emptyTitle')}
        body={t('builder.emptyBody')}
      />
    );
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.frame}>
          <FlatList
            {...listProps}
            role="group"
            aria-label={t('builder.panes.tree')}
            data={rows}
            keyExtractor={({ node }) => node.key}
            getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
            initialNumToRender={12}
            windowSize={3}
            scrollEventThrottle={16}
            renderItem={({ item: { node, depth } }) => (
              <TreeRow
                node={node}
                depth={depth}
                height={rowHeight}
                isCollapsed={collapsed.has(node.key)}
                hasProblem={troubled.has(node.key)}
              />
            )}
          />
          {drag && <DropMarks drag={drag} />}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

/** The form's sections, groups and questions. A keystroke shows in its field before it does here. */
export default function Tree() {
  const nodes = useDeferredValue(useDefinition('children'));
  const visit = useDeferredValue(useEditorState((state) => state.visit));
  return <Rows nodes={nodes} visit={visit} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  mark: { position: 'absolute', end: 0, pointerEvents: 'none' },
  line: { height: 3, backgroundColor: colors.link },
});
