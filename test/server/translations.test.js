import { translationDocId } from '../../functions/contract/ids.js';
import { ADMINS } from '../../functions/contract/roles.js';
import { readDoc } from '../../functions/core/database.js';
import { expectOnlyRoles } from '../support/callers.js';
import { newOrg } from '../support/org.js';

const LAO = { code: 'lo', name: 'ລາວ', rtl: false, strings: { 'common.save': 'ບັນທຶກ' } };

test('only an admin uploads and removes a translation, and only within the limit', async () => {
  const org = await newOrg();
  const stored = async () =>
    (await readDoc('translations', translationDocId(org.org_id, 'lo'))).strings;

  await expectOnlyRoles(org, ADMINS, 'translations.upload', () => LAO);
  const tooLarge = { ...LAO, org_id: org.org_id, strings: { 'common.save': 'ບ'.repeat(300_000) } };
  await expect(org.admin.call('translations.upload', tooLarge)).rejects.toThrow('limit of 900 KB');
  expect(JSON.parse(await stored())).toEqual(LAO.strings);

  await expectOnlyRoles(org, ADMINS, 'translations.remove', () => ({ code: 'lo' }));
  expect(await stored()).toBeNull();
});
