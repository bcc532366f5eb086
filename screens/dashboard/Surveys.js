import SignOutButton from '../../components/account/SignOutButton';
import Screen from '../../components/Screen';

export default function Surveys() {
  return (
    <Screen>
      <SignOutButton />
    </Screen>
  );
}
