import { readdirSync } from 'node:fs';
import { ROLES } from '../functions/contract/roles.js';
import { readDoc } from '../functions/core/database.js';
import { joinOrg, launchSurvey, openAccount } from './client.js';

export { PASSWORD as DEMO_PASSWORD } from './client.js';

const org_id = '0de30000-0000-4000-8000-000000000001';
const SURVEYS = new URL('./surveys/', import.meta.url);

const emailOf = (role) => `${role}@demo.test`;
const accountOf = (role) => openAccount({ email: emailOf(role), name: `Demo ${role}` });

export const DEMO_EMAILS = ROLES.map(emailOf);

/** Each file in surveys/ exports `{ title, definition, afterLaunch? }`. */
export async function seedDemoOnce() {
  if (await readDoc('orgs', org_id)) return;
  const admin = await accountOf('admin');
  await admin.call('team.createOrg', { org_id, name: 'Demo organization' });
  const join = async (role) => joinOrg(admin, org_id, await accountOf(role), role);
  await join('designer');
  await join('viewer');
  const enumerator = await join('enumerator');

  for (const file of readdirSync(SURVEYS)) {
    const { afterLaunch, ...survey } = (await import(new URL(file, SURVEYS).href)).default;
    const survey_id = await launchSurvey(admin, {
      org_id,
      ...survey,
      member_ids: [enumerator.member_id],
    });
    await afterLaunch?.({ admin, enumerator, org_id, survey_id });
  }
}
