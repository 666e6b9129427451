import { expect, it } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { listAuditEntries } from '../auditLog/auditLog';
import { findOrCreateUser } from '../users/findOrCreateUser';
import { grantEditorRole, hasEditorRole, revokeEditorRole } from './editorRole';

const EMAIL = 'ada@example.test';

async function createEditor() {
  const services = createTestServices();
  await grantEditorRole(services, EMAIL);
  return { services, userId: (await findOrCreateUser(services, EMAIL)).id };
}

it('grants the role to an address that had no account', async () => {
  const { services, userId } = await createEditor();
  expect(await hasEditorRole(services.auth, userId)).toBe(true);
});

it.each([
  { name: 'the role is revoked', endRole: (services) => revokeEditorRole(services, EMAIL) },
  { name: 'the account is disabled', endRole: ({ auth }, userId) => auth.updateUser(userId, { disabled: true }) },
  { name: 'the account is deleted', endRole: ({ auth }, userId) => auth.deleteUser(userId) },
])('denies the role once $name', async ({ endRole }) => {
  const { services, userId } = await createEditor();
  await endRole(services, userId);
  expect(await hasEditorRole(services.auth, userId)).toBe(false);
});

it('refuses to revoke the role of an address that has none', async () => {
  const { services } = await createEditor();
  await expect(revokeEditorRole(services, 'adda@example.test')).rejects.toMatchObject({ code: 'not-found' });
});

it('logs a repeated grant once', async () => {
  const { services } = await createEditor();
  await grantEditorRole(services, EMAIL);
  expect((await listAuditEntries(services, null)).entries).toMatchObject([{ action: 'editor.grant', editor: null }]);
});
