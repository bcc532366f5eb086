import { exclusively } from '../device/exclusively';
import { files } from '../device/files';
import { storedFormat } from './storedFormat';

const format = storedFormat(1);

/** A designer's draft of a form on this device: `{ definition, base_version, copy, count, sent }`. */
export function deviceDraft({ org_id, survey_id, owner_id }) {
  const path = `form-drafts/${owner_id}/${org_id}/${survey_id}.json`;
  // Each save first reads the file, which is nearly always the last one written here.
  let written = {};

  async function read() {
    const text = await files.readText(path);
    if (text === written.text) return written.record;
    try {
      return format.parse(text);
    } catch (error) {
      // Set aside, so that the next try opens the server's copy.
      if (error.code === 'damaged_record') {
        await files.write(`${path}.damaged`, text);
        await files.remove(path);
      }
      throw error;
    }
  }

  /** Stores and gives `update(stored)`. No other tab writes in between. */
  const change = (update) =>
    exclusively(path, async () => {
      const record = update(await read());
      written = { record, text: format.stringify(record) };
      await files.write(path, written.text);
      return record;
    });

  return { read, change };
}
