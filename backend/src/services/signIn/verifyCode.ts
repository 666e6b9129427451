import type { ServerServices } from '../../serverServices';
import { findOrCreateUser } from '../users/findOrCreateUser';
import { type CodeAttempt, consumeCode } from './consumeCode';
import type { SignInServices } from './signInRecord';

export async function verifyCode(services: SignInServices & Pick<ServerServices, 'auth'>, attempt: CodeAttempt) {
  await consumeCode(services, attempt);
  const user = await findOrCreateUser(services, attempt.email);
  return { customToken: await services.auth.createCustomToken(user.id) };
}
