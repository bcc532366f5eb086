import { randomUUID } from 'node:crypto';
import { launchSurvey, openAccount, publishVersion } from '../../demo/client.js';
import { memberDocId } from '../../functions/contract/ids.js';
import { Refusal } from '../../functions/contract/refusals/index.js';
import { db, docRef, readDoc } from '../../functions/core/database.js';
import * as deployed from '../../functions/index.js';
import { addMember } from '../../functions/team/members.js';

const functionsByName = { ...deployed };

/**
 * A new account in the Auth emulator. Its `call('team.invite', input)` runs the real function
 * in this process, since the Functions emulator forks for each concurrent call.
 */
export async function newAccount({
  name = 'Test user',
  verified = true,
  email = `${randomUUID()}@example.test`,
} = {}) {
  const account = await openAccount({ email, name, verified });
  const auth = { uid: account.id, token: { email, name, email_verified: verified } };
  const overWire = (value) => JSON.parse(JSON.stringify(value));

  async function call(actionName, input = {}) {
    const [subject, action] = actionName.split('.');
    const reply = overWire(
      await functionsByName[subject].run({ auth, data: overWire({ action, input }) }),
    );
    if (reply.refusal) throw Refusal.fromJSON(reply.refusal);
    return reply.value;
  }

  return { ...account, call, callOverHttp: account.call };
}

/** A new org with an account for each role. Tests share the emulators, and never an org. */
export async function newOrg(orgName = 'Test organization') {
  const org_id = randomUUID();
  const founder = await newAccount({ name: 'Test admin' });
  await founder.call('team.createOrg', { org_id, name: orgName });
  const admin = {
    ...founder,
    member_id: (await readDoc('members', memberDocId(org_id, founder.id))).id,
  };

  async function add(role, { status = 'active', name = `Test ${role}` } = {}) {
    const account = await newAccount({ name });
    const batch = db.batch();
    const { id } = addMember(batch, { id: randomUUID(), org_id, role }, account);
    await batch.update(docRef('members', memberDocId(org_id, account.id)), { status }).commit();
    return { ...account, member_id: id };
  }

  const [designer, enumerator, viewer] = await Promise.all(
    ['designer', 'enumerator', 'viewer'].map((role) => add(role)),
  );

  return {
    org_id,
    admin,
    designer,
    enumerator,
    viewer,
    add,
    /** Publishes a new survey, assigned to the enumerator unless told, and gives its id. */
    launch: (definition, { title = 'Test survey', assigned = [enumerator] } = {}) =>
      launchSurvey(admin, {
        org_id,
        title,
        definition,
        member_ids: assigned.map(({ member_id }) => member_id),
      }),
    async publishNext(survey_id, definition) {
      const { current_version } = await readDoc('surveys', survey_id);
      return publishVersion(designer, {
        org_id,
        survey_id,
        definition,
        base_version: current_version,
      });
    },
  };
}
