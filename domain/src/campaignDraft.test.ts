import { describe, expect, it } from 'vitest';
import { buildCampaignDraft } from './campaignDraft';
import { campaignInputSchema } from './campaignInput';
import { findUnfilledPlaceholders } from './campaignMessage';

const createFrame = (outletId, outlet) => ({
  outletId,
  outlet,
  headline: 'Minor leak [video]',
  articleUrl: `https://${outletId}.example/leak`,
});
const ANALYSIS = {
  storyId: 'story1',
  frames: [
    createFrame('post', 'Harbour Post'),
    createFrame('ledger', 'Civic Ledger'),
    createFrame('wire', 'Northwire'),
  ],
  missingFacts: [
    {
      id: 'fact1',
      fact: 'The plant failed two inspections.',
      omittedBy: ['post'],
      coverage: [
        { status: 'omitted', outletId: 'post' },
        { status: 'unverified', outletId: 'wire' },
        {
          status: 'reported',
          outletId: 'ledger',
          passage: { articleUrl: 'https://ledger.example/leak', text: 'It failed two inspections.' },
        },
      ],
    },
  ],
};
const REQUEST = { factId: 'fact1', outletId: 'post', deadline: '2027-01-24', timeZone: 'Europe/London' };

describe('buildCampaignDraft', () => {
  it("cites the outlet's report and the reports that carry the fact", () => {
    const { evidence } = buildCampaignDraft(ANALYSIS, REQUEST);
    expect(evidence.map(({ url }) => url)).toEqual(['https://post.example/leak', 'https://ledger.example/leak']);
  });

  it('lacks only the recipient', () => {
    const { error } = campaignInputSchema.safeParse(buildCampaignDraft(ANALYSIS, REQUEST));
    expect(error.issues.map(({ path }) => path)).toEqual([['recipient']]);
  });

  it('makes no placeholder of brackets in a headline', () => {
    const { subjectTemplate, bodyTemplate } = buildCampaignDraft(ANALYSIS, REQUEST);
    const template = subjectTemplate + bodyTemplate;
    expect(findUnfilledPlaceholders(template, template)).toEqual(['[Your name]']);
  });

  it.each(['ledger', 'wire'])('returns null for %s, which is not known to omit the fact', (outletId) => {
    expect(buildCampaignDraft(ANALYSIS, { ...REQUEST, outletId })).toBeNull();
  });
});
