import { DAY_MS } from '@elsesaid/domain';
import { createUniqueId, writeDocuments } from './testStack';

/** Stores an open e-mail campaign that no other test uses. */
export async function storeCampaign(overrides = {}) {
  const id = createUniqueId('campaign');
  const closesAt = overrides.closesAt ?? Date.now() + 90 * DAY_MS;
  const campaign = {
    id,
    title: `Add the missing figure to report ${id}`,
    target: 'Northwire',
    evidence: [
      { text: 'The report gives no figure.', url: 'https://northwire.example/report', sourceName: 'The report' },
    ],
    instructions: ['Send it from your own mail app.'],
    method: 'email',
    recipient: 'corrections@northwire.example',
    formUrl: null,
    subjectTemplate: 'Your report',
    bodyTemplate: 'Please add the missing figure to your report.',
    deadline: new Date(closesAt).toISOString().slice(0, 10),
    timeZone: 'UTC',
    closesAt,
    state: 'active',
    participantCount: 41,
    responseCount: 0,
    outcome: null,
    storyId: null,
    outletId: null,
    factId: null,
    revision: 1,
    createdAt: Date.now(),
    ...overrides,
  };
  await writeDocuments({ [`campaigns/${id}`]: campaign });
  return campaign;
}
