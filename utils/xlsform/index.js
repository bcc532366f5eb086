import { LIMITS } from '../../functions/engine/limits.js';
import { isYes, straightenQuotes, withoutBlanks } from './cells.js';
import { createChoiceLists } from './choiceLists.js';
import { checkWithEngine } from './engineCheck.js';
import { createFindings } from './findings.js';
import { settleLanguages } from './languages.js';
import { readSources } from './sources.js';
import { checkCells } from './table.js';
import { readTree } from './tree.js';
import { usedLists } from './usedLists.js';

function readSettings(settings, findings) {
  const { cells } = settings;
  checkCells(settings, findings, (column) => column === 'instance_name');
  if (cells.has('public_key')) findings.warn(settings, 'no_encryption');
  return withoutBlanks({
    instance_name: cells.has('instance_name')
      ? straightenQuotes(cells.get('instance_name'))
      : undefined,
    allow_choice_duplicates: isYes(cells.get('allow_choice_duplicates')) || undefined,
  });
}

/**
 * Reads an XLSForm workbook and its CSV lists, each `{ name, bytes }`, into
 * `{ title, definition, errors, warnings }`. The definition is fit to use only without errors.
 * A file that cannot be read at all throws an AppError. `onStep` is awaited before each step.
 */
export async function importForm(files, onStep = () => {}) {
  const findings = createFindings();
  await onStep('reading');
  const sources = readSources(files, findings);

  await onStep('building');
  const { survey, choices, external, settings } = sources;
  const tables = [survey, choices, external, ...sources.files.values()].filter(Boolean);
  const { languages, textOf } = settleLanguages(tables, settings, findings);
  const lists = createChoiceLists(sources, textOf, findings);
  const { children, placed, unread } = readTree(survey, { findings, languages, lists, textOf });
  const formFields = readSettings(settings, findings);
  const definition = {
    languages,
    ...formFields,
    lists: usedLists([...placed, { node: formFields, row: settings }], lists),
    children,
  };

  await onStep('checking');
  checkWithEngine(
    definition,
    { placed, unread, lists: lists.built, settings, header: survey.header },
    findings,
  );

  const title = settings.cells.get('form_title') ?? settings.cells.get('title');
  const inOrder = (list) => list.sort((a, b) => b.sheet.localeCompare(a.sheet) || a.row - b.row);
  return {
    title: title?.slice(0, LIMITS.nameLength),
    definition,
    errors: inOrder(findings.errors),
    warnings: inOrder(findings.warnings),
  };
}
