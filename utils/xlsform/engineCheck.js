import { packDefinition } from '../../functions/contract/packedDefinition.js';
import { compileForm, formWarnings, LIMITS } from '../../functions/engine/index.js';
import { columnOfField } from './fields.js';

// A half-translated form would give one for each row. The builder lists them all.
const TOLD_ONCE = ['missing_translation', 'missing_choice_translation'];

/** Adds the engine's problems and warnings to the findings, each at the row that caused it. */
export function checkWithEngine(definition, { placed, lists, settings, header }, findings) {
  const rowsByKey = new Map();
  for (const { node, row } of placed) {
    if (!rowsByKey.has(node.key)) rowsByKey.set(node.key, []);
    rowsByKey.get(node.key).push(row);
  }

  function rowOf({ key, field, code, params }) {
    if (params.index !== undefined) return lists.get(params.list).rows[params.index];
    // The engine reports each later use of a key, in order.
    if (code === 'duplicate_key' && field === 'key') return rowsByKey.get(key).splice(1, 1)[0];
    return rowsByKey.get(key)?.[0] ?? (field === 'instance_name' ? settings : header);
  }

  const add = (list, found) =>
    findings.fromEngine(list, rowOf(found), found, columnOfField(found.field));

  for (const problem of compileForm(definition).problems) {
    const isBadBound = problem.code === 'bad_field' && ['min', 'max'].includes(problem.field);
    if (isBadBound) findings.error(rowOf(problem), 'bad_bound', { column: problem.field });
    else add(findings.errors, problem);
  }

  const told = new Set();
  for (const warning of formWarnings(definition)) {
    if (!told.has(warning.message)) add(findings.warnings, warning);
    if (TOLD_ONCE.includes(warning.code)) told.add(warning.message);
  }

  if (!findings.errors.length && packDefinition(definition).length > LIMITS.formPackedBytes) {
    findings.error(header, 'form_too_large', { limit: LIMITS.formPackedBytes / 1e3 });
  }
}
