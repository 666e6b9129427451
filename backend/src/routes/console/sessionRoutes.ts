import { requestCodeInputSchema, SECOND_MS, verifyCodeInputSchema } from '@elsesaid/domain';
import { type Context, Hono } from 'hono';
import { deleteCookie, setCookie } from 'hono/cookie';
import type { GetServices } from '../../serverServices';
import { SESSION_TTL_MS, signInEditor } from '../../services/editors/editorSessions';
import { requestCode } from '../../services/signIn/requestCode';
import { getClientAddress } from '../getClientAddress';
import { parseBody } from './editorRequest';
import { getConsoleUrl } from './getConsoleUrl';

export const SESSION_COOKIE_NAME = 'editor_session';

const getCallerAddress = (context: Context) => getClientAddress(context.req.header('X-Forwarded-For'));

/** The routes that need no session. The credential stays in a cookie that no script can read. */
export function createSessionRoutes(getServices: GetServices) {
  function getCookieOptions() {
    const { pathname, protocol } = getConsoleUrl(getServices());
    return { path: pathname, secure: protocol === 'https:', httpOnly: true, sameSite: 'Strict' } as const;
  }

  return new Hono()
    .post('/requestCode', async (context) => {
      const input = await parseBody(context, requestCodeInputSchema);
      await requestCode(getServices(), { ...input, clientAddress: getCallerAddress(context) });
      return context.json(null);
    })
    .post('/verifyCode', async (context) => {
      const input = await parseBody(context, verifyCodeInputSchema);
      const attempt = { ...input, clientAddress: getCallerAddress(context) };
      const { editor, sessionCookie } = await signInEditor(getServices(), attempt);
      const maxAge = SESSION_TTL_MS / SECOND_MS;
      setCookie(context, SESSION_COOKIE_NAME, sessionCookie, { ...getCookieOptions(), maxAge });
      return context.json(editor);
    })
    .post('/signOut', (context) => {
      deleteCookie(context, SESSION_COOKIE_NAME, getCookieOptions());
      return context.json(null);
    });
}
