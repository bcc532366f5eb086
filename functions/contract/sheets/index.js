import { isRecord } from '../../engine/json.js';
import { codebookOf } from './codebook.js';
import { layOut } from './layout.js';

const isInstanceList = (value) => Array.isArray(value) && value.every(isRecord);

/** Adds the row of a submission or an instance, which is its `owner`, and the rows below it. */
function addRows({ sheet, questions, repeats }, owner, answers, context) {
  const row = new Array(sheet.columns.length).fill(undefined);
  Object.values(sheet.own).forEach((read, index) => (row[index] = read(owner)));
  context.rows[sheet.index].push(row);

  const unexpected = [];
  for (const key in answers) {
    const value = answers[key];
    const question = questions.get(key);
    if (question?.fits(value)) {
      for (const { column, read } of question.cells)
        row[column.index] = read(value, context.linkTo);
    } else if (repeats.has(key) && isInstanceList(value)) {
      value.forEach((instance, position) => {
        const index = position + 1;
        const id = `${owner.id}/${key}[${index}]`;
        const child = { id, index, parentId: owner.id, submissionId: context.submissionId };
        addRows(repeats.get(key), child, instance, context);
      });
    } else {
      // The server takes a finished interview whatever its answers, and an export drops none.
      unexpected.push([key, value]);
    }
  }
  if (unexpected.length) row[row.length - 1] = JSON.stringify(Object.fromEntries(unexpected));
}

export const headerOf = ({ columns }) => columns.map(({ name }) => name);

/**
 * The tables that hold a survey's answers. `versions` are `{ version, definition }`, oldest first,
 * and `linkTo(media, submission)` gives the text or URL that stands for a file.
 *
 * A sheet is `{ name, columns: [{ name }] }`: first the main one, then one for each repeat.
 * A cell is a text, a number, a blank or what `linkTo` gave.
 */
export function surveySheets(versions, linkTo) {
  const layout = layOut(versions);
  return {
    sheets: layout.sheets,

    /** A sheet with its `rows`. */
    codebook: () => codebookOf(versions, layout),

    /** The rows of each sheet. `answers` is an object, and ownColumns.js has the other fields. */
    rowsOf(submissions) {
      const rows = layout.sheets.map(() => []);
      for (const submission of submissions) {
        addRows(layout.plans.get(submission.version), submission, submission.answers, {
          rows,
          submissionId: submission.id,
          linkTo: (media) => linkTo(media, submission),
        });
      }
      return rows;
    },
  };
}
