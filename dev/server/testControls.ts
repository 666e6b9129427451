import { Hono } from 'hono';
import type { ServerServices } from '../../backend/src/serverServices';
import { createTestLogin } from './testLogins';

/** Lets tests that cannot load the Admin SDK create accounts, and read and arrange documents. */
export function createTestControls(services: ServerServices, devServerUrl: string): Hono {
  const { firestore, auth } = services;
  return new Hono()
    .post('/logins', async (context) => {
      const userId = await createTestLogin(services, devServerUrl, await context.req.json());
      return context.json({ userId, customToken: await auth.createCustomToken(userId) });
    })
    .post('/read-document', async (context) => {
      const { path } = await context.req.json();
      return context.json((await firestore.doc(path).get()).data() ?? null);
    })
    .post('/list-documents', async (context) => {
      const { path } = await context.req.json();
      return context.json((await firestore.collection(path).get()).docs.map((document) => document.data()));
    })
    .post('/write-documents', async (context) => {
      const batch = firestore.batch();
      for (const [path, data] of Object.entries<object | null>(await context.req.json())) {
        if (data === null) batch.delete(firestore.doc(path));
        else batch.set(firestore.doc(path), data, { merge: true });
      }
      await batch.commit();
      return context.json(null);
    });
}
