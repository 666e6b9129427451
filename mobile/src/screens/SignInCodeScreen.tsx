import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function SignInCodeScreen() {
  return (
    <Screen>
      <Header title="SignInCode" />
    </Screen>
  );
}
