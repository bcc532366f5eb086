import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const FOLDER = 'test/samples';
const JSON_PARTS = ['about', 'device', 'server'];

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** Oldest first. */
export const sampleNames = () =>
  readdirSync(FOLDER).sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));

/** A phone's disk as JSON: our own formats stay readable, and other bytes become base64. */
export const frozenDisk = ({ records, files }) => ({
  // Firebase's stored sign-in is its own affair, and holds tokens.
  records: Object.fromEntries(Object.entries(records).filter(([key]) => !/^firebase:/.test(key))),
  files: mapValues(files, (bytes) => {
    const content = Buffer.from(bytes);
    return content.includes('"format":') ? String(content) : { base64: content.toString('base64') };
  }),
});

export const thawedDisk = ({ records, files }) => ({
  records,
  files: mapValues(files, (content) =>
    typeof content === 'string' ? content : Buffer.from(content.base64, 'base64'),
  ),
});

export function readSample(name) {
  const read = (file) => readFileSync(`${FOLDER}/${name}/${file}`);
  const parts = JSON_PARTS.map((part) => [part, JSON.parse(read(`${part}.json`))]);
  return { ...Object.fromEntries(parts), backup: read('backup.zip') };
}

export function writeSample(name, sample) {
  const write = (file, content) => writeFileSync(`${FOLDER}/${name}/${file}`, content);
  mkdirSync(`${FOLDER}/${name}`, { recursive: true });
  for (const part of JSON_PARTS)
    write(`${part}.json`, `${JSON.stringify(sample[part], null, 1)}\n`);
  write('backup.zip', sample.backup);
}
