import type { ServerServices } from '../../backend/src/serverServices';
import { grantEditorRole } from '../../backend/src/services/editors/editorRole';
import { findOrCreateUser } from '../../backend/src/services/users/findOrCreateUser';
import { subscribeTestUser } from './store/subscribeTestUser';

export interface TestLogin {
  email: string;
  role: 'reader' | 'subscriber' | 'editor';
}

export const TEST_LOGINS: TestLogin[] = [
  { email: 'reader@example.test', role: 'reader' },
  { email: 'subscriber@example.test', role: 'subscriber' },
  { email: 'editor@example.test', role: 'editor' },
];

/** Creates the account where absent, gives it `role` through the real services, and returns its user id. */
export async function createTestLogin(services: ServerServices, devServerUrl: string, { email, role }: TestLogin) {
  const user = await findOrCreateUser(services, email);
  if (role === 'subscriber') await subscribeTestUser(services, devServerUrl, user.id);
  if (role === 'editor') await grantEditorRole(services, email);
  return user.id;
}
