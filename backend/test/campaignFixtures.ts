import { createCampaign, publishCampaign } from '../src/services/campaigns/editCampaigns';

export const MESSAGE = { subject: 'Your report on the Aldern leak', body: 'Please add the two failed inspections.' };

export function createCampaignInput(overrides = {}) {
  return {
    title: 'Add the failed inspections to the Aldern leak report',
    target: 'Harbour Post',
    evidence: [{ text: 'The report cites only the port.', url: 'https://post.example/leak', sourceName: 'The report' }],
    instructions: ['Send it from your own mail app.'],
    method: 'email',
    recipient: 'corrections@post.example',
    formUrl: null,
    subjectTemplate: MESSAGE.subject,
    bodyTemplate: MESSAGE.body,
    deadline: '2027-01-12',
    timeZone: 'Europe/London',
    storyId: null,
    outletId: null,
    factId: null,
    ...overrides,
  };
}

export function createResponseInput(campaignId, overrides = {}) {
  return {
    campaignId,
    from: 'Harbour Post',
    publishedAt: '2027-01-10',
    summary: 'The report now mentions both inspections.',
    outcome: 'corrected',
    documentUrl: 'https://post.example/corrections',
    ...overrides,
  };
}

export async function storeActiveCampaign(services, overrides = {}) {
  return publishCampaign(services, await createCampaign(services, createCampaignInput(overrides)));
}

export async function readCampaign({ firestore }, campaignId) {
  return (await firestore.doc(`campaigns/${campaignId}`).get()).data();
}
