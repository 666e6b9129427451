import type { Analysis, MissingFact, OutletFrame } from './analysis';
import { type CampaignFormValues, MAX_EVIDENCE_TEXT_LENGTH } from './campaignInput';

const MAX_REPORTING_SOURCE_COUNT = 3;

interface CampaignDraftRequest {
  factId: string;
  outletId: string;
  deadline: string;
  timeZone: string;
}

// Square brackets in a template mark placeholders, so quoted text must hold none.
const replaceBrackets = (text: string) => text.replaceAll('[', '(').replaceAll(']', ')');

function listReportingSources(fact: MissingFact, frames: OutletFrame[]) {
  const sources = fact.coverage.flatMap((coverage) => {
    const frame = frames.find(({ outletId }) => outletId === coverage.outletId);
    if (coverage.status !== 'reported' || !coverage.passage || !frame) return [];
    const quotation = `${frame.outlet} reports: “${coverage.passage.text}”`;
    const text = quotation.length <= MAX_EVIDENCE_TEXT_LENGTH ? quotation : `${frame.outlet} reports this fact.`;
    return [{ text, url: coverage.passage.articleUrl, sourceName: frame.outlet }];
  });
  return sources.slice(0, MAX_REPORTING_SOURCE_COUNT);
}

/**
 * Returns form values that ask an outlet to add a missing fact; the editor supplies the recipient. Returns null unless
 * the analysis read that outlet's whole article and did not find the fact.
 */
export function buildCampaignDraft(
  analysis: Pick<Analysis, 'storyId' | 'frames' | 'missingFacts'>,
  { factId, outletId, deadline, timeZone }: CampaignDraftRequest,
): CampaignFormValues | null {
  const fact = analysis.missingFacts.find(({ id }) => id === factId);
  const frame = analysis.frames.find((candidate) => candidate.outletId === outletId);
  if (!fact?.omittedBy.includes(outletId) || !frame) return null;

  const sources = listReportingSources(fact, analysis.frames);
  const paragraphs = [
    'Dear editor,',
    `I read your report “${frame.headline}” (${frame.articleUrl}) and could not find this in it:`,
    fact.fact,
    ['It is reported by:', ...sources.map(({ sourceName, url }) => `${sourceName}: ${url}`)].join('\n'),
    'Would you add it to the report, or explain why you left it out?',
  ];
  return {
    title: `Ask ${frame.outlet} to add a missing fact`,
    target: frame.outlet,
    evidence: [
      {
        text: `We read the whole report and did not find: ${fact.fact}`,
        url: frame.articleUrl,
        sourceName: frame.outlet,
      },
      ...sources,
    ],
    instructions: ['Read the message and make it your own.', 'Send it from your own mail app.'],
    method: 'email',
    recipient: '',
    formUrl: '',
    subjectTemplate: replaceBrackets(`Your report “${frame.headline}”`),
    bodyTemplate: `${replaceBrackets(paragraphs.join('\n\n'))}\n\n[Your name]`,
    deadline,
    timeZone,
    storyId: analysis.storyId,
    outletId,
    factId,
  };
}
