import SignOutButton from '../../components/account/SignOutButton';
import Screen from '../../components/Screen';

export default function Home() {
  return (
    <Screen>
      <SignOutButton />
    </Screen>
  );
}
