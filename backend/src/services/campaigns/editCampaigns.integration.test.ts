import { DAY_MS } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { createCampaignInput, MESSAGE, readCampaign, storeActiveCampaign } from '../../../test/campaignFixtures';
import { createTestServices } from '../../../test/createTestServices';
import { storeStory, storeUser } from '../../../test/fixtures';
import { closeExpiredCampaigns } from './closeExpiredCampaigns';
import { closeCampaign, createCampaign, deleteCampaignDraft, publishCampaign, updateCampaign } from './editCampaigns';
import { moveStoryCampaigns } from './moveStoryCampaigns';
import { listCampaigns } from './readCampaigns';
import { recordActivity } from './recordActivity';

describe('editing a campaign', () => {
  it("refuses an edit that started before another editor's", async () => {
    const services = createTestServices();
    const draft = await createCampaign(services, createCampaignInput());
    await updateCampaign(services, draft, createCampaignInput({ title: 'First edit' }));
    const secondEdit = updateCampaign(services, draft, createCampaignInput({ title: 'Second edit' }));
    await expect(secondEdit).rejects.toMatchObject({ code: 'aborted' });
    expect((await readCampaign(services, draft.id)).title).toBe('First edit');
  });

  it('keeps the participants who joined during the edit', async () => {
    const services = createTestServices();
    const campaign = await storeActiveCampaign(services);
    await storeUser(services);
    await recordActivity(services, 'ada', { campaignId: campaign.id, state: 'sent', message: MESSAGE });
    await updateCampaign(services, campaign, createCampaignInput({ title: 'Edited' }));
    expect(await readCampaign(services, campaign.id)).toMatchObject({ title: 'Edited', participantCount: 1 });
  });

  it('refuses to edit a closed campaign', async () => {
    const services = createTestServices();
    const campaign = await closeCampaign(services, await storeActiveCampaign(services));
    const edit = updateCampaign(services, campaign, createCampaignInput());
    await expect(edit).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it('refuses to publish past the deadline, naming the field', async () => {
    const services = createTestServices();
    const draft = await createCampaign(services, createCampaignInput({ deadline: '2027-01-09' }));
    await expect(publishCampaign(services, draft)).rejects.toMatchObject({
      details: { issues: [{ path: 'deadline' }] },
    });
  });

  it('deletes a draft', async () => {
    const services = createTestServices();
    const draft = await createCampaign(services, createCampaignInput());
    await deleteCampaignDraft(services, draft);
    expect(await readCampaign(services, draft.id)).toBeUndefined();
  });

  it('refuses to delete a published campaign', async () => {
    const services = createTestServices();
    const deletion = deleteCampaignDraft(services, await storeActiveCampaign(services));
    await expect(deletion).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});

describe('a campaign on a merged story', () => {
  it('is saved on the story that absorbed it', async () => {
    const services = createTestServices();
    await storeStory(services, { id: 'merged', mergedIntoId: 'story1' });
    await storeStory(services);
    expect((await createCampaign(services, createCampaignInput({ storyId: 'merged' }))).storyId).toBe('story1');
  });

  it('moves with a later merge', async () => {
    const services = createTestServices();
    await storeStory(services);
    const campaign = await storeActiveCampaign(services, { storyId: 'story1' });
    await moveStoryCampaigns(services, 'story1', 'story2');
    expect((await readCampaign(services, campaign.id)).storyId).toBe('story2');
  });
});

describe('closeExpiredCampaigns', () => {
  it('closes only the campaigns whose deadline date has ended, as of that instant', async () => {
    const services = createTestServices();
    const expiredCampaign = await storeActiveCampaign(services, { deadline: '2027-01-11' });
    const openCampaign = await storeActiveCampaign(services, { deadline: '2027-01-12' });
    services.advanceTime(2 * DAY_MS);
    await closeExpiredCampaigns(services);
    expect(await readCampaign(services, expiredCampaign.id)).toMatchObject({
      state: 'closed',
      closesAt: expiredCampaign.closesAt,
    });
    expect((await readCampaign(services, openCampaign.id)).state).toBe('active');
  });
});

describe('listCampaigns', () => {
  it('pages through one state without gaps or repeats', async () => {
    const services = createTestServices();
    await storeActiveCampaign(services);
    const drafts = await Promise.all(Array.from({ length: 27 }, () => createCampaign(services, createCampaignInput())));
    const firstPage = await listCampaigns(services, { state: 'draft', cursor: null });
    const secondPage = await listCampaigns(services, { state: 'draft', cursor: firstPage.nextCursor });
    const listedIds = [...firstPage.campaigns, ...secondPage.campaigns].map(({ id }) => id);
    expect(listedIds.toSorted()).toEqual(drafts.map(({ id }) => id).toSorted());
    expect(secondPage.nextCursor).toBeNull();
  });
});
