// Works out what reads what, and an order in which one pass brings every node up to date.
import { Flaw } from '../Flaw.js';
import { isText } from '../json.js';
import { componentsOf, cycleThrough } from './graph.js';
import { EXPRESSIONS } from './nodes.js';

const LONGEST_SHOWN_PATH = 30;

/** Calls `visit(source, isFar)` for each node that one of the node's expressions reads. */
function forEachSource(node, { parts }, visit, isOwn = true) {
  for (let at = 0; at < parts.length; at++) {
    const { kind, name, target, args } = parts[at];
    if (kind === 'reference') visit(target, false);
    else if (kind === 'self') visit(node, false);
    else if (kind === 'call' && name === 'indexed-repeat') visit(args[0].target, true);
    else if (kind === 'call' && name === 'jr:choice-name' && isOwn) {
      // Among choices of one value, the question's filter says which label is meant.
      const { list, filter } = args[1].target;
      if (list?.hasTwins && filter) forEachSource(args[1].target, filter, visit, false);
    }
  }
}

/** Fills in each node's readers, and says whether all of them come after it in the form. */
function connect({ nodes }) {
  let isInOrder = true;
  let reader;
  function addReader(source, isFar) {
    const field = isFar ? 'farReaders' : 'readers';
    if (source[field] === null) source[field] = [reader];
    else if (source[field].at(-1) !== reader) source[field].push(reader);
    if (source.rank >= reader.rank) isInOrder = false;
  }
  for (reader of nodes) {
    // Its other expressions decide nothing that can be read in turn, and run on demand.
    const { relevant, calculation, count, filter } = reader;
    if (relevant) forEachSource(reader, relevant, addReader);
    if (calculation) forEachSource(reader, calculation, addReader);
    if (count) forEachSource(reader, count, addReader);
    if (filter && !reader.isFilterCircular) forEachSource(reader, filter, addReader);
  }
  return isInOrder;
}

const followersOf = (node) =>
  [node.children, node.readers, node.farReaders].flatMap((to) => to ?? []);

const isCircular = (component) =>
  component.length > 1 || followersOf(component[0]).includes(component[0]);

function readsAny(node, expression, sources) {
  let reads = false;
  if (expression) forEachSource(node, expression, (source) => (reads ||= sources.has(source)));
  return reads;
}

// ODK allows filters that exclude each other's answers, so those give way rather than count as cycles.
function releaseFilters(form, cycles) {
  for (const members of cycles.map((cycle) => new Set(cycle)))
    for (const node of members) node.isFilterCircular = readsAny(node, node.filter, members);
  for (const node of form.nodes) node.readers = node.farReaders = null;
  connect(form);
}

const fieldThatReads = (node, sources) =>
  EXPRESSIONS[Object.keys(EXPRESSIONS).find((name) => readsAny(node, node[name], sources))];

function reportCycle(build, component) {
  // No container of the earliest member is in the cycle, so it is there by an expression of its own.
  const start = component.reduce((first, node) => (node.rank < first.rank ? node : first));
  const cycle = cycleThrough(start, new Set(component), followersOf).reverse();
  const keys = cycle.map((node) => (isText(node.key) ? node.key : ''));
  if (keys.length > LONGEST_SHOWN_PATH) keys.splice(LONGEST_SHOWN_PATH - 2, Infinity, '…', keys[0]);
  const field = fieldThatReads(start, new Set([cycle[1]]));
  build.report(start.key, field, new Flaw('cycle', { path: keys.join(' → ') }));
}

const isVolatile = ({ relevant, calculation, count, filter }) =>
  relevant?.isVolatile || calculation?.isVolatile || count?.isVolatile || filter?.isVolatile;

export function orderNodes(build) {
  const { form } = build;
  form.volatile = form.nodes.filter(isVolatile);
  form.ranked = form.nodes;
  if (connect(form)) return;

  let components = componentsOf(form.nodes, followersOf);
  if (components.some(isCircular)) {
    releaseFilters(form, components.filter(isCircular));
    components = componentsOf(form.nodes, followersOf);
    for (const component of components.filter(isCircular)) reportCycle(build, component);
  }
  form.ranked = components.flat();
  form.ranked.forEach((node, rank) => (node.rank = rank));
}
