import { MINUTE_MS, requestCodeInputSchema, retryAfterDetailsSchema, verifyCodeInputSchema } from '@elsesaid/domain';
import { renderDeletionAddressPage, renderDeletionCodePage, renderDeletionResultPage } from '@elsesaid/landing';
import { type Context, Hono } from 'hono';
import { z } from 'zod';
import { RefusalError } from '../../errors';
import type { GetServices } from '../../serverServices';
import { deleteAccount } from '../../services/accounts/deleteAccount';
import { consumeCode } from '../../services/signIn/consumeCode';
import { requestCode } from '../../services/signIn/requestCode';
import { queryUserByEmail } from '../../services/users/findOrCreateUser';
import { getClientAddress } from '../getClientAddress';
import { STATUS_BY_REFUSAL_CODE } from '../httpApp';
import { getSite } from './getSite';

async function readForm(context: Context) {
  const form = new URLSearchParams(await context.req.text());
  return {
    email: form.get('email') ?? '',
    code: form.get('code') ?? '',
    clientAddress: getClientAddress(context.req.header('X-Forwarded-For')),
  };
}

/** Words an expected failure for the form, and rethrows any other. */
function describeFailure(error: unknown) {
  if (error instanceof z.ZodError) return { message: error.issues[0]?.message ?? null, status: 400 as const };
  if (!(error instanceof RefusalError)) throw error;

  const status = STATUS_BY_REFUSAL_CODE[error.code];
  const wait = retryAfterDetailsSchema.safeParse(error.details).data;
  if (wait) return { message: `Too many tries. Try again in ${Math.ceil(wait.retryAfterMs / MINUTE_MS)} min.`, status };
  return {
    message: error.code === 'unavailable' ? 'We couldn’t send the code. Try again shortly.' : 'Code invalid',
    status,
  };
}

export function createDeletionRoutes(getServices: GetServices): Hono {
  return new Hono()
    .get('/', (context) => context.html(renderDeletionAddressPage(getSite(getServices()), { email: '', error: null })))
    .post('/', async (context) => {
      const services = getServices();
      const form = await readForm(context);
      try {
        const { email } = requestCodeInputSchema.parse(form);
        await requestCode(services, { ...form, email });
        return context.html(renderDeletionCodePage(getSite(services), { email, error: null }));
      } catch (error) {
        const { message, status } = describeFailure(error);
        return context.html(
          renderDeletionAddressPage(getSite(services), { email: form.email, error: message }),
          status,
        );
      }
    })
    .post('/confirm', async (context) => {
      const services = getServices();
      const form = await readForm(context);
      try {
        const { email, code } = verifyCodeInputSchema.parse(form);
        await consumeCode(services, { ...form, email, code });
        const [user] = (await queryUserByEmail(services.firestore, email).get()).docs;
        if (user) await deleteAccount(services, user.id);
        return context.html(renderDeletionResultPage(getSite(services), { email, hadAccount: user !== undefined }));
      } catch (error) {
        const { message, status } = describeFailure(error);
        return context.html(renderDeletionCodePage(getSite(services), { email: form.email, error: message }), status);
      }
    });
}
