import { Hono } from 'hono';
import { html } from 'hono/html';
import { type FakePushEvent, fakePushEventSchema } from './fakePushEvents';

const TEST_ALERT = { type: 'deliver', title: 'Test alert', body: 'A tap opens Saved.', url: 'elsesaid://saved' };

function renderEventButton(label: string, fields: Record<string, string>) {
  const inputs = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form method="post" style="display: inline">${inputs}<button>${label}</button></form>`;
}

function renderPage(events: FakePushEvent[]) {
  const alerts = events.filter((event) => event.type === 'deliver').reverse();
  return html`<!doctype html>
    <title>Fake push</title>
    <body style="font: 16px system-ui; max-width: 40rem; margin: 2rem auto">
      <h1>Fake push</h1>
      <h2>System permission</h2>
      ${renderEventButton('Allow', { type: 'setPermission', permission: 'granted' })}
      ${renderEventButton('Deny', { type: 'setPermission', permission: 'denied' })}
      ${renderEventButton('Reset', { type: 'setPermission', permission: 'undetermined' })}
      <h2>Alerts</h2>
      ${renderEventButton('Send a test alert', TEST_ALERT)}
      <ul>
        ${alerts.map(
          ({ title, body, url }) =>
            html`<li><b>${title}</b> ${body} ${renderEventButton('Tap', { type: 'tap', url })}</li>`,
        )}
      </ul>
    </body>`;
}

/** Stands in for FCM, APNs and the phone's notification centre: a control page, and the events that devices poll. */
export function createFakePushApp() {
  const events: FakePushEvent[] = [];
  return new Hono()
    .get('/', (context) => context.html(renderPage(events)))
    .post('/', async (context) => {
      events.push(fakePushEventSchema.parse(await context.req.parseBody()));
      return context.redirect(context.req.path, 303);
    })
    .get('/events', (context) => context.json(events))
    .post('/events', async (context) => {
      events.push(...fakePushEventSchema.array().parse(await context.req.json()));
      return context.body(null, 204);
    });
}
