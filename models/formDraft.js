import { exclusively } from '../device/exclusively';
import { files } from '../device/files';
import { storedFormat } from './storedFormat';

const format = storedFormat(1);

/** A designer's draft of a form on this device: `{ definition, base_version, copy, count, sent }`. */
export function deviceDraft({ org_id, survey_id, owner_id }) {
  const path = `form-drafts/${owner_id}/${org_id}/${survey_id}.json`;

  async function read() {
    const text = await files.readText(path);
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
      await files.write(path, format.stringify(record));
      return record;
    });

  return { read, change };
}
