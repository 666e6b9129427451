import type { User } from '@elsesaid/domain';
import type { Auth } from 'firebase-admin/auth';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { runAuditedChange } from '../auditLog/auditLog';
import { findOrCreateUser, queryUserByEmail } from '../users/findOrCreateUser';

type RoleServices = Pick<ServerServices, 'firestore' | 'auth' | 'getCurrentTime'>;

/** Reads the claim from the account and not from a token, so that a revocation takes effect at once. */
export async function hasEditorRole(auth: Auth, userId: string): Promise<boolean> {
  const [account] = (await auth.getUsers([{ uid: userId }])).users;
  return account?.customClaims?.editor === true && !account.disabled;
}

async function setEditorClaim(services: RoleServices, user: User, isEditor: boolean): Promise<void> {
  const { customClaims } = await services.auth.getUser(user.id);
  if ((customClaims?.editor === true) === isEditor) return;
  const action = isEditor ? 'editor.grant' : 'editor.revoke';
  await runAuditedChange(
    services,
    { editor: null, action, subject: { id: user.id, label: user.email }, details: [] },
    () => services.auth.setCustomUserClaims(user.id, { ...customClaims, editor: isEditor }),
  );
}

/** Creates the account of the normalised `email` where absent. */
export async function grantEditorRole(services: RoleServices, email: string): Promise<void> {
  await setEditorClaim(services, await findOrCreateUser(services, email), true);
}

/** Refuses an address that is not an editor's, so that a typing error cannot pass for a revocation. */
export async function revokeEditorRole(services: RoleServices, email: string): Promise<void> {
  const user = (await queryUserByEmail(services.firestore, email).get()).docs[0]?.data();
  const account = user && (await services.auth.getUser(user.id));
  if (!user || account?.customClaims?.editor !== true) {
    throw new RefusalError('not-found', 'No editor has this e-mail address');
  }
  await setEditorClaim(services, user, false);
}
