import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function CompareScreen() {
  return (
    <Screen>
      <Header title="Compare" />
    </Screen>
  );
}
