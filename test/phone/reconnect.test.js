import { signInWithPassword } from '../../sync/auth';
import { readDoc, watchDoc } from '../../sync/firestore';
import { switchRadio } from '../support/phone/radio';
import { newFieldTeam } from '../support/phoneApp';

test('the database answers as soon as the signal is back, not after its own back-off', async () => {
  const { org_id, enumerator } = await newFieldTeam();
  await signInWithPassword(enumerator.email, enumerator.password);

  switchRadio(false);
  const stopWatching = watchDoc('orgs', org_id, jest.fn(), jest.fn());
  await expect(readDoc('orgs', org_id)).rejects.toMatchObject({ code: 'offline' });

  switchRadio(true);
  expect(await readDoc('orgs', org_id)).toMatchObject({ name: 'Test organization' });
  stopWatching();
});
