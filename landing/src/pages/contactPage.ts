import { html } from 'hono/html';
import { renderMailLink, renderPage, type Site } from '../layout';

export function renderContactPage(site: Site) {
  return renderPage(
    site,
    'Contact and corrections',
    html`
      <h1>Contact and <em>corrections</em></h1>
      <p class="lead">We ask outlets to answer for their reporting, so we answer for ours.</p>
      <div class="card">
        <p><strong>E-mail</strong><br />${renderMailLink(site)}</p>
        <p><strong>Post</strong><br />${site.operator.name}, ${site.operator.address}</p>
      </div>
      <h2>Found a mistake?</h2>
      <p>
        In the app, open the story’s comparison and tap “Report a problem”, or e-mail us the story’s link. An editor can
        withdraw a fact or quote, change a label, regroup articles or withdraw the story. A changed story shows
        “Corrected” with the time.
      </p>
      <h2>Are you an outlet?</h2>
      <p>
        If we say that you left out something that you reported, send us the passage. To answer a campaign, send us your
        response and a public link to it, and we’ll show it to everyone who took part.
      </p>
      <h2>Billing</h2>
      <p>
        The App Store or Google Play takes your payment, so cancellations and refunds go through them. If you paid and
        Pro is still locked, tap “Restore” on the plans screen.
      </p>
    `,
  );
}
