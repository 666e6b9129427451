import { html } from 'hono/html';
import { renderDefinitions, renderPage, type Site } from '../layout';

export function renderHomePage(site: Site) {
  return renderPage(
    site,
    'Read what else was said',
    html`
      <h1>Read what else was <em>said</em></h1>
      <p class="lead">
        One event, many reports. Elsesaid is the phone app that shows how outlets tell the same story, what each leaves
        out, and how to ask them about it.
      </p>
      ${renderDefinitions([
        ['Headlines side by side', 'See each outlet’s headline and key quote, and the words that frame it.'],
        ['Missing context', 'Find the facts that some reports carry and others leave out.'],
        ['Evidence in one tap', 'Every sentence of a summary opens the passages it came from.'],
        ['A way to act', 'Join a campaign, send your own message, and read the outlet’s answer.'],
      ])}
      <a class="button" href="elsesaid://feed">Open Elsesaid</a>
      <p>The feed, saves, topics and campaigns are free. Summaries and comparisons are part of Elsesaid Pro.</p>
    `,
  );
}
