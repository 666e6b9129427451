import { MIN_ANALYSIS_SOURCE_COUNT, REANALYSIS_SOURCE_COUNT } from '@elsesaid/domain';
import { html } from 'hono/html';
import { renderDefinitions, renderMailLink, renderPage, type Site } from '../layout';

export function renderMethodPage(site: Site) {
  return renderPage(
    site,
    'How it works',
    html`
      <h1>How it <em>works</em></h1>
      <p class="lead">
        You can check every statement against a source in one tap, and we accuse no outlet on text that we didn’t read.
      </p>
      <h2>From articles to stories</h2>
      <p>
        We read outlets’ own feeds every ten minutes, and group articles about one event that appear within 48 hours.
        The source count is the number of different outlets. When several run the same wire report, we also show how
        many reports are independent.
      </p>
      <p>The feed puts widely and recently covered stories first. It is the same for everyone.</p>
      <h2>The analysis</h2>
      <p>
        Software analyses a story once ${MIN_ANALYSIS_SOURCE_COUNT} outlets cover it, and again after every
        ${REANALYSIS_SOURCE_COUNT} more. Before you see the result, we look up each quote and passage in the article it
        cites, and drop whatever isn’t there. It is AI-assisted and can still be wrong, so check it against the sources.
      </p>
      <h2>Framing</h2>
      <p>
        A label describes the wording of one headline, never the outlet or its politics. We highlight the words that
        earn it. Our software misses a good deal of subtle wording, so “Neutral” means that it found none.
      </p>
      ${renderDefinitions([
        ['Neutral', 'Tells the news plainly, even bad news, or says whose opinion it reports.'],
        ['Sympathetic', 'Praises, defends or invites compassion.'],
        ['Critical', 'Blames or finds fault.'],
        ['Alarmist', 'Heightens fear beyond the facts.'],
        ['Dismissive', 'Belittles or plays down.'],
      ])}
      <h2>Missing context</h2>
      <p>
        For each fact, every outlet gets one of four marks. Leaving a fact out isn’t always a fault: every report has to
        choose. In our tests about one “Left out” in seventeen was wrong, so tell us when you find one.
      </p>
      ${renderDefinitions([
        ['Reported', 'We found the fact in the outlet’s article, and show you the passage.'],
        ['Left out', 'We read all of the outlet’s articles on the story in full, and didn’t find it.'],
        ['Published earlier', 'The outlet published before anyone had reported the fact.'],
        ['Not checked', 'We could read only part of the article, it is an opinion piece, or we aren’t sure.'],
      ])}
      <h2>For publishers</h2>
      <p>
        Our reader identifies itself as ElsesaidBot. It obeys robots.txt, never works around a paywall, and deletes
        article text after seven days. Readers see only short passages, each linked to your page. To be read less, or
        not at all, write to ${renderMailLink(site)}.
      </p>
    `,
  );
}
