import { createConsoleApi } from '../src/routes/console/createConsoleApi';
import { SESSION_COOKIE_NAME } from '../src/routes/console/sessionRoutes';
import { listAuditEntries } from '../src/services/auditLog/auditLog';
import { grantEditorRole } from '../src/services/editors/editorRole';
import { findOrCreateUser } from '../src/services/users/findOrCreateUser';
import { createTestServices } from './createTestServices';

export const EDITOR_EMAIL = 'editor@example.test';

/** Sends requests as an editor. The cookie is the user id here; the browser tests use real session cookies. */
export async function createConsoleClient() {
  const services = createTestServices();
  services.auth.verifySessionCookie = async (uid) => (uid ? { uid } : Promise.reject(new Error('Empty cookie')));
  await grantEditorRole(services, EDITOR_EMAIL);
  const { id: editorId } = await findOrCreateUser(services, EDITOR_EMAIL);
  const app = createConsoleApi(() => services);
  const headers = { Cookie: `${SESSION_COOKIE_NAME}=${editorId}`, 'Content-Type': 'application/json' };
  return {
    services,
    app,
    headers,
    getJson: async (path) => (await app.request(`/api${path}`, { headers })).json(),
    sendPost: (path, body = {}) => {
      services.advanceTime(1);
      return app.request(`/api${path}`, { method: 'POST', headers, body: JSON.stringify(body) });
    },
    /** The editor's entries, oldest first. */
    readAuditLog: async () => (await listAuditEntries(services, null)).entries.filter(({ editor }) => editor).reverse(),
  };
}
