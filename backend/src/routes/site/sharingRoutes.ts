import { idSchema, isCampaignOpen } from '@elsesaid/domain';
import { renderCampaignPage, renderNoticePage, renderStoryPage } from '@elsesaid/landing';
import { Hono } from 'hono';
import type { GetServices } from '../../serverServices';
import { getCampaigns } from '../../services/campaigns/campaignCollections';
import { getStoryOutlets } from '../../services/collections';
import { resolveStory } from '../../services/stories/resolveStory';
import { getSite } from './getSite';

export function createSharingRoutes(getServices: GetServices): Hono {
  return new Hono()
    .get('/story/:storyId', async (context) => {
      const services = getServices();
      const storyId = idSchema.safeParse(context.req.param('storyId')).data;
      const story = storyId && (await resolveStory(services, storyId));
      if (!story) return context.notFound();
      if (story.status === 'hidden') {
        return context.html(
          renderNoticePage(getSite(services), 'This story was withdrawn', 'Our editors took it down.'),
          410,
        );
      }
      const storyOutlets = (await getStoryOutlets(services.firestore).doc(story.id).get()).data();
      return context.html(renderStoryPage(getSite(services), story, storyOutlets?.outlets ?? []));
    })
    .get('/campaign/:campaignId', async (context) => {
      const services = getServices();
      const campaignId = idSchema.safeParse(context.req.param('campaignId')).data;
      const campaign = campaignId && (await getCampaigns(services.firestore).doc(campaignId).get()).data();
      if (!campaign || campaign.state === 'draft') return context.notFound();
      return context.html(
        renderCampaignPage(getSite(services), campaign, isCampaignOpen(campaign, services.getCurrentTime())),
      );
    });
}
