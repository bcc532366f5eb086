import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { randomInt, randomUUID } from 'node:crypto';
import { memberDocId } from '../contract/ids.js';
import { stateOfCode } from '../contract/joinCode.js';
import { reassign } from '../contract/people.js';
import { Refusal } from '../contract/refusals/index.js';
import { ADMINS } from '../contract/roles.js';
import { audit } from '../core/audit.js';
import { ANY_ACCOUNT } from '../core/callable.js';
import { db, docRef, readDoc, serverTime } from '../core/database.js';
import { lookUpCode } from './guesses.js';
import { joinCode, userIds } from './inputs.js';
import { accountName, addMember, returningMember } from './members.js';
import { auditPeople, TEAM_FORMAT, whileAdmin } from './people.js';
import { readSurveysForAll } from './surveys.js';

const LOST_A_RACE = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

export const joinRequestRef = (orgId, userId) => docRef('joinRequests', memberDocId(orgId, userId));

function anyFreeSeat({ max_uses, seats_taken }) {
  const taken = new Set(seats_taken);
  const free = [...Array(max_uses).keys()].filter((seat) => !taken.has(seat));
  return free[randomInt(free.length)];
}

// A whole room asks at once, and transactions on the one code would time each other out. So each
// use is a numbered seat, which only one commit can create.
async function takeSeat(stored, request) {
  const { code, org_id, user_id } = request;
  const earlier = await joinRequestRef(org_id, user_id).get();
  if (earlier.get('status') === 'waiting') return;
  const state = stateOfCode(stored, Date.now());
  if (state !== 'open') throw new Refusal(`code_${state}`);

  const seat = anyFreeSeat(stored);
  const batch = db.batch();
  batch.create(docRef(`joinCodes/${code}/seats`, String(seat)), { org_id, user_id });
  batch.update(docRef('joinCodes', code), { seats_taken: FieldValue.arrayUnion(seat) });
  if (earlier.exists) batch.update(earlier.ref, request, { lastUpdateTime: earlier.updateTime });
  else batch.create(earlier.ref, request);
  try {
    await batch.commit();
  } catch (error) {
    if (!LOST_A_RACE.includes(error.code)) throw error;
    await takeSeat(await readDoc('joinCodes', code), request);
  }
}

/** Asks to join the code's org. Asking again, or as a member, uses the code no further. */
export const askToJoin = {
  roles: ANY_ACCOUNT,
  input: { code: joinCode },
  async run({ code }, { caller }) {
    const stored = await lookUpCode(caller.id, code);
    const { org_id, survey_ids } = stored;
    if (await returningMember(org_id, caller.id)) return { org_id };
    await takeSeat(stored, {
      format: TEAM_FORMAT,
      id: randomUUID(),
      org_id,
      org_name: (await readDoc('orgs', org_id)).name,
      user_id: caller.id,
      name: accountName(caller),
      email: caller.email,
      email_verified: caller.email_verified,
      code,
      survey_ids,
      status: 'waiting',
      created_at: serverTime(),
    });
    return { org_id };
  },
};

/** Runs `answer(transaction, admin, requests)` on those users' requests that are still waiting. */
const answering = (answer) => ({
  roles: ADMINS,
  input: { user_ids: userIds },
  run: ({ org_id, user_ids }, { member }) =>
    whileAdmin(member, async (transaction) => {
      const read = async (userId) => (await transaction.get(joinRequestRef(org_id, userId))).data();
      const requests = await Promise.all(user_ids.map(read));
      const waiting = requests.filter((request) => request?.status === 'waiting');
      await answer(transaction, member, waiting);
      return waiting.map(({ id }) => id);
    }),
});

export const approveRequests = answering(async (transaction, admin, requests) => {
  const { org_id } = admin;
  const welcome = await readSurveysForAll(org_id, transaction);
  const members = await Promise.all(
    requests.map(({ user_id }) => readDoc('members', memberDocId(org_id, user_id), transaction)),
  );
  for (const [index, { id, user_id, name, email, survey_ids }] of requests.entries()) {
    transaction.delete(joinRequestRef(org_id, user_id));
    if (members[index]) continue;
    const assigned = reassign({}, { survey_ids, active: true });
    const enumerator = welcome({ id, org_id, name, role: 'enumerator', assigned });
    const member = addMember(transaction, enumerator, { id: user_id, email });
    audit(transaction, member, 'joined_by_code', { approved_by: admin.name });
  }
});

export const declineRequests = answering((transaction, admin, requests) => {
  for (const { org_id, user_id } of requests)
    transaction.update(joinRequestRef(org_id, user_id), { status: 'declined' });
  auditPeople(transaction, admin, 'request_declined', requests);
});
