import { html } from 'hono/html';
import { renderDefinitions, renderMailLink, renderPage, type Site } from '../layout';

export function renderPrivacyPage(site: Site) {
  return renderPage(
    site,
    'Privacy policy',
    html`
      <h1>Privacy <em>policy</em></h1>
      <p class="lead">No advertising, no analytics, and no sale of your data.</p>
      <p>${site.operator.name}, ${site.operator.address}, runs Elsesaid and is responsible for your data.</p>
      <h2>What we keep with your account</h2>
      <p>We need these to provide the app, and keep them until you delete your account.</p>
      ${renderDefinitions([
        [
          'Your account',
          'Your e-mail address, when you joined and last signed in, and when we last asked you for a review.',
        ],
        ['Saves and follows', 'The stories you save and the topics you follow, with their dates.'],
        [
          'Campaign activity',
          'The subject and text of your message, and whether you sent it. Other readers and our editors see only a count.',
        ],
        [
          'Subscription',
          'The store’s reference for your purchase, when it ends or renews, and a random number that we give the store to tie the purchase to your account. We never see your payment details.',
        ],
        [
          'Alerts',
          'If you turn them on: your phone’s push token and platform, and which alerts we sent you lately, so that none repeats.',
        ],
      ])}
      <h2>What we keep apart from it</h2>
      ${renderDefinitions([
        [
          'Protection against misuse',
          'Your sign-in code in scrambled form, and counts of your requests and wrong codes, under a scrambled form of your e-mail address, network address or account number. They are deleted within about two days.',
        ],
        ['Problem reports', 'What you report and your note, without your name or address.'],
        [
          'Editors’ changes',
          'For our own editors only: each change they make, with their e-mail address. We keep this log indefinitely.',
        ],
        [
          'Server logs',
          'Our host logs each request with its time, network address and URL, which can name a story or hold search words. An error can also name your account number.',
        ],
      ])}
      <h2>What stays on your phone</h2>
      <p>
        Your read marks, drafts in progress and offline copies of stories. Signing out removes them. These web pages set
        no cookies.
      </p>
      <h2>Who else is involved</h2>
      <p>
        Google Firebase hosts our server and data, and our mail provider delivers your sign-in code. Apple or Google
        handle payments and deliver alerts. Story pictures load from the outlets’ own servers, which see your network
        address, as they do when you open an article. A campaign message goes from your own mail app or the official
        form to its recipient; we never send it.
      </p>
      <h2>Your choices</h2>
      <p>
        Delete your account in the app, under Account, or <a href="${site.url}/delete-account">on this site</a>. We
        remove your data straight away, and always within 30 days. To get a copy of it, correct it or object to its use,
        write to ${renderMailLink(site)}. You can also complain to your data protection authority.
      </p>
    `,
  );
}
