import type { SourceArticle } from '../src/pipeline/analysis/analyzer';

/** Returns a fully read article whose id is also its outlet's id. */
export function createSourceArticle(
  id: string,
  paragraphs: string[],
  overrides: Partial<SourceArticle> = {},
): SourceArticle {
  return {
    id,
    outletId: id,
    outlet: `The ${id}`,
    title: 'Ferry runs aground off Skerry Point',
    url: `https://${id}.example/news/ferry`,
    publishedAt: 1000,
    description: null,
    body: paragraphs.join('\n\n'),
    readDepth: 'full',
    readAt: 5000,
    ...overrides,
  };
}

export const FERRY_LEAD = 'A passenger ferry ran aground off Skerry Point in thick fog on Monday, the coastguard said.';
export const FERRY_RESCUE = 'Lifeboats took 212 passengers from the ferry to the harbour at Inverlow.';
export const FERRY_TOW = 'Two tugs will try to tow the ferry off the rocks at high tide.';
export const FERRY_RADAR = 'Inspectors fined the operator $40,000 in March over a broken radar.';

/** Three reports of one event, of which `courier` lacks `FERRY_RADAR`. */
export function createFerryArticles(): SourceArticle[] {
  return [
    createSourceArticle('herald', [
      `INVERLOW (Wire) - ${FERRY_LEAD}`,
      FERRY_RESCUE,
      '“We heard a scrape and the lights went out,” said Nora Quill, a passenger.',
      FERRY_RADAR,
      FERRY_TOW,
    ]),
    createSourceArticle('gazette', [
      'A passenger ferry has run aground in thick fog off Skerry Point.',
      'Sign up for our newsletter to follow the ferry story.',
      'The operator was fined $40,000 by inspectors in March because its radar was broken.',
      'Captain Ivo Marsh has commanded the ferry for nine years. He has not been interviewed.',
      '“Everyone on board behaved calmly,” Marsh said.',
    ]),
    createSourceArticle('courier', [
      'Thick fog drove a passenger ferry aground off Skerry Point on Monday.',
      'Lifeboats brought the 212 passengers of the ferry to Inverlow harbour.',
      'The island council opened a school hall and served soup to stranded families.',
      'But they were told that no other boat would sail before Friday.',
    ]),
  ];
}
