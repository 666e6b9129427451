import type { SampleEvent } from '../sampleNewsTypes';

export const SHORT_EVENTS: SampleEvent[] = [
  {
    category: 'world',
    articles: [
      {
        outletId: 'northwire',
        slug: 'sarn-islands-earthquake',
        title: 'Earthquake damages hundreds of homes in Sarn Islands',
        description:
          'A magnitude 6.4 earthquake struck the Sarn Islands, damaging about 400 homes and cutting power. No deaths were reported.',
        paragraphs: [
          'A magnitude 6.4 earthquake struck the Sarn Islands overnight, damaging about 400 homes and cutting power to the main town. No deaths were reported.',
          'A tsunami warning was lifted after an hour. The navy is sending generators and drinking water, the islands’ governor said.',
        ],
        ageMinutes: 660,
      },
      {
        outletId: 'signal-24',
        slug: 'sarn-earthquake-power-cut',
        title: 'Sarn Islands earthquake cuts power and damages homes',
        description:
          'Engineers are working to restore power in the Sarn Islands after a magnitude 6.4 earthquake damaged hundreds of homes.',
        paragraphs: [
          'Engineers are working to restore power in the Sarn Islands after a magnitude 6.4 earthquake brought down lines and damaged hundreds of homes.',
          'The airport has reopened to relief flights. Schools will stay closed until their buildings have been inspected.',
        ],
        ageMinutes: 615,
      },
    ],
  },
  {
    category: 'world',
    articles: [
      {
        outletId: 'the-meridian',
        slug: 'cape-merrow-rescue',
        title: 'Coastguard rescues 87 migrants from boat off Cape Merrow',
        description:
          'The coastguard rescued 87 migrants from a fishing boat that had drifted for three days off Cape Merrow.',
        paragraphs: [
          'The coastguard rescued 87 migrants from a fishing boat that had drifted for three days off Cape Merrow after its engine failed.',
          'The passengers, who include 19 children, were taken to a reception centre. Most are expected to apply for asylum.',
        ],
        ageMinutes: 1090,
      },
      {
        outletId: 'evening-courier',
        slug: 'cape-merrow-migrants-ashore',
        title: '87 migrants brought ashore after coastguard rescue off Cape Merrow',
        description:
          'Villagers brought food and dry clothes for 87 migrants rescued by the coastguard from a drifting boat off Cape Merrow.',
        paragraphs: [
          'Villagers brought food and dry clothes to the quay as the coastguard landed 87 migrants rescued from a drifting boat off Cape Merrow.',
          'A trawler skipper raised the alarm after seeing a shirt being waved from the deck. Four people were treated for dehydration.',
        ],
        ageMinutes: 1010,
      },
    ],
  },
  {
    category: 'politics',
    articles: [
      {
        outletId: 'civic-ledger',
        slug: 'voting-age-bill',
        title: 'Senate committee backs bill to lower voting age to 16',
        description: 'A Senate committee has approved a bill that would lower the voting age to 16 in local elections.',
        paragraphs: [
          'A Senate committee has approved a bill that would lower the voting age to 16 in local elections, sending it to the full chamber.',
          'The change would add about 190,000 voters to the register. It would not apply to next month’s national election.',
        ],
        ageMinutes: 740,
      },
      {
        outletId: 'northwire',
        slug: 'senate-voting-age',
        title: 'Bill to lower voting age to 16 clears Senate committee',
        description: 'Senators voted seven to four for a bill lowering the voting age to 16 in local elections.',
        paragraphs: [
          'A bill lowering the voting age to 16 in local elections cleared a Senate committee by seven votes to four.',
          'Opponents said that the question should be put to a referendum. The full Senate is expected to vote in the spring.',
        ],
        ageMinutes: 700,
      },
    ],
  },
  {
    category: 'science',
    articles: [
      {
        outletId: 'field-notes',
        slug: 'telescope-water-vapour',
        title: 'Astronomers detect water vapour on rocky exoplanet Teller-9c',
        description:
          'Astronomers using the Mount Ansel telescope have detected water vapour around Teller-9c, a rocky planet 41 light years away.',
        paragraphs: [
          'Astronomers using the Mount Ansel telescope have detected water vapour around Teller-9c, a rocky planet 41 light years away.',
          'The planet is probably too hot for oceans. The team said that more observations were needed to rule out a false signal from its star.',
        ],
        ageMinutes: 870,
      },
      {
        outletId: 'signal-24',
        slug: 'teller-9c-water',
        title: 'Telescope finds water vapour on exoplanet Teller-9c, astronomers say',
        description:
          'The rocky planet Teller-9c may have an atmosphere, according to astronomers at the Mount Ansel telescope.',
        paragraphs: [
          'The rocky planet Teller-9c may have an atmosphere that contains water vapour, according to astronomers at the Mount Ansel telescope.',
          'They measured starlight passing the planet during eleven orbits. If confirmed, it would be among the smallest planets known to have kept its air.',
        ],
        ageMinutes: 790,
      },
    ],
  },
  {
    category: 'science',
    articles: [
      {
        outletId: 'field-notes',
        slug: 'hallin-glacier-retreat',
        title: 'Hallin Glacier lost record amount of ice last year, scientists find',
        description:
          'Scientists say that the Hallin Glacier thinned by 3.1 metres last year, the most since measurements began, as climate change lengthens summers.',
        paragraphs: [
          'The Hallin Glacier thinned by 3.1 metres last year, the most since measurements began, according to scientists at the Polar Research Centre.',
          'They attributed the loss to climate change and a winter with little snow. Meltwater from the glacier supplies two hydroelectric dams.',
        ],
        ageMinutes: 1130,
      },
      {
        outletId: 'the-meridian',
        slug: 'hallin-glacier-record-melt',
        title: 'Scientists measure record ice loss at Hallin Glacier',
        description:
          'Researchers link a record year of melting at the Hallin Glacier to climate change and a dry winter.',
        paragraphs: [
          'Researchers have measured a record year of melting at the Hallin Glacier, which they link to climate change and a dry winter.',
          'At the present rate most of the ice will be gone within 50 years. Mountain guides have already closed the usual route to the summit.',
        ],
        ageMinutes: 1060,
      },
    ],
  },
  {
    category: 'technology',
    articles: [
      {
        outletId: 'signal-24',
        slug: 'ai-labelling-rules',
        title: 'Regulator proposes labels for AI-generated video on social media',
        description:
          'The Digital Markets Office wants social media apps to label video made with artificial intelligence, or face fines.',
        paragraphs: [
          'Social media apps would have to label video made with artificial intelligence under rules proposed by the Digital Markets Office.',
          'Companies that fail to do so could be fined up to 4% of their revenue. A public consultation runs for twelve weeks.',
        ],
        ageMinutes: 350,
      },
      {
        outletId: 'the-meridian',
        slug: 'ai-video-labels',
        title: 'Social media apps face fines over unlabelled AI-generated video',
        description:
          'Draft rules from the Digital Markets Office would require labels on social media video made with artificial intelligence.',
        paragraphs: [
          'Draft rules from the Digital Markets Office would require social media apps to put labels on realistic video made with artificial intelligence.',
          'Technology companies said that detection software was not yet reliable. Satire and obvious animation would be exempt.',
        ],
        ageMinutes: 265,
      },
    ],
  },
  {
    category: 'business',
    articles: [
      {
        outletId: 'harbour-post',
        slug: 'skerry-air-buys-lowland',
        title: 'Skerry Air buys rival airline Lowland Express for $640 million',
        description:
          'Skerry Air has agreed to buy Lowland Express for $640 million, in a merger that would create the largest regional airline.',
        paragraphs: [
          'Skerry Air has agreed to buy Lowland Express for $640 million, in a merger that would create the country’s largest regional airline.',
          'The company said that it would keep every island route for at least three years. Shareholders will vote on the deal in the spring.',
        ],
        ageMinutes: 980,
      },
      {
        outletId: 'northwire',
        slug: 'skerry-lowland-merger',
        title: 'Skerry Air agrees $640 million takeover of airline Lowland Express',
        description:
          'The competition regulator will review Skerry Air’s $640 million merger with rival airline Lowland Express.',
        paragraphs: [
          'The competition regulator said that it would review Skerry Air’s $640 million takeover of Lowland Express.',
          'The two airlines are the only carriers on nine routes. Passenger groups said that they feared higher fares.',
        ],
        ageMinutes: 950,
      },
    ],
  },
  {
    category: 'business',
    articles: [
      {
        outletId: 'daily-beacon',
        slug: 'grocer-closes-stores',
        title: 'Supermarket chain Pennywell to close 45 stores and cut 1,800 jobs',
        description:
          'Retailer Pennywell is closing 45 supermarket stores after a second year of losses, putting 1,800 jobs at risk.',
        paragraphs: [
          'The supermarket chain Pennywell is closing 45 stores and cutting 1,800 jobs after a second year of losses.',
          'Staff were told at the start of their shifts. The company will publish the list of branches next week.',
        ],
        ageMinutes: 520,
      },
      {
        outletId: 'harbour-post',
        slug: 'pennywell-store-closures',
        title: 'Pennywell to shut 45 supermarket stores as losses grow',
        description:
          'The retailer Pennywell blamed rents and discount rivals for 45 store closures and 1,800 job cuts.',
        paragraphs: [
          'Pennywell blamed high rents and competition from discount chains for its decision to shut 45 supermarket stores.',
          'The retailer said that it would offer some of the 1,800 affected staff work in its delivery business. Its shares rose 3%.',
        ],
        ageMinutes: 490,
      },
    ],
  },
  {
    category: 'health',
    articles: [
      {
        outletId: 'northwire',
        slug: 'dunmarsh-measles-clinics',
        title: 'Measles outbreak prompts emergency vaccination clinics in Dunmarsh',
        description:
          'Health officials have opened walk-in vaccination clinics in Dunmarsh after 23 children caught measles.',
        paragraphs: [
          'Health officials have opened walk-in vaccination clinics in Dunmarsh after 23 children caught measles in two weeks.',
          'Three of the children are in hospital. About 84% of five-year-olds in the town have had both doses of the vaccine.',
        ],
        ageMinutes: 1150,
      },
      {
        outletId: 'evening-courier',
        slug: 'dunmarsh-measles-queues',
        title: 'Parents queue for vaccination as Dunmarsh measles outbreak reaches 23 cases',
        description:
          'Hundreds of families attended measles vaccination clinics in Dunmarsh, where doctors have confirmed 23 cases.',
        paragraphs: [
          'Hundreds of families queued outside measles vaccination clinics in Dunmarsh, where doctors have confirmed 23 cases.',
          'Nurses said that most parents had simply missed an appointment. The clinics will stay open every evening this week.',
        ],
        ageMinutes: 1075,
      },
    ],
  },
  {
    category: 'science',
    articles: [
      {
        outletId: 'field-notes',
        slug: 'bronze-age-boat',
        title: 'Archaeologists lift Bronze Age boat from Fenwick Marsh',
        description:
          'An oak boat built about 3,400 years ago has been lifted in one piece from the peat at Fenwick Marsh.',
        paragraphs: [
          'Archaeologists have lifted an oak boat built about 3,400 years ago from the peat at Fenwick Marsh.',
          'The hull will be soaked in wax for four years before it goes on display. A farmer found it while clearing a ditch.',
        ],
        ageMinutes: 290,
      },
    ],
  },
  {
    category: 'business',
    articles: [
      {
        outletId: 'harbour-post',
        slug: 'tidewater-bakery-cooperative',
        title: 'Workers buy century-old Tidewater biscuit bakery from retiring owners',
        description:
          'The 70 employees of the Tidewater bakery will run it as a cooperative after the founding family retired.',
        paragraphs: [
          'The 70 employees of the Tidewater biscuit bakery have bought the business from its founding family and will run it as a cooperative.',
          'They raised the money from savings and a credit union loan. The recipes will not change, the new board said.',
        ],
        ageMinutes: 160,
      },
    ],
  },
];
