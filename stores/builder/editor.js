import { createStore } from 'zustand/vanilla';
import { isSame } from '../../functions/contract/canonicalForm.js';
import { isValidKey, renameKey } from '../../functions/engine/index.js';
import * as tree from './formTree';
import { draftHistory } from './history';
import { newNode } from './kinds';
import { ancestorsOf } from './treeRows';

/** The selected node, or the definition itself while the form's own settings are open. */
export const selectedIn = ({ draft: { definition }, selected }) =>
  selected === null ? definition : tree.nodeAt(definition, selected);

function keyFault(definition, key) {
  if (!isValidKey(key)) return 'invalid_key';
  return tree.nodeAt(definition, key) ? 'key_taken' : null;
}

/** The builder's state and its edits, for a draft `{ definition, base_version }`. */
export function createEditor(draft) {
  const store = createStore(() => ({
    draft,
    past: [],
    future: [],
    selected: null,
    // Counts the times that the panel was opened afresh. A new key for its node is not one.
    visit: 0,
    // `{ text, fault }` while the key field holds what cannot be a key.
    badKey: null,
    collapsed: new Set(),
    // Which of tree, panel and review is in front, where there is no room for all three.
    pane: 'tree',
  }));
  const history = draftHistory(store);
  const form = () => store.getState().draft.definition;

  const edit = (definition, { run, ...state } = {}) =>
    history.commit({ draft: { ...store.getState().draft, definition }, ...state }, run);

  function focus(key, state) {
    const selected = tree.nodeAt(form(), key) ? key : null;
    const opened = ancestorsOf(form(), selected);
    history.endRun();
    store.setState(({ visit, collapsed }) => ({
      selected,
      visit: visit + 1,
      badKey: null,
      collapsed: new Set([...collapsed].filter((closed) => !opened.includes(closed))),
      ...state,
    }));
  }

  function insert(node, place, state) {
    edit(tree.insertNode(form(), node, place));
    focus(node.key, state);
  }

  const thenRefocus = (travel) => () => {
    travel();
    focus(store.getState().selected);
  };

  function move(key, place) {
    if (!place || isSame(place, tree.placeBefore(form(), key))) return;
    edit(tree.moveNode(form(), key, place));
    focus(key);
  }

  return {
    store,
    select: (key) => focus(key, { pane: 'panel' }),
    showPane: (pane) => store.setState({ pane }),
    undo: thenRefocus(history.undo),
    redo: thenRefocus(history.redo),
    rebase: history.rebase,

    toggle(key) {
      const collapsed = new Set(store.getState().collapsed);
      if (!collapsed.delete(key)) collapsed.add(key);
      store.setState({ collapsed });
    },

    /** Any edit of the definition that keeps its keys. */
    change: (update, run) => edit(update(form()), { run }),

    /** Sets fields of what is selected. */
    set(fields, run) {
      const { selected } = store.getState();
      const changed = tree.withFields(selectedIn(store.getState()), fields);
      edit(selected === null ? changed : tree.replaceNode(form(), selected, changed), { run });
    },

    replaceDraft(replacement) {
      history.commit({ draft: replacement, selected: null });
      focus(null);
    },

    // Each keystroke renames from the first key. Passing through the key of a deleted question
    // would otherwise pick up the references to it, and carry them along.
    rename(text) {
      const { draft: start, selected: first } = history.startOf('key');
      const fault = text === first ? null : keyFault(start.definition, text);
      const key = fault ? first : text;
      const definition = key === first ? start.definition : renameKey(start.definition, first, key);
      edit(definition, { run: 'key', selected: key, badKey: fault && { text, fault } });
    },

    add(kind) {
      const node = newNode(form(), kind);
      const place = tree.placeForNew(form(), node, store.getState().selected);
      insert(node, place, { pane: 'panel' });
    },

    duplicate: (key) => insert(tree.copyOfNode(form(), key), tree.placeAfter(form(), key)),

    remove(key) {
      const { parent, after } = tree.placeBefore(form(), key);
      edit(tree.removeNode(form(), key), { selected: null });
      focus(after ?? parent, { pane: 'tree' });
    },

    move,
    step: (key, direction) => move(key, tree.placeOneStep(form(), key, direction)),
  };
}
