import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

export const ORG = 'org';
export const SURVEY = 'survey';

// Each user's id says who they are. The removed and the invited would be admins, and assigned.
const MEMBERS = {
  admin: { role: 'admin' },
  designer: { role: 'designer' },
  viewer: { role: 'viewer' },
  owner: { role: 'enumerator', assigned: true },
  colleague: { role: 'enumerator', assigned: true },
  unassigned: { role: 'enumerator', assigned: false },
  neverAssigned: { role: 'enumerator' },
  removed: { role: 'admin', status: 'removed', assigned: true },
  invited: { role: 'admin', status: 'invited', assigned: true },
  otherAdmin: { role: 'admin', org_id: 'otherOrg' },
};

export const CALLERS = [...Object.keys(MEMBERS), 'stranger', 'signedOut'];
export const STAFF = ['admin', 'designer', 'viewer'];
export const ASSIGNED = ['owner', 'colleague'];
export const ACTIVE = [...STAFF, ...ASSIGNED, 'unassigned', 'neverAssigned'];

export const memberIdOf = (user) => `${user}Member`;

/** Gives the test file a project of its own under the real rules, with one org and its people. */
export function setUpWorld() {
  let environment;
  const clients = {};

  const store = (path, fields) =>
    environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), path), fields),
    );

  beforeAll(async () => {
    // The SDK logs each refused write, and refusals are what these tests expect.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    for (const caller of CALLERS) {
      const context =
        caller === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      clients[caller] = context.firestore();
    }
    await store(`surveys/${SURVEY}`, { org_id: ORG });
    await store('surveys/otherSurvey', { org_id: 'otherOrg' });
    for (const [user_id, { assigned, ...fields }] of Object.entries(MEMBERS)) {
      const member = { id: memberIdOf(user_id), org_id: ORG, user_id, status: 'active', ...fields };
      await store(`members/${member.org_id}_${user_id}`, member);
      if (assigned === undefined) continue;
      await store(`assignments/${SURVEY}_${member.id}`, {
        org_id: ORG,
        survey_id: SURVEY,
        member_id: member.id,
        active: assigned,
      });
    }
  });

  afterAll(() => environment.cleanup());

  /** Those of `callers` for whom the rules allow `attempt(db, caller)`. */
  async function whoCan(attempt, callers = CALLERS) {
    const allowed = [];
    for (const caller of callers) {
      try {
        await attempt(clients[caller], caller);
        allowed.push(caller);
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
      }
    }
    return allowed;
  }

  return { store, whoCan };
}
