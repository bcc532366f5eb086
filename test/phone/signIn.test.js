import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, newFieldTeam, signIn } from '../support/phoneApp';

test('signs in', async () => {
  const { enumerator } = await newFieldTeam();
  launchApp();
  await signIn(enumerator);
  await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());
});
