const same = (...types) => types.map((type) => [type, { type }]);
const aliases = (meaning, ...names) => names.map((name) => [name, meaning]);

const SKIPPED = { skipped: true };
const ONE_OF = { type: 'dropdown', lists: 1 };
const MANY_OF = { type: 'multi', lists: 1 };

// `lists` is how many list names follow the type. `instead` is the type to advise.
const MEANINGS = new Map([
  ...same(
    'text',
    'integer',
    'decimal',
    'scale',
    'date',
    'time',
    'datetime',
    'phone',
    'email',
    'note',
  ),
  ...same('geopoint', 'map_area', 'image', 'audio', 'video', 'signature', 'barcode', 'monitoring'),
  ...same(
    'acknowledge',
    'calculate',
    'hidden',
    'start',
    'end',
    'today',
    'deviceid',
    'username',
    'start-geopoint',
  ),
  ...aliases({ type: 'text' }, 'string'),
  ...aliases({ type: 'integer' }, 'int'),
  ...aliases({ type: 'scale' }, 'range'),
  ...aliases({ type: 'datetime' }, 'date_time'),
  ...aliases({ type: 'phone' }, 'phone_number'),
  ...aliases({ type: 'geopoint' }, 'gps', 'location'),
  ...aliases({ type: 'map_area' }, 'geoshape'),
  ...aliases({ type: 'map_area', shape: 'line' }, 'geotrace'),
  ...aliases({ type: 'image' }, 'photo'),
  ...aliases({ type: 'acknowledge' }, 'trigger'),
  ...['string', 'text', 'int', 'integer', 'decimal', 'date', 'geopoint', 'binary'].map((kind) => [
    `hidden_${kind}`,
    { type: 'hidden' },
  ]),
  ...aliases({ type: 'start' }, 'start_time'),
  ...aliases({ type: 'end' }, 'end_time'),
  ...aliases({ type: 'deviceid' }, 'device_id', 'imei'),
  ...aliases({ type: 'start-geopoint' }, 'start_geopoint'),
  ...aliases(
    { type: 'hidden', unreadable: true },
    'phonenumber',
    'simserial',
    'sim_id',
    'subscriberid',
    'subscriber_id',
    'caseid',
  ),
  ...aliases(ONE_OF, 'dropdown', 'select_one', 'select1', 'select_one_from'),
  ...aliases(
    MANY_OF,
    'multi',
    'select_multiple',
    'select_all_that_apply',
    'select_all_that_apply_from',
  ),
  ['select_one_external', { ...ONE_OF, source: 'external' }],
  ['select_one_from_file', { ...ONE_OF, source: 'file' }],
  ['select_multiple_from_file', { ...MANY_OF, source: 'file' }],
  ['image_choice', { type: 'image_choice', lists: 1 }],
  ['rank', { type: 'rank', lists: 1 }],
  ['table', { type: 'table', lists: 2 }],
  ...['section', 'group', 'repeat'].flatMap((kind) => [
    [`begin_${kind}`, { begins: kind }],
    [`end_${kind}`, { ends: kind }],
  ]),
  ...aliases(SKIPPED, 'audit', 'text_audit', 'csv-external', 'xml-external'),
  ...aliases({ instead: 'image' }, 'file'),
  ...aliases({ instead: 'audio' }, 'background-audio', 'audio_audit'),
  ...aliases({ instead: 'start-geopoint' }, 'background-geopoint'),
  ...aliases({ instead: 'calculate' }, 'calculate_here'),
  ...aliases({ instead: 'table' }, 'begin_kobomatrix', 'begin_score'),
]);

/** What a type cell means, with the `names` that follow it, or null. The longest known start wins. */
export function readType(cell) {
  const bare = cell.replace(/\s+or[\s_](specify[\s_])?other$/i, '');
  const words = bare.split(/\s+/);
  for (let count = words.length; count > 0; count--) {
    const meaning = MEANINGS.get(words.slice(0, count).join('_').toLowerCase());
    const names = words.slice(count);
    if (meaning && (meaning.lists || !names.length))
      return { ...meaning, names, orOther: bare !== cell };
  }
  return null;
}
