import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { renderControlPage } from './controlPage';
import { FAKE_APP_ID, type FakePurchase, fakePurchaseSchema } from './fakePurchase';
import { type FakeStoreControls, fakeStoreControlsSchema } from './fakeStoreControls';
import { createAppStoreReply, createPlayStoreReply } from './storeReplies';

const PLAY_PURCHASES_PATH = `/play/androidpublisher/v3/applications/${FAKE_APP_ID}/purchases`;
const TRANSACTION_NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

/** Serves both stores' server APIs over `purchases`, which `PUT /purchases/:purchaseId` fills, and a control page. */
export function createFakeStoreApp(purchases = new Map<string, FakePurchase>()): Hono {
  const app = new Hono();
  const controls: FakeStoreControls = {};

  app.get('/', (context) => context.html(renderControlPage(controls, purchases)));
  app.post('/', async (context) => {
    const form = await context.req.parseBody();
    const purchase = purchases.get(String(form.purchaseId));
    if (purchase) purchase.state = fakePurchaseSchema.shape.state.parse(form.state);
    else Object.assign(controls, fakeStoreControlsSchema.parse(form));
    return context.redirect(context.req.path, 303);
  });

  app.use(cors());
  app.get('/controls', (context) => context.json(controls));
  app.put('/purchases/:purchaseId', async (context) => {
    purchases.set(context.req.param('purchaseId'), fakePurchaseSchema.parse(await context.req.json()));
    return context.body(null, 204);
  });

  app.get('/apple/production/inApps/v1/subscriptions/:id', (context) => context.json(TRANSACTION_NOT_FOUND, 404));
  app.get('/apple/sandbox/inApps/v1/subscriptions/:id', (context) => {
    const purchaseId = context.req.param('id');
    const purchase = purchases.get(purchaseId);
    const reply = purchase?.store === 'appStore' && createAppStoreReply(purchaseId, purchase);
    return reply ? context.json(reply) : context.json(TRANSACTION_NOT_FOUND, 404);
  });

  app.get(`${PLAY_PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (context) => {
    const purchase = purchases.get(context.req.param('token'));
    return purchase?.store === 'playStore' ? context.json(createPlayStoreReply(purchase)) : context.notFound();
  });
  app.post(`${PLAY_PURCHASES_PATH}/subscriptions/elsesaid_pro/tokens/:call`, (context) => {
    const purchase = purchases.get(context.req.param('call').replace(/:acknowledge$/, ''));
    if (!purchase) return context.notFound();
    purchase.isAcknowledged = true;
    return context.body(null, 204);
  });

  return app;
}
