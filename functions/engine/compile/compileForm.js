import { Flaw } from '../Flaw.js';
import { isRecord, isText } from '../json.js';
import { LIMITS } from '../limits.js';
import { checkChoiceValues } from './choiceValues.js';
import { checkForm } from './fields.js';
import { addSharedLists } from './lists.js';
import { compileLogic } from './logic.js';
import { addChildren, createLevel } from './nodes.js';
import { orderNodes } from './order.js';

const MOST_PROBLEMS = LIMITS.formQuestions;

/** Compiles as much of any JSON as it can. `isWhole` says that it got through all of it. */
export function buildForm(definition) {
  const problems = [];
  const form = {
    languages: definition?.languages,
    top: createLevel(null),
    nodes: [],
    byKey: new Map(),
    // The nodes again, each after all that it reads.
    ranked: [],
    // Nodes that read the clock, the language or their position.
    volatile: [],
    lastSaved: new Set(),
    instanceName: null,
  };
  const build = {
    definition,
    form,
    spent: {},
    lists: new Map(),
    expressions: new Map(),
    filters: new Map(),
    textsWithKeys: [],
    report(key, field, flaw) {
      if (problems.length < MOST_PROBLEMS)
        problems.push({ key: isText(key) ? key : null, field, ...flaw.describe() });
    },
    /** Counts towards one of the limits, and ends the build once it is passed. */
    spend(amount, limit, code) {
      build.spent[code] = (build.spent[code] ?? 0) + amount;
      if (build.spent[code] > limit) throw new Flaw(code, { limit });
    },
  };

  try {
    if (!isRecord(definition)) throw new Flaw('not_a_form');
    checkForm(build);
    addSharedLists(build);
    addChildren(build, definition, null, form.top, 0);
    if (form.nodes.every((node) => node.children))
      build.report(null, 'children', new Flaw('no_questions'));
    compileLogic(build);
    checkChoiceValues(build);
    orderNodes(build);
    return { form, problems, isWhole: problems.length < MOST_PROBLEMS };
  } catch (thrown) {
    if (!(thrown instanceof Flaw)) throw thrown;
    problems.unshift({ key: null, field: null, ...thrown.describe() });
    return { form, problems, isWhole: false };
  }
}

/** Takes any JSON, and gives a form that opens, or null and every problem that it has. */
export function compileForm(definition) {
  const { form, problems } = buildForm(definition);
  return { form: problems.length === 0 ? form : null, problems };
}
