import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function StoryScreen() {
  return (
    <Screen>
      <Header title="Story" />
    </Screen>
  );
}
