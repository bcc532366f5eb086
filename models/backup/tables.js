import { csvFile } from '../../functions/contract/csv.js';
import { headerOf, surveySheets } from '../../functions/contract/sheets/index.js';
import { sheetNamer } from '../../functions/contract/sheets/names.js';
import { mediaPath } from './layout';

const distinct = (records, field) => [...new Set(records.map((record) => record[field]))];

// A record whose form is damaged gets no row. Its JSON still holds every answer.
function skipLostForm(error) {
  if (error.code !== 'form_not_on_device') throw error;
}

/** `[path, text]` for each CSV file of the records, laid out as in an export. */
export async function* tablesOf(forms, records, member) {
  const nameFolder = sheetNamer();
  for (const surveyId of distinct(records, 'survey_id')) {
    const own = records.filter(({ survey_id }) => survey_id === surveyId);
    const versions = [];
    for (const version of distinct(own, 'version').sort((a, b) => a - b)) {
      const definition = await forms.definition(surveyId, version).catch(skipLostForm);
      if (definition) versions.push({ version, definition });
    }

    const { sheets, rowsOf } = surveySheets(versions, mediaPath);
    const rows = rowsOf(
      own
        .filter((record) => versions.some(({ version }) => version === record.version))
        .map((record) => ({
          ...record,
          answers: JSON.parse(record.answers),
          enumerator: member.name,
          member_id: member.id,
        })),
    );
    const folder = nameFolder(forms.get(surveyId)?.title ?? surveyId).trim();
    yield* sheets.map((sheet, index) => [
      `tables/${folder}/${sheet.name}.csv`,
      csvFile([headerOf(sheet), ...rows[index]]),
    ]);
  }
}
