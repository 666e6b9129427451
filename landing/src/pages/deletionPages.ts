import { html } from 'hono/html';
import { renderPage, type Site } from '../layout';

const TITLE = 'Delete your account';

interface FormState {
  email: string;
  error: string | null;
}

const renderError = (error: string | null) => html`<p id="error" class="error" role="alert">${error}</p>`;

const CANCELLATION_NOTE = html`<p>
  Deleting your account doesn’t cancel a subscription. Cancel it in the
  <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
</p>`;

export function renderDeletionAddressPage(site: Site, { email, error }: FormState) {
  return renderPage(
    site,
    TITLE,
    html`
      <h1>Delete your <em>account</em></h1>
      <p class="lead">
        This removes your Elsesaid account with its saves, follows and campaign activity, straight away and for good.
      </p>
      ${CANCELLATION_NOTE}
      <form method="post" action="${site.url}/delete-account" novalidate>
        <label for="email">E-mail address</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          value="${email}"
          aria-invalid="${String(error !== null)}"
          aria-describedby="error"
        />
        ${renderError(error)}
        <button class="button">Send me a code</button>
      </form>
    `,
  );
}

export function renderDeletionCodePage(site: Site, { email, error }: FormState) {
  return renderPage(
    site,
    TITLE,
    html`
      <h1>Check your <em>inbox</em></h1>
      <p class="lead">Enter the six-digit code we sent to ${email}. Deleting can’t be undone.</p>
      <form method="post" action="${site.url}/delete-account/confirm" novalidate>
        <input type="hidden" name="email" value="${email}" />
        <label for="code">Six-digit code</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          aria-invalid="${String(error !== null)}"
          aria-describedby="error"
        />
        ${renderError(error)}
        <button class="button danger">Delete my account</button>
      </form>
      <p><a href="${site.url}/delete-account">Get a new code or use another address</a></p>
    `,
  );
}

/** Only the address's owner reaches this page, so it may say whether an account existed. */
export function renderDeletionResultPage(site: Site, { email, hadAccount }: { email: string; hadAccount: boolean }) {
  const content = hadAccount
    ? html`<h1>Your account is <em>deleted</em></h1>
        <p class="lead">We’ve removed ${email} with its saves, follows and campaign activity.</p>`
    : html`<h1>Nothing to <em>delete</em></h1>
        <p class="lead">No Elsesaid account uses ${email}.</p>`;
  return renderPage(site, TITLE, html`${content}${CANCELLATION_NOTE}`);
}
