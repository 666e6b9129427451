import type { CampaignInput, ResponseInput } from '@elsesaid/domain';

/** An article of dev/sampleNews. */
export interface SampleArticleKey {
  outletId: string;
  slug: string;
}

/** Each `…Day` is a number of days from today, negative in the past. */
export interface SampleCampaign {
  id: string;
  fields: Pick<CampaignInput, 'title' | 'target' | 'subjectTemplate' | 'bodyTemplate' | 'outletId'>;
  destination: { recipient: string } | { formUrl: string };
  /** The campaign is tied to the story of the first item, if that is a stored article. */
  evidence: { text: string; sourceName: string; source: SampleArticleKey | string }[];
  /** Matches the missing fact that the campaign asks for. */
  factPattern?: RegExp;
  /** Absent for a draft. */
  publishDay?: number;
  deadlineDay: number;
  closeDay?: number;
  participantCount?: number;
  responses?: (Omit<ResponseInput, 'campaignId' | 'publishedAt'> & { publishDay: number })[];
}

export const SAMPLE_CAMPAIGNS: SampleCampaign[] = [
  {
    id: 'aldern-inspections',
    fields: {
      title: 'Add the failed inspections to the Aldern leak report',
      target: 'Harbour Post',
      outletId: 'harbour-post',
      subjectTemplate: 'Your report on the Aldern leak',
      bodyTemplate:
        'Dear editor,\n\nYour report quotes the port saying there was never a risk. It does not mention that the plant failed two valve inspections last year.\n\nI’d like you to add this, so that readers can judge that claim.\n\nYours sincerely,\n[Your name]',
    },
    destination: { recipient: 'corrections@harbourpost.example' },
    evidence: [
      {
        text: 'The report says there was never a risk, and cites only the port.',
        sourceName: 'Harbour Post',
        source: { outletId: 'harbour-post', slug: 'leak-pauses-port-work' },
      },
      {
        text: 'Public records list two failed valve inspections last year.',
        sourceName: 'Civic Ledger',
        source: { outletId: 'civic-ledger', slug: 'operator-warned-before-aldern-leak' },
      },
    ],
    factPattern: /inspections/,
    publishDay: 0,
    deadlineDay: 2,
    participantCount: 24,
  },
  {
    id: 'school-meals-headline',
    fields: {
      title: 'Correct the headline on the school meals study',
      target: 'Daily Beacon',
      outletId: 'daily-beacon',
      subjectTemplate: 'Your headline on the school meals study',
      bodyTemplate:
        'Dear editor,\n\nYour headline calls school meals a salt time bomb. The same study found that packed lunches were saltier, and that obesity was lower where meals are free.\n\nPlease correct the headline and add these findings.',
    },
    destination: { recipient: 'readers@dailybeacon.example' },
    evidence: [
      {
        text: 'The report gives only the finding on salt, and quotes a parent who is switching to sandwiches.',
        sourceName: 'Daily Beacon',
        source: { outletId: 'daily-beacon', slug: 'school-meals-salt-timebomb' },
      },
      {
        text: 'The study found that packed lunches were saltier than school meals.',
        sourceName: 'Field Notes',
        source: { outletId: 'field-notes', slug: 'what-the-school-meals-study-shows' },
      },
    ],
    factPattern: /packed lunches/i,
    publishDay: 0,
    deadlineDay: 14,
    participantCount: 11,
  },
  {
    id: 'energy-debate-sponsor',
    fields: {
      title: 'Name the sponsor of the energy debate',
      target: 'Signal 24',
      outletId: 'signal-24',
      subjectTemplate: 'Who paid for the energy debate',
      bodyTemplate:
        'Dear editor,\n\nFilings show that the Gas Producers’ Council sponsored your energy debate. Neither the broadcast nor your report says so.\n\nPlease name the sponsor in both.',
    },
    destination: { recipient: 'standards@signal24.example' },
    evidence: [
      {
        text: 'The host’s own report of the debate names no sponsor.',
        sourceName: 'Signal 24',
        source: { outletId: 'signal-24', slug: 'leaders-energy-debate' },
      },
      {
        text: 'Filings show that the Gas Producers’ Council paid $250,000 towards it.',
        sourceName: 'Civic Ledger',
        source: { outletId: 'civic-ledger', slug: 'energy-debate-sponsor' },
      },
    ],
    factPattern: /sponsored/,
    publishDay: 0,
    deadlineDay: 23,
    participantCount: 6,
    responses: [
      {
        publishDay: 0,
        from: 'Signal 24 standards desk',
        summary:
          'The channel has received readers’ messages and will review how it credits sponsors before the next debate.',
        outcome: 'acknowledged',
        documentUrl: 'https://signal24.example/standards/energy-debate',
      },
    ],
  },
  {
    id: 'sponsorship-rules',
    fields: {
      title: 'Close the gap in the rules on debate sponsors',
      target: 'Broadcasting Standards Office',
      outletId: null,
      subjectTemplate: 'Sponsors of election debates',
      bodyTemplate:
        'The rules require sponsors of current affairs programmes to be named, but may not cover events that a separate company organises.\n\nPlease extend them to every election debate. This matters to me because [your reason].',
    },
    destination: { formUrl: 'https://broadcasting-standards.example/consultation' },
    evidence: [
      {
        text: 'The office is consulting on its sponsorship code, and accepts comments only through its form.',
        sourceName: 'Consultation paper',
        source: 'https://broadcasting-standards.example/sponsorship-code',
      },
    ],
    publishDay: -3,
    deadlineDay: 40,
    participantCount: 3,
  },
  {
    id: 'rent-cap-headline',
    fields: {
      title: 'Take “reckless” out of the rent cap headline',
      target: 'Harbour Post',
      outletId: 'harbour-post',
      subjectTemplate: 'Your headline on the rent cap bill',
      bodyTemplate:
        'Dear editor,\n\nYour news headline calls the bill reckless without saying whose view that is. Please attribute the word or remove it.',
    },
    destination: { recipient: 'corrections@harbourpost.example' },
    evidence: [
      {
        text: 'The headline states an opinion as fact.',
        sourceName: 'Harbour Post',
        source: { outletId: 'harbour-post', slug: 'landlords-rent-cap' },
      },
    ],
    publishDay: 0,
    deadlineDay: 7,
    closeDay: 0,
    participantCount: 4,
    responses: [
      {
        publishDay: 0,
        from: 'Harbour Post',
        summary:
          'The editor says that the word reflects the view of landlords quoted in the report, and will not change it.',
        outcome: 'rejected',
        documentUrl: 'https://harbourpost.example/letters/rent-cap',
      },
    ],
  },
  {
    id: 'flood-photograph',
    fields: {
      title: 'Label the old photograph in the Wexmoor flood report',
      target: 'Evening Courier',
      outletId: 'evening-courier',
      subjectTemplate: 'The photograph in your Wexmoor flood report',
      bodyTemplate:
        'Dear editor,\n\nThe photograph in your report was taken six years ago. Please replace it, or say so in the caption.',
    },
    destination: { recipient: 'editor@eveningcourier.example' },
    evidence: [
      {
        text: 'The same photograph is in the county archive, dated six years earlier.',
        sourceName: 'Wexmoor county archive',
        source: 'https://wexmoor-archive.example/floods/high-street',
      },
    ],
    publishDay: -20,
    deadlineDay: -6,
    closeDay: -5,
    participantCount: 9,
    responses: [
      {
        publishDay: -14,
        from: 'Evening Courier picture desk',
        summary: 'The desk is checking where the photograph came from.',
        outcome: 'acknowledged',
        documentUrl: 'https://eveningcourier.example/readers/flood-photograph',
      },
      {
        publishDay: -7,
        from: 'Evening Courier',
        summary: 'The paper replaced the photograph, added a note to the report and printed a correction on page two.',
        outcome: 'corrected',
        documentUrl: 'https://eveningcourier.example/corrections/flood-photograph',
      },
    ],
  },
  {
    id: 'punctuality-figures',
    fields: {
      title: 'Explain how the punctuality figures are counted',
      target: 'Veland Transit',
      outletId: null,
      subjectTemplate: 'How you count trains as on time',
      bodyTemplate:
        'Please say whether cancelled trains count towards your figure of 94% on time, and publish the method.',
    },
    destination: { formUrl: 'https://velandtransit.example/information-requests' },
    evidence: [
      {
        text: 'The annual report says that 94% of trains ran on time, and gives no method.',
        sourceName: 'Annual report',
        source: 'https://velandtransit.example/annual-report',
      },
    ],
    publishDay: -45,
    deadlineDay: -25,
    closeDay: -24,
    participantCount: 5,
    responses: [
      {
        publishDay: -18,
        from: 'Veland Transit',
        summary:
          'Cancelled trains were left out of the figure. With them it is 88%, and future reports will give both.',
        outcome: 'clarified',
        documentUrl: 'https://velandtransit.example/statements/punctuality',
      },
    ],
  },
  {
    id: 'aldern-hospital-figure',
    fields: {
      title: 'Update the number of people treated after the Aldern leak',
      target: 'Daily Beacon',
      outletId: 'daily-beacon',
      subjectTemplate: 'The hospital figure in your Aldern report',
      bodyTemplate:
        'Dear editor,\n\nYour report says that 12 people were treated. The health board now says 40. Please update it.',
    },
    destination: { recipient: 'readers@dailybeacon.example' },
    evidence: [
      {
        text: 'The report still gives the first figure of 12.',
        sourceName: 'Daily Beacon',
        source: { outletId: 'daily-beacon', slug: 'toxic-terror-aldern-docks' },
      },
    ],
    deadlineDay: 10,
  },
];
