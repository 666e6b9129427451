import { type Campaign, CATEGORY_LABELS, type Story, type StoryOutlet } from '@elsesaid/domain';
import { html } from 'hono/html';
import { renderPage, type Site } from '../layout';

/** Shows only the story's free header. */
export function renderStoryPage(site: Site, story: Story, outlets: StoryOutlet[]) {
  return renderPage(
    site,
    story.headline,
    html`
      <p class="overline">${CATEGORY_LABELS[story.category]}</p>
      <h1>${story.headline}</h1>
      <p><span class="badge">${story.sourceCount} ${story.sourceCount === 1 ? 'source' : 'sources'}</span></p>
      <a class="button" href="elsesaid://story/${story.id}">Open in Elsesaid</a>
      <h2>Read it at</h2>
      <ul class="card">
        ${outlets.map(({ name, articleUrl }) => html`<li><a href="${articleUrl}" rel="nofollow">${name}</a></li>`)}
      </ul>
    `,
  );
}

export function renderCampaignPage(site: Site, campaign: Campaign, isOpen: boolean) {
  return renderPage(
    site,
    campaign.title,
    html`
      <p class="overline">To ${campaign.target}</p>
      <h1>${campaign.title}</h1>
      <p>
        <span class="badge"
          >${campaign.participantCount.toLocaleString('en')} ${isOpen ? 'taking part' : 'took part'}</span
        >${isOpen ? '' : 'Campaign closed'}
      </p>
      <a class="button" href="elsesaid://campaign/${campaign.id}">Open in Elsesaid</a>
      <h2>Evidence</h2>
      <ul class="card">
        ${campaign.evidence.map(({ text, url, sourceName }) => html`<li>${text}<br /><a href="${url}" rel="nofollow">${sourceName}</a></li>`)}
      </ul>
    `,
  );
}
