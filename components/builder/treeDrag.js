import { Gesture } from 'react-native-gesture-handler';
import { dropTarget, visibleRows } from '../../stores/builder/treeRows';
import { space, TOUCH_TARGET } from '../../theme';

const SCROLL_TICK_MS = 30;
const PIXELS_PER_LEVEL = 2 * space.lg;
const DEEPEST_INDENT = 8;

export const indentOf = (depth) => Math.min(depth, DEEPEST_INDENT) * space.lg;

/**
 * Dragging by the column of handles. One gesture serves the whole list, because a row's own would
 * end when the row scrolled out of view. `onDrag` gets `{ node, y, lineY, depth }`, then null.
 */
export function treeDrag({ editor, rowHeight, isRightToLeft, onDrag }) {
  let list;
  let height = 0;
  let offset = 0;
  let drag;

  function shown() {
    const { draft, collapsed, selected } = editor.store.getState();
    return { ...draft, selected, rows: visibleRows(draft.definition, collapsed) };
  }

  function begin({ y }) {
    const { definition, rows } = shown();
    const from = Math.floor((y + offset) / rowHeight);
    drag = rows[from] && { definition, rows, from };
  }

  function follow(pointer) {
    if (!drag) return;
    const { definition, rows, from } = drag;
    const { place, gap, depth } = dropTarget(definition, rows, from, {
      position: (pointer.y + offset) / rowHeight,
      inward: (isRightToLeft ? -pointer.translationX : pointer.translationX) / PIXELS_PER_LEVEL,
    });
    Object.assign(drag, { pointer, place });
    drag.timer ??= setInterval(scrollNearEdges, SCROLL_TICK_MS);
    onDrag({ node: rows[from].node, y: pointer.y, lineY: gap * rowHeight - offset, depth });
  }

  function scrollNearEdges() {
    const { y } = drag.pointer;
    const beyond = Math.min(y - rowHeight / 2, 0) + Math.max(y - height + rowHeight / 2, 0);
    if (beyond) list?.scrollToOffset({ offset: Math.max(offset + beyond, 0), animated: false });
  }

  function finish(_, isDropped) {
    clearInterval(drag?.timer);
    if (isDropped && drag?.place) editor.move(drag.rows[drag.from].node.key, drag.place);
    drag = null;
    onDrag(null);
  }

  return {
    gesture: Gesture.Pan()
      .withTestId('tree-drag')
      .runOnJS(true)
      .hitSlop({ [isRightToLeft ? 'right' : 'left']: 0, width: TOUCH_TARGET })
      // Less than a list needs to start scrolling, so that the drag wins.
      .minDistance(2)
      .onBegin(begin)
      .onUpdate(follow)
      .onFinalize(finish),

    listProps: {
      ref(mounted) {
        list = mounted;
      },
      onLayout: ({ nativeEvent }) => (height = nativeEvent.layout.height),
      onScroll({ nativeEvent }) {
        offset = nativeEvent.contentOffset.y;
        if (drag?.pointer) follow(drag.pointer);
      },
    },

    /** Scrolls just far enough to show the selected row. */
    revealSelected() {
      const { rows, selected } = shown();
      const top = rows.findIndex(({ node }) => node.key === selected) * rowHeight;
      if (top < 0 || height === 0) return;
      const nearest = Math.min(Math.max(offset, top + rowHeight - height), top);
      if (nearest !== offset) list?.scrollToOffset({ offset: nearest, animated: false });
    },
  };
}
