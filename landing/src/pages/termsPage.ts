import { html } from 'hono/html';
import { renderMailLink, renderPage, type Site } from '../layout';

export function renderTermsPage(site: Site) {
  return renderPage(
    site,
    'Terms of use',
    html`
      <h1>Terms of <em>use</em></h1>
      <p class="lead">These terms are between you and ${site.operator.name}, ${site.operator.address}.</p>
      <h2>Your account</h2>
      <p>
        Sign in with an e-mail address that is yours, and keep your codes to yourself. Use the app personally: don’t
        copy its content in bulk or interfere with the service. We may close an account that does. You can
        <a href="${site.url}/delete-account">delete your account</a> at any time.
      </p>
      <h2>Elsesaid Pro</h2>
      <p>
        The feed, saves, topics and campaigns are free. Summaries, full stories and comparisons need a monthly or yearly
        subscription, bought through the App Store or Google Play at the price shown before you confirm.
      </p>
      <p>
        A subscription renews automatically until you cancel it in the store. A free trial becomes a paid subscription
        unless you cancel before it ends. After cancelling, you keep Pro until the end of the period you paid for. The
        store handles refunds. Deleting your account or the app doesn’t cancel a subscription.
      </p>
      <h2>Reports and analysis</h2>
      <p>
        Headlines, quotes and articles belong to their outlets. Our analysis is AI-assisted and can be wrong or
        incomplete; check it against the linked sources before you rely on it.
        <a href="${site.url}/method">How it works</a> explains what each label means.
      </p>
      <h2>Campaigns</h2>
      <p>
        You send a campaign message yourself, in your own name, and you are responsible for what it says. Keep it
        truthful and civil. Don’t use Elsesaid to threaten or harass anyone.
      </p>
      <h2>The service</h2>
      <p>
        We can’t promise that the app is always available or covers every story. If these terms change, this page will
        show the new ones. Nothing here limits your rights as a consumer. Questions go to ${renderMailLink(site)}.
      </p>
    `,
  );
}
