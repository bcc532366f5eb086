import { randomUUID } from 'node:crypto';
import { packDefinition } from '../functions/contract/packedDefinition.js';
import { Refusal } from '../functions/contract/refusals/index.js';
import { authUrl, functionsUrl, PROJECT_ID } from '../scripts/lib/environment.js';

export const PASSWORD = 'demo-password';

// The Auth emulator takes this token as the project's owner.
const OWNER_TOKEN = 'owner';

async function post(url, body, token) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response.json();
}

const accounts = (path, body, token) =>
  post(`${authUrl}/identitytoolkit.googleapis.com/v1/${path}?key=demo-key`, body, token);

/** Signs in to the emulators, making the account if it is new. `call` runs a server action. */
export async function openAccount({ id, email, name, verified = true }) {
  const { users } = await accounts(
    `projects/${PROJECT_ID}/accounts:lookup`,
    { email: [email] },
    OWNER_TOKEN,
  );
  if (!users) {
    const account = { email, password: PASSWORD, displayName: name, emailVerified: verified };
    await accounts(`projects/${PROJECT_ID}/accounts`, { ...account, localId: id }, OWNER_TOKEN);
  }
  const { localId, idToken } = await accounts('accounts:signInWithPassword', {
    email,
    password: PASSWORD,
  });

  async function call(actionName, input = {}) {
    const [subject, action] = actionName.split('.');
    const { result } = await post(
      `${functionsUrl}/${subject}`,
      { data: { action, input } },
      idToken,
    );
    if (result.refusal) throw Refusal.fromJSON(result.refusal);
    return result.value;
  }

  return { id: localId, email, name, password: PASSWORD, token: idToken, call };
}

/** Invites the account and accepts as it. Gives the account with its `member_id`. */
export async function joinOrg(admin, org_id, account, role) {
  const [{ member_id }] = await admin.call('team.invite', {
    org_id,
    people: [{ email: account.email, role }],
  });
  await account.call('team.acceptInvitation', { member_id });
  return { ...account, member_id };
}

export const publishVersion = (author, { definition, ...input }) =>
  author.call('surveys.publish', {
    confirmed: true,
    ...input,
    definition: Buffer.from(packDefinition(definition)).toString('base64'),
  });

/**
 * Creates, publishes and assigns a survey, and gives its id. `definition` may be a function of
 * `{ author, org_id, survey_id }`, for a form that first uploads its pictures.
 */
export async function launchSurvey(author, { org_id, title, definition, member_ids }) {
  const survey = { org_id, survey_id: randomUUID() };
  await author.call('surveys.create', { ...survey, title });
  const form =
    typeof definition === 'function' ? await definition({ author, ...survey }) : definition;
  await publishVersion(author, { ...survey, definition: form, base_version: 0 });
  await author.call('team.assign', {
    org_id,
    survey_ids: [survey.survey_id],
    member_ids,
    active: true,
  });
  return survey.survey_id;
}
