import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParamList } from './routes';

/** For code that runs outside any screen. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
