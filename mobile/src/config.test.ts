import { loadConfig } from './config';

it('names each missing variable', () => {
  expect(loadConfig).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID, EXPO_PUBLIC_FUNCTIONS_URL',
  );
});
