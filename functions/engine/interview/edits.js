// Every change that an enumerator can make. Each leaves the interview settled.
import { read } from '../expression/read.js';
import { parseEntry, unlessFlawed } from '../types/values.js';
import { applyDefaults } from './defaults.js';
import { addFlaw, appendInstance, canRemove, removeInstance, touch } from './instances.js';
import { noteChosenTwins } from './offers.js';
import { keep } from './scope.js';
import { refresh, settle } from './settle.js';
import { noteOverflow, setRaw } from './size.js';
import { runTriggers } from './triggers.js';
import { isReadOnly } from './validate.js';
import { noteOverruled } from './value.js';

// While "12" is being typed, once() must not keep what it made of "1".
function release({ caught, agenda }) {
  for (const { cell, note } of caught) {
    keep(cell, note, undefined);
    agenda.add(cell.node, cell.scope);
  }
}

function settleEdit({ node, scope }) {
  const { state } = scope;
  if (state.caught.length > 0) state.caught = [];
  if (scope.parent) touch(scope);
  refresh(node, scope);
  settle(state);
}

export function answer(cell, raw, amends) {
  const { node, scope } = cell;
  if (node.canLock && isReadOnly(cell)) return;
  const bytesBefore = scope.state.bytes;
  const before = node.triggered && read(node, scope);
  // JSON would turn NaN into a blank when the draft is saved.
  setRaw(cell, typeof raw === 'number' && !Number.isFinite(raw) ? String(raw) : (raw ?? null));
  if (node.calculation) noteOverruled(cell);
  if (node.filter && node.list.hasTwins) noteChosenTwins(cell, unlessFlawed(parseEntry(node, raw)));
  if (amends) release(scope.state);
  settleEdit(cell);
  if (node.triggered) runTriggers(cell, before);
  noteOverflow(cell, scope.state.bytes > bytesBefore);
}

export function add(cell) {
  const flaw = addFlaw(cell);
  if (flaw) return { error: flaw.describe() };
  const instance = appendInstance(cell);
  applyDefaults(instance);
  settleEdit(cell);
  return { index: instance.index };
}

export function remove(cell, index) {
  if (!canRemove(cell, index)) return false;
  removeInstance(cell, index);
  // Later instances have moved up, which position() and indexed-repeat() can tell.
  const { agenda, form, root } = cell.scope.state;
  agenda.addAll(form.volatile, cell.scope);
  for (const node of form.nodes) if (node.farReaders) agenda.addAll(node.farReaders, root);
  settleEdit(cell);
  return true;
}

/** Recomputes what reads the clock or the language. */
export function refreshVolatile(state) {
  state.agenda.addAll(state.form.volatile, state.root);
  settle(state);
}
