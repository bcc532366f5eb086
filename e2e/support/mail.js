import { authUrl, PROJECT_ID } from '../../scripts/lib/environment.js';

/** The mails that the Auth emulator would have sent to an address, oldest first. */
export async function mailsTo(address) {
  const { oobCodes } = await (
    await fetch(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
  ).json();
  return oobCodes.filter(({ email }) => email === address.toLowerCase());
}
