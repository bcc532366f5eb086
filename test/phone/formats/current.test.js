import { declaredCollections } from '../../support/formats/inventory';
import { makeSample } from '../../support/formats/makeSample';
import { readSample, sampleNames, writeSample } from '../../support/formats/sampleFiles';

// The progress of a slow export. Nothing reads it once that export has ended.
const UNSAMPLED = ['exports'];
// The first two go by their parent's format. The last is a count that lapses within the hour.
const UNNUMBERED = ['chunks', 'seats', 'joinGuesses'];

const withoutIds = (text) => text.replace(/[\w-]{28,}|\d+/g, '*');

/** Each kind of stored thing, with its format number and the names of its fields. */
function shapesOf({ device, server }) {
  const shapes = {};
  function add(kind, format, fields) {
    const names = [...(shapes[kind]?.fields ?? []), ...Object.keys(fields).map(withoutIds)];
    shapes[kind] = { format, fields: [...new Set(names)].sort() };
  }
  for (const [path, content] of Object.entries({ ...device.records, ...device.files })) {
    const stored = typeof content === 'string' ? JSON.parse(content) : { format: 'bytes' };
    add(withoutIds(path), stored.format, stored);
  }
  for (const [path, fields] of Object.entries(server))
    add(path.split('/').at(-2), fields.format?.integerValue, fields);
  return shapes;
}

const newestShapes = () => shapesOf(readSample(sampleNames().at(-1)));

// If this fails, see "Changing a format" in docs/stored-formats.md.
test('what is stored today has the shape of the newest sample', async () => {
  const sample = await makeSample();
  if (process.env.NEW_SAMPLE) writeSample(process.env.NEW_SAMPLE, sample);
  expect(shapesOf(sample)).toEqual(newestShapes());
}, 300_000);

test('every collection has a sample, and every format a number', () => {
  const shapes = newestShapes();
  expect(declaredCollections().filter((name) => !shapes[name])).toEqual(UNSAMPLED);
  const unnumbered = Object.keys(shapes).filter((kind) => !shapes[kind].format);
  expect(new Set(unnumbered)).toEqual(new Set(UNNUMBERED));
});
