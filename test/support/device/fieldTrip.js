import { randomBytes } from 'node:crypto';
import { readDoc } from '../../../functions/core/database.js';
import { newOrg } from '../org.js';
import { loadDeviceCode } from './deviceCode.js';
import { simulatedPhone } from './simulatedPhone.js';

export const PHOTO_KEYS = ['photo_1', 'photo_2', 'photo_3', 'photo_4', 'photo_5'];

const question = (type, key, fields) => ({ type, key, label: { en: key }, ...fields });

/** A form with a name and five photos. `extra` adds a question, to make a new version. */
export const photoForm = ({ baseline = false, extra } = {}) => ({
  languages: ['en'],
  children: [
    question('text', 'name', { baseline }),
    ...PHOTO_KEYS.map((key) => question('image', key)),
    ...(extra ? [question('text', extra)] : []),
  ],
});

let loading;

/** A new enumerator's simulated phone, with a new survey downloaded to it. */
export async function fieldTrip(definition = photoForm(), phoneOptions) {
  const [code, org] = await (loading ??= Promise.all([loadDeviceCode(), newOrg()]));
  const { org_id } = org;
  const user = await org.add('enumerator');
  const survey_id = await org.launch(definition, { assigned: [user] });
  const phone = simulatedPhone(code, org_id, phoneOptions);
  await phone.open(user);
  await phone.link.drain();

  async function draft(name, { photos = 0, photoBytes = 500, ...fields } = {}) {
    const made = phone.newDraft(survey_id, { label: name, saved: { name }, ...fields });
    for (const key of PHOTO_KEYS.slice(0, photos))
      made.saved[key] = await phone.capture(made, randomBytes(photoBytes));
    await phone.workspace.drafts.save(made);
    return made;
  }

  return {
    ...{ code, org, org_id, user, survey_id, phone, draft },

    async interview(name, options) {
      const made = await draft(name, options);
      await phone.finalize(made);
      return made;
    },

    async sync(fateOf) {
      phone.sync.request();
      await phone.link.drain(fateOf);
    },

    /** Each local submission's status, by its label. */
    async statuses() {
      const listed = await phone.workspace.submissions.list();
      return Object.fromEntries(listed.map(({ label, status }) => [label, status]));
    },

    asAdmin: (action) => org.admin.call(action, { org_id, survey_id }),

    assign: ({ member_id }, fields) =>
      org.admin.call('team.assign', {
        ...{ org_id, survey_ids: [survey_id], member_ids: [member_id] },
        ...{ active: true, ...fields },
      }),

    serverTotal: async () =>
      (await readDoc('counts', `${survey_id}_${user.member_id}`))?.total ?? 0,
  };
}
