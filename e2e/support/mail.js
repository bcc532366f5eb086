import { emulatorMails } from '../../scripts/lib/mail.js';

export const mailsTo = async (address) =>
  (await emulatorMails()).filter(({ email }) => email === address.toLowerCase());
