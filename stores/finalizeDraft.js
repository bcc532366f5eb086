import { clock } from '../device/clock';
import { finalize } from '../models/finalize';
import { useField } from './field';

/** Moves an interview to the Outbox and starts to send it. If it throws, the draft is as it was. */
export async function finalizeDraft(draft, answers) {
  await finalize(useField.getState().workspace, draft, answers, clock.now());
  useField.getState().sync?.send();
}
