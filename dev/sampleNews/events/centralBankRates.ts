import type { SampleEvent } from '../sampleNewsTypes';

export const CENTRAL_BANK_RATES: SampleEvent = {
  category: 'business',
  articles: [
    {
      outletId: 'northwire',
      slug: 'central-bank-holds-rates',
      title: 'Central bank holds rates as wage growth cools',
      description:
        'The Central Bank of Veland held interest rates at 4.25% and said that slower wage growth should bring inflation back to target.',
      paragraphs: [
        'The Central Bank of Veland held its main interest rate at 4.25% for a third meeting in a row, saying that slower wage growth should bring inflation back to its target next year.',
        'Annual wage growth cooled to 3.8% in the latest quarter, its slowest pace in two years. Inflation stands at 2.9%, against a target of 2%.',
        '“We are closer to the point where rates can come down, but we are not there yet,” Governor Ingrid Halloran told a news conference.',
        'The bank’s policy committee voted five to four to leave rates unchanged, with the minority backing a cut of a quarter of a point. It was the narrowest vote since the committee was formed.',
        'The decision had been widely expected. The currency was little changed afterwards, and government bond yields fell slightly as traders added to bets on a cut in the spring.',
        'The bank also lowered its forecast for economic growth this year to 0.9%, citing weak exports and a fall in house building. It said that the price of services was still rising too quickly, especially in restaurants and insurance.',
        'Rates rose quickly after an energy price shock three years ago and have been cut only twice since then. Business groups have urged the bank to move faster.',
        'The committee next meets in six weeks, when it will have two more months of figures on pay and prices.',
      ],
      ageMinutes: 330,
    },
    {
      outletId: 'the-meridian',
      slug: 'rates-held-on-split-vote',
      title: 'Central bank holds interest rates on split vote as wage growth slows',
      description:
        'Governor Ingrid Halloran cast the deciding vote as the Central Bank of Veland held rates at 4.25%, with wage growth at a two-year low.',
      paragraphs: [
        'The Central Bank of Veland kept its main interest rate at 4.25% after its policy committee split five to four, leaving Governor Ingrid Halloran with the deciding vote.',
        'The four dissenters wanted a cut of a quarter of a point. They argued that the jobs market was weakening faster than the bank had expected, according to the minutes.',
        'Annual wage growth cooled to 3.8% in the latest quarter, while inflation stands at 2.9%. Unemployment has risen to 5.1%, its highest level in six years.',
        '“A committee this divided rarely stays still for long,” said Owen Tarrant, chief economist at Brightwell Securities. He expects two cuts before the end of the year.',
        'The bank lowered its forecast for economic growth this year to 0.9%. It blamed weak exports and a fall in house building, and said that companies were putting off investment until borrowing became cheaper.',
        'About 600,000 households will reach the end of a fixed-rate mortgage this year. Most of them borrowed when rates were far lower and will pay more whatever the bank does next.',
        'Halloran said that the price of services was still rising too quickly for comfort. She declined to say how she would vote when the committee next meets in six weeks.',
        'Government bond yields fell slightly after the announcement, and shares in house builders closed higher. The finance ministry said that it respected the bank’s independence.',
      ],
      ageMinutes: 300,
    },
    {
      outletId: 'daily-beacon',
      slug: 'mortgage-nightmare-rates-held',
      title: 'Mortgage nightmare deepens as central bank holds rates',
      description:
        'Homeowners face higher bills after the Central Bank of Veland held interest rates at 4.25% despite cooling wage growth.',
      paragraphs: [
        'Homeowners hoping for relief were left empty-handed when the Central Bank of Veland held its main interest rate at 4.25% for a third meeting in a row.',
        'About 900,000 households will reach the end of a fixed-rate mortgage this year. Brokers say that a typical family will have to find an extra $240 a month.',
        '“We have cancelled the holiday and sold the second car, and it still does not add up,” said Joanne Pike, a dental nurse from Wexmoor whose deal ends in the spring.',
        'Pay packets are offering little help. Annual wage growth cooled to 3.8% in the latest quarter, and inflation is still running at 2.9%.',
        'Governor Ingrid Halloran said that the bank was closer to cutting rates but was not ready to do so yet. She pointed to the price of services such as restaurant meals and insurance, which is still rising quickly.',
        'Debt charities say that their phone lines have never been busier. Advisers report that more callers are using credit cards to pay for food so that they can keep up with their lender.',
        'Renters are being squeezed too, as landlords pass on their own higher costs. Letting agents in the capital describe queues of applicants outside ordinary flats.',
        'Anyone who is worried about missing a payment should speak to their lender early, brokers say. The bank’s committee next meets in six weeks.',
      ],
      ageMinutes: 240,
    },
    {
      outletId: 'civic-ledger',
      slug: 'rate-decision-and-jobs',
      title: 'Central bank holds rates at 4.25% as unemployment rises and wage growth cools',
      description:
        'Minutes show that four of nine policymakers at the Central Bank of Veland wanted to cut interest rates as wage growth slowed.',
      paragraphs: [
        'The Central Bank of Veland held its main interest rate at 4.25%, although its own figures show the jobs market weakening and pay rises slowing.',
        'Unemployment has risen to 5.1%, the highest level in six years. The rise has been steepest among workers under 25 and in the industrial towns of the north.',
        'The policy committee voted five to four to leave rates unchanged. The minutes show that the minority wanted a cut of a quarter of a point and warned that waiting would cost jobs.',
        '“Pay is not what is driving prices, and working people should not be the ones who foot the bill,” said Samir Daoud, head of the Trades Federation.',
        'Annual wage growth cooled to 3.8% in the latest quarter. With inflation at 2.9%, the average worker can still buy less than before the energy price shock three years ago.',
        'About 600,000 households will reach the end of a fixed-rate mortgage this year, according to the bank. Its report says that arrears remain low by historical standards but are rising among borrowers on the smallest incomes.',
        'Governor Ingrid Halloran said that bringing inflation back to target was the best thing the bank could do for the low paid. She is due to answer questions from a parliamentary committee next week.',
        'The bank lowered its forecast for economic growth this year to 0.9%. The committee next meets in six weeks.',
      ],
      ageMinutes: 170,
    },
    {
      outletId: 'harbour-post',
      slug: 'exporters-react-to-rate-hold',
      title: 'Exporters wait for a cut as central bank holds rates and wage growth cools',
      description:
        'Shipping firms said that they could plan around the Central Bank of Veland’s decision to hold interest rates at 4.25%.',
      paragraphs: [
        'Exporters and shipping firms said that they would keep investment plans on hold after the Central Bank of Veland left its main interest rate at 4.25%.',
        'The bank said that slower wage growth should bring inflation back to its target next year. Annual wage growth cooled to 3.8% in the latest quarter, and inflation stands at 2.9%.',
        '“Our members can live with a pause, but they need to see a path down,” said Greta Lindqvist, director of the Aldern Chamber of Commerce. She said that several firms had postponed orders for cranes and lorries.',
        'The bank lowered its forecast for economic growth this year to 0.9%, citing weak exports and a fall in house building. Freight forwarders say that shipments of timber and cement have been thin since the summer.',
        'Employers on the waterfront said that it had become easier to fill vacancies. Signing bonuses for drivers, which were common two years ago, have largely disappeared.',
        'The currency was little changed after the decision. Importers, who pay for most goods in foreign money, had feared that an early cut would weaken it and raise their costs.',
        'Governor Ingrid Halloran said that the bank was closer to the point where rates could come down. Most local lenders have already trimmed the price of longer business loans in anticipation.',
        'The committee next meets in six weeks. The chamber will publish its quarterly survey of members shortly before then.',
      ],
      ageMinutes: 48,
    },
  ],
};
