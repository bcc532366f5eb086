import { localDateTime } from '../dates.js';
import { toText } from '../expression/convert.js';
import { evaluate } from '../expression/evaluate.js';
import { isText } from '../json.js';
import { Agenda } from './Agenda.js';
import { applyDefaults } from './defaults.js';
import { add, answer, refreshVolatile, remove } from './edits.js';
import { lookUp } from './filter.js';
import { errorsIn, finalize, mediaHeld } from './finish.js';
import { addFlaw, canRemove } from './instances.js';
import { findChoice, offeredAt } from './offers.js';
import { cellAt, questionAt, repeatAt } from './paths.js';
import { copyBaseline, copyLastSaved } from './prefill.js';
import { restore, save } from './saving.js';
import { createScope } from './scope.js';
import { settle } from './settle.js';
import { fillText } from './text.js';
import { describeAt, flawAt, isReadOnly, isRequired } from './validate.js';
import { isCalculated } from './value.js';

const NO_CHOICES = [];

function startState(form, { language, saved, lastSaved, baseline, metadata, now = Date.now }) {
  const state = {
    form,
    language: language ?? saved?.language ?? form.languages[0],
    metadata,
    now: () => localDateTime(new Date(now())),
    // For jr:choice-name() and instance(), which cannot import what runs expressions.
    findChoice,
    lookUp,
    root: null,
    agenda: new Agenda(form.ranked),
    visits: 0,
    dueDefaults: [],
    // What once() has kept since the last edit began.
    caught: [],
    // For the limits: the answers' size, calculations left out for it, and the instances' size.
    bytes: 0,
    starved: [],
    weight: 0,
  };
  const root = (state.root = createScope(state, form.top, null, 0));
  if (saved) {
    restore(root, saved);
  } else {
    applyDefaults(root);
    if (lastSaved) copyLastSaved(root, lastSaved);
    if (baseline) copyBaseline(root, baseline);
  }
  state.agenda.addAll(form.top.nodes, root);
  settle(state);
  return state;
}

/** One filling of a compiled form. docs/form-definition.md describes the options and methods. */
export function openInterview(form, options = {}) {
  const state = startState(form, options);

  function valueAt(path) {
    const { node, scope } = cellAt(state, path);
    return scope.values[node.slot];
  }

  return {
    answer: (path, raw, how) => answer(questionAt(state, path), raw, how?.amends),
    addInstance: (path) => add(repeatAt(state, path)),
    removeInstance: (path) => remove(repeatAt(state, path.slice(0, -1)), path.at(-1)),
    setLanguage(language) {
      state.language = language;
      refreshVolatile(state);
    },

    valueAt,
    rawAt(path) {
      const cell = cellAt(state, path);
      const { node, scope } = cell;
      return (node.children || isCalculated(cell) ? scope.values : scope.raws)[node.slot] ?? null;
    },
    isShown(path) {
      const last = path[path.length - 1];
      if (typeof last === 'number') return last < valueAt(path.slice(0, -1));
      const { node, scope } = cellAt(state, path);
      return scope.shown[node.slot];
    },
    isRequired: (path) => isRequired(cellAt(state, path)),
    isReadOnly: (path) => isReadOnly(cellAt(state, path)),
    choicesAt(path) {
      const cell = cellAt(state, path);
      return cell.node.list ? offeredAt(cell) : NO_CHOICES;
    },
    textAt(path, field) {
      const cell = cellAt(state, path);
      return fillText(cell, isText(field) ? cell.node.question[field] : field);
    },
    errorAt(path) {
      const cell = cellAt(state, path);
      const flaw = flawAt(cell);
      return flaw && describeAt(cell, flaw);
    },
    countAt: (path) => valueAt(path) ?? 0,
    canAdd: (path) => addFlaw(cellAt(state, path)) === null,
    canRemove: (path) => canRemove(cellAt(state, path.slice(0, -1)), path.at(-1)),

    instanceName() {
      const node = form.instanceName;
      return node ? toText(evaluate(node.calculation.tree, { node, scope: state.root })) : '';
    },
    errors: () => errorsIn(state),
    media: () => mediaHeld(state),
    save: () => save(state),
    finalize: () => finalize(state),
  };
}
