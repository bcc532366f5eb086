import { TYPES } from '../../engine/index.js';
import { isRecord, own } from '../../engine/json.js';

/** Any stored value as a text, a number or a blank. */
function toCell(value) {
  if (typeof value === 'string' || Number.isFinite(value)) return value;
  if (value === undefined || value === null) return undefined;
  if (typeof value === 'boolean') return Number(value);
  const isList = Array.isArray(value) && value.every((item) => typeof item !== 'object');
  return isList ? value.join(' ') : JSON.stringify(value);
}

const fieldColumns = (types) =>
  Object.entries(types).map(([field, type]) => ({
    part: [field],
    type,
    read: (value) => toCell(value[field]),
  }));

const geopoint = () => ({
  fits: isRecord,
  columns: fieldColumns({
    lat: 'decimal',
    lon: 'decimal',
    accuracy_m: 'decimal',
    altitude_m: 'decimal',
    time: 'datetime',
    mocked: 'integer',
    placed: 'integer',
  }),
});

function wellKnownText(points, shape) {
  const pairs = points.map(({ lat, lon }) => `${toCell(lon)} ${toCell(lat)}`);
  if (shape === 'line') return `LINESTRING (${pairs.join(', ')})`;
  return `POLYGON ((${[...pairs, pairs[0]].join(', ')}))`;
}

const mapArea = ({ type, shape }) => ({
  fits: (value) => Array.isArray(value?.points) && value.points.every(isRecord),
  columns: [
    { part: [], type, read: ({ points }) => wellKnownText(points, shape) },
    ...fieldColumns({ ...(shape !== 'line' && { area_m2: 'decimal' }), length_m: 'decimal' }),
    {
      part: ['accuracies_m'],
      type: 'text',
      read: ({ points }) => toCell(points.map(({ accuracy_m }) => accuracy_m ?? 'NA')),
    },
  ],
});

const table = ({ rows, columns }) => ({
  fits: (value) => isRecord(value) && Object.values(value).every(isRecord),
  columns: rows.flatMap((row) =>
    columns.map((column) => ({
      part: [row.key, column.key],
      type: column.type,
      moreLabels: [row.label, column.label],
      asked: column,
      read: (value) => toCell(own(own(value, row.key), column.key)),
    })),
  ),
});

const media = ({ type }) => ({
  fits: (value) => typeof value?.id === 'string',
  columns: [{ part: [], type, read: (value, linkTo) => linkTo(value) }],
});

const plain = (question) => ({
  fits: () => true,
  columns: [{ part: [], type: question.type, asked: question, read: toCell }],
});

const SPREAD_OUT = { geopoint, 'start-geopoint': geopoint, map_area: mapArea, table };

/**
 * How a question's answer is spread over `columns`, if it `fits` them. A column's `part` follows
 * the key in its name, and `asked` is the question or table column that may have choices.
 */
export const questionColumns = (question) =>
  (SPREAD_OUT[question.type] ?? (TYPES[question.type].isMedia ? media : plain))(question);
