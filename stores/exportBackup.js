import { clock } from '../device/clock';
import { saveFile } from '../device/saveFile';
import { writeBackup } from '../models/backup/writeBackup';
import { useField } from './field';
import { getSession, memberOf } from './session';

/** Hands the user a ZIP of one record or, with no id, of all that are unsent or damaged. */
export async function exportBackup(id) {
  const { workspace, outbox, damaged } = useField.getState();
  const ids = id ? [id] : [...new Set([...outbox, ...damaged].map((item) => item.id))];
  await saveFile(await writeBackup(workspace, ids, memberOf(getSession()), clock.now()));
}
