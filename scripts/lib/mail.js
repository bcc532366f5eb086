import { setTimeout } from 'node:timers/promises';
import { authUrl, PROJECT_ID } from './environment.js';

const SUBJECTS = {
  EMAIL_SIGNIN: 'Invitation',
  PASSWORD_RESET: 'Password reset',
  VERIFY_EMAIL: 'Address confirmation',
};

/** The mails that the Auth emulator would have sent, oldest first, until their link is used. */
export async function emulatorMails() {
  const response = await fetch(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes;
}

/** Prints the link of each new mail, for as long as the command runs. */
export async function printMails() {
  // The demo's own invitations have been accepted already.
  const printed = new Set((await emulatorMails()).map(({ oobLink }) => oobLink));
  while (true) {
    await setTimeout(1000);
    for (const { requestType, email, oobLink } of await emulatorMails()) {
      if (!printed.has(oobLink))
        console.log(`\n${SUBJECTS[requestType]} for ${email}:\n${oobLink}`);
      printed.add(oobLink);
    }
  }
}
