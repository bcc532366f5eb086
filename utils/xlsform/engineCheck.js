import { packDefinition } from '../../functions/contract/packedDefinition.js';
import { compileForm, formWarnings, LIMITS } from '../../functions/engine/index.js';
import { columnOfField } from './fields.js';

// One slip can give these on row after row. The builder lists them all.
const TOLD_ONCE = ['missing_translation', 'missing_choice_translation', 'unknown_choice'];

/** The code of the importer's own words for a problem, where they say better what to write. */
function rewording({ code, field, position }) {
  if (code === 'bad_field' && ['min', 'max'].includes(field)) return 'bad_bound';
  if (code === 'bare_name' && position === 0 && ['required', 'read_only'].includes(field))
    return 'not_yes_or_no';
  return code === 'duplicate_choice' || (code === 'duplicate_key' && field === 'key') ? code : null;
}

/** Adds the engine's problems and warnings to the findings, each at the row that caused it. */
export function checkWithEngine(definition, { placed, unread, lists, settings, header }, findings) {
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

  const followsFromAnError = ({ code, params }) =>
    code === 'unknown_list'
      ? findings.errors.length > 0
      : ['has_no_choices', 'bad_trigger'].includes(code) && unread.has(params.key);

  function add(list, found) {
    if (!followsFromAnError(found))
      findings.fromEngine(list, rowOf(found), found, columnOfField(found.field));
  }

  for (const problem of compileForm(definition).problems) {
    const { key, field, params } = problem;
    const code = rewording(problem);
    const first = rowsByKey.get(key)?.[0].number;
    if (code) findings.error(rowOf(problem), code, { ...params, column: field, first });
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
