import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function SignInScreen() {
  return (
    <Screen>
      <Header title="SignIn" />
    </Screen>
  );
}
