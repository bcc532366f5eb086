import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { randomUUID } from 'node:crypto';
import App from '../../App';
import { joinOrg, launchSurvey, openAccount } from '../../demo/client.js';
import { app } from '../../firebase';

configure({ asyncUtilTimeout: 30_000 });
afterAll(() => deleteApp(app));

const newAccount = (name) => openAccount({ email: `${randomUUID()}@example.test`, name });

/** An org with an admin and an enumerator, made over HTTP through the Functions emulator. */
export async function newFieldTeam() {
  const org_id = randomUUID();
  const admin = await newAccount('Test admin');
  await admin.call('team.createOrg', { org_id, name: 'Test organization' });
  const enumerator = await joinOrg(
    admin,
    org_id,
    await newAccount('Test enumerator'),
    'enumerator',
  );
  const launch = (definition, title = 'Test survey') =>
    launchSurvey(admin, { org_id, title, definition, member_ids: [enumerator.member_id] });
  return { org_id, admin, enumerator, launch };
}

export const launchApp = () => render(<App />);

export const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function signIn({ email, password }) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}
