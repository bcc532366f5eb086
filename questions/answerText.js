import { dateTimeFields, shownYear } from '../utils/typedDates.js';
import { labelOf, findChoice } from './choices.js';
import { cellOf } from './table/cells.js';

function date({ value }, { t, language, formatMonth }) {
  const [, year, month, day] = /^(\d{4})-(\d\d)-(\d\d)$/.exec(value) ?? [];
  if (!year) return String(value);
  return t('answers.date', {
    day: Number(day),
    month: formatMonth(month),
    year: shownYear(year, language),
  });
}

function dateTime({ value }, translator) {
  const parts = dateTimeFields.split(String(value));
  const zone = parts.zone && `(UTC${parts.zone.replace(/Z|\+00:00/, '')})`;
  return [date({ value: parts.date }, translator), parts.time, zone].join(' ').trim();
}

const nameOf = (item, { definition: { languages }, language, fillText }) =>
  labelOf(item, { language, languages, fillText });

const chosenLabels = (answer) =>
  [answer.value]
    .flat()
    .map((one) =>
      nameOf(findChoice(answer.definition, answer.question, one, answer.fillText), answer),
    );

const chosen = (answer) => chosenLabels(answer).join(', ');

const ranked = (answer) =>
  chosenLabels(answer)
    .map((label, index) => `${index + 1}. ${label}`)
    .join(', ');

/** A table's rows that hold an answer, as `[{ name, cells: [[columnName, words]] }]`. */
export function tableInWords(answer, translator) {
  const { rows, columns } = answer.question;
  const cellsOf = (row) =>
    columns
      .map((column) => [
        nameOf(column, answer),
        answerText(
          { ...answer, question: column, value: cellOf(answer.value, row, column) },
          translator,
        ),
      ])
      .filter(([, words]) => words);
  return rows
    .map((row) => ({ name: nameOf(row, answer), cells: cellsOf(row) }))
    .filter(({ cells }) => cells.length);
}

const table = (answer, translator) =>
  tableInWords(answer, translator)
    .map(({ name, cells }) => `${name}: ${cells.map((cell) => cell.join(' ')).join(', ')}`)
    .join('; ');

function point({ value: { lat, lon, accuracy_m } }, { t }) {
  const place = [lat, lon].map((degrees) => Number(degrees).toFixed(5)).join(', ');
  return accuracy_m ? t('answers.point', { place, metres: Math.ceil(accuracy_m) }) : place;
}

const shape = ({ question, value }, { t, formatNumber }) =>
  question.shape === 'line'
    ? t('answers.length', { metres: formatNumber(Math.round(value.length_m)) })
    : t('answers.area', { metres: formatNumber(Math.round(value.area_m2)) });

const file = ({ question, value }, { t, formatBytes }) =>
  `${t(`questionTypes.${question.type}.name`)} (${formatBytes(value.bytes)})`;

const WORDINGS = {
  dropdown: chosen,
  multi: chosen,
  image_choice: chosen,
  rank: ranked,
  acknowledge: (_, { t }) => t('answers.confirmed'),
  date,
  today: date,
  datetime: dateTime,
  start: dateTime,
  end: dateTime,
  table,
  geopoint: point,
  'start-geopoint': point,
  map_area: shape,
  image: file,
  audio: file,
  video: file,
  signature: file,
};

const asStored = ({ value }) => (typeof value === 'object' ? JSON.stringify(value) : String(value));

/** `{ question, value, definition, language }` as one line of words. A blank gives ''. */
export function answerText(answer, translator) {
  if ((answer.value ?? '') === '') return '';
  const word = WORDINGS[answer.question.type] ?? asStored;
  return word(answer, translator).replace(/[\r\n]+/g, ' ');
}
