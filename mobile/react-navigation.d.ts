import type { StackParamList } from './src/navigation/routes';

// Types `useNavigation()` throughout the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {
      Tabs: StackParamList['Tabs'];
    }
  }
}
