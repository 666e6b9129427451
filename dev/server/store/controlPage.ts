import { html } from 'hono/html';
import { type FakePurchase, fakePurchaseSchema } from './fakePurchase';
import { type FakeStoreControls, fakeStoreControlsSchema } from './fakeStoreControls';

function renderChoices(name: string, values: string[], currentValue: string | undefined) {
  return values.map(
    (value) => html`<button name="${name}" value="${value}" ${value === currentValue && 'disabled'}>${value}</button> `,
  );
}

export function renderControlPage(controls: FakeStoreControls, purchases: Map<string, FakePurchase>) {
  const controlRows = fakeStoreControlsSchema.keyof().options.map((name) => {
    const values = fakeStoreControlsSchema.shape[name].unwrap().options;
    return html`<p><b>${name}</b> ${renderChoices(name, values, controls[name] ?? values[0])}</p>`;
  });
  const purchaseRows = [...purchases].map(
    ([purchaseId, { planId, state }]) =>
      html`<form method="post">
        <input type="hidden" name="purchaseId" value="${purchaseId}" />
        <p>
          <b>${planId}</b> ${purchaseId}<br />${renderChoices('state', fakePurchaseSchema.shape.state.options, state)}
        </p>
      </form>`,
  );
  return html`<!doctype html>
    <title>Fake store</title>
    <body style="font: 16px system-ui; max-width: 40rem; margin: 2rem auto">
      <h1>Fake store</h1>
      <h2>Next answers</h2>
      <form method="post">${controlRows}</form>
      <h2>Purchases</h2>
      <p>The app notices a changed state at its next launch.</p>
      ${purchaseRows}
    </body>`;
}
