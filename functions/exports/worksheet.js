import { utils } from 'xlsx';
import { Refusal } from '../contract/refusals/index.js';

export const EXCEL_LIMITS = { rows: 1_048_576, columns: 16_384, cell: 32_767, links: 65_530 };

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const FROZEN_HEADER = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';

export const WORKSHEET_START =
  `${XML}<worksheet xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONS}">` +
  `<sheetViews><sheetView workbookViewId="0">${FROZEN_HEADER}</sheetView></sheetViews><sheetData>`;

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\r': '&#13;' };
// What XML cannot hold is written as _x0001_, so a text that looks like that is escaped too.
// eslint-disable-next-line no-control-regex -- Those characters are what this looks for.
const SPECIAL = /[&<>"\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9a-fA-F]{4})/g;
const escapeOne = (character) =>
  ENTITIES[character] ??
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
const escape = (text) => text.replace(SPECIAL, escapeOne);

/** Writes one sheet's XML a few rows at a time, and refuses what Excel would cut. */
export function worksheetWriter({ name, columns }) {
  function refuse(limit, params) {
    throw new Refusal(`excel_${limit}`, { sheet: name, limit: EXCEL_LIMITS[limit], ...params });
  }
  if (columns.length > EXCEL_LIMITS.columns) refuse('columns');

  const letters = columns.map((_, index) => utils.encode_col(index));
  const links = [];
  let rowCount = 0;

  function textCell(cell, index, address) {
    const text = String(cell);
    if (text.length > EXCEL_LIMITS.cell) refuse('cell', { column: columns[index].name });
    // Past Excel's limit a link is still there, as plain text.
    if (cell instanceof URL && links.length < EXCEL_LIMITS.links)
      links.push({ address, target: text });
    const tag = text.trim() === text ? '<t>' : '<t xml:space="preserve">';
    return `<c r="${address}" t="inlineStr"><is>${tag}${escape(text)}</t></is></c>`;
  }

  function row(cells) {
    rowCount += 1;
    if (rowCount > EXCEL_LIMITS.rows) refuse('rows');
    const number = String(rowCount);
    let xml = `<row r="${number}">`;
    cells.forEach((cell, index) => {
      if (typeof cell === 'number') xml += `<c r="${letters[index]}${number}"><v>${cell}</v></c>`;
      else if (cell) xml += textCell(cell, index, letters[index] + number);
    });
    return `${xml}</row>`;
  }

  return {
    rows: (rows) => rows.map(row).join(''),

    end() {
      const list = links.map(({ address }, id) => `<hyperlink ref="${address}" r:id="l${id}"/>`);
      return `</sheetData>${list.length ? `<hyperlinks>${list.join('')}</hyperlinks>` : ''}</worksheet>`;
    },

    /** The part that holds the addresses of the sheet's links. */
    relations() {
      const list = links.map(
        ({ target }, id) =>
          `<Relationship Id="l${id}" Type="${RELATIONS}/hyperlink" Target="${escape(target)}" TargetMode="External"/>`,
      );
      return `${XML}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${list.join('')}</Relationships>`;
    },
  };
}
