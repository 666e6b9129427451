import type { SampleEvent } from '../sampleNewsTypes';

export const CHIP_PLANT_DELAY: SampleEvent = {
  category: 'technology',
  articles: [
    {
      outletId: 'northwire',
      slug: 'chipmaker-delays-plant',
      title: 'Chipmaker delays new plant by two years',
      description:
        'Chipmaker Halden Semiconductor has delayed its new plant at Kestrel Vale by two years, blaming weak demand and a shortage of engineers.',
      paragraphs: [
        'Halden Semiconductor has delayed the opening of its new chip plant at Kestrel Vale by two years, blaming weak demand from carmakers and a shortage of engineers.',
        'The $11 billion plant was due to start production next year and to employ 3,000 people. The main building is almost finished, but the company has postponed orders for the machines that will go inside it.',
        '“We are changing the timetable, not the destination,” chief executive Lena Marchetti told analysts on a call.',
        'Halden makes the chips that control brakes, batteries and factory equipment. Its sales fell 14% in the latest quarter as customers used up stocks that they had built during a global shortage.',
        'Shares in the company fell 6% after the announcement. Several rival chipmakers have also slowed their expansion plans in recent months.',
        'Marchetti said that the company had struggled to hire specialists to install its production lines, and that it would use the extra time to train apprentices. Its two existing factories are running well below capacity.',
        'The Kestrel Vale project is the largest private investment in the country’s history. The government has described it as the centre of its plan to rely less on imported semiconductors.',
        'The industry ministry said that it had been told of the decision in advance and remained confident that the plant would open. Halden will give a detailed schedule with its annual results.',
      ],
      ageMinutes: 470,
    },
    {
      outletId: 'civic-ledger',
      slug: 'halden-subsidy-and-delay',
      title: 'Broken promises as chipmaker Halden delays subsidised plant by two years',
      description:
        'Halden Semiconductor has already received $900 million in public subsidies for the Kestrel Vale chip plant that it has delayed by two years.',
      paragraphs: [
        'Halden Semiconductor has already received $900 million in public subsidies for the chip plant at Kestrel Vale that it has now delayed by two years.',
        'The subsidy contract contains no penalty for late opening, according to a copy released to parliament. The money can be recovered only if the company abandons the site altogether.',
        '“The public took the risk and the company kept the options,” said Nadia Ferreira, who chairs the parliamentary spending committee. She said that she would summon ministers to explain the terms.',
        'The $11 billion plant was due to start production next year and to employ 3,000 people. Halden blamed weak demand from carmakers and a shortage of engineers, and said that its sales fell 14% in the latest quarter.',
        'The company spent $400 million buying back its own shares last year. Its accounts show that the programme continued after it first warned investors about falling orders.',
        'Kestrel Vale’s council borrowed to build a road and a water main for the site, and had planned to repay the loan from the plant’s property taxes. It said that it might now have to cut other services.',
        'The local college has just enrolled its first class of chip technicians. They will graduate long before the jobs that they are training for exist.',
        'Halden said that it had met every condition of the grant. The industry ministry said that it remained confident that the plant would open.',
      ],
      ageMinutes: 600,
    },
    {
      outletId: 'signal-24',
      slug: 'halden-chip-plant-delay',
      title: 'Chipmaker Halden delays Kestrel Vale plant by two years as demand weakens',
      description:
        'Suppliers are reviewing their plans after Halden Semiconductor delayed its new $11 billion chip plant by two years.',
      paragraphs: [
        'Suppliers that moved to Kestrel Vale to serve Halden Semiconductor are reviewing their plans after the chipmaker delayed its new plant by two years.',
        'The $11 billion plant was due to start production next year. Halden blamed weak demand from carmakers and a shortage of engineers, and its shares fell 6% on the news.',
        '“Everybody built for a boom that lasted about eighteen months,” said Victor Osei, an analyst at Linden Research. He said that delaying was cheaper than running a new factory half empty.',
        'About 1,200 construction workers will be laid off when the main building is finished in the spring. Contractors had expected to keep them on to fit out the clean rooms.',
        'Halden makes chips that control brakes, batteries and factory equipment. It has gained little from the rush to build data centres, which need a more advanced kind of processor.',
        'The company has received $900 million in public subsidies for the project. The industry ministry said that it remained confident that the plant would open and would employ 3,000 people as planned.',
        'Carmakers said that they did not expect the delay to affect their own production, because warehouses are still full of chips that were ordered during the shortage. Prices for the simplest parts have been falling for a year.',
        'Analysts expect demand to recover as more cars become electric. Halden will give a detailed schedule with its annual results.',
      ],
      ageMinutes: 310,
    },
  ],
};
