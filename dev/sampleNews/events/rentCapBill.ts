import type { SampleEvent } from '../sampleNewsTypes';

export const RENT_CAP_BILL: SampleEvent = {
  category: 'politics',
  articles: [
    {
      outletId: 'northwire',
      slug: 'parliament-passes-rent-cap',
      title: 'Parliament passes rent cap bill by three votes',
      description:
        'Parliament has passed a bill that caps annual rent increases at 3% in the six largest cities, after an all-night sitting.',
      paragraphs: [
        'Parliament has passed a bill that caps annual rent increases at 3% in the country’s six largest cities, after a sitting that lasted through the night.',
        'The rent cap was approved by 101 votes to 98, with two government members voting against it. It will take effect in July and be reviewed after five years.',
        '“Nobody should have to leave their neighbourhood because of a letter from their landlord,” Housing Minister Elena Sorley told parliament.',
        'Rents in the six cities have risen by 28% in four years, about twice as fast as pay. The cap will cover about 1.4 million tenants, and landlords who break it will have to repay the excess and may be fined.',
        'The opposition said that the law would drive landlords out of the market and make homes harder to find. It has promised to repeal the cap if it wins next month’s election.',
        'New developments will be exempt from the cap for 15 years. The government added the exemption in the final hours to win the support of independent members, who feared that construction would stall.',
        'Economists are divided on rent controls. Studies abroad have found that they help sitting tenants to stay in their homes, but can reduce the number of properties to let.',
        'The bill now goes to the president, whose signature is a formality. City councils will be responsible for enforcing it and have asked for money to hire inspectors.',
      ],
      ageMinutes: 1020,
    },
    {
      outletId: 'harbour-post',
      slug: 'landlords-rent-cap',
      title: 'Parliament passes reckless rent cap bill despite landlords’ objections',
      description:
        'Landlords say that the 3% rent cap passed by parliament will cut the supply of homes in the six largest cities.',
      paragraphs: [
        'Landlords and letting agents warned of a shortage of homes after parliament passed a bill capping annual rent increases at 3% in the six largest cities.',
        'The rent cap was approved by 101 votes to 98 and will take effect in July. The opposition has promised to repeal it if it wins next month’s election.',
        '“Our costs are not capped, so many of our members will simply sell,” said Gordon Pell, chair of the Property Owners’ Association.',
        'A survey by the association found that one in four landlords plans to sell a property within two years. Most of its members own one or two flats, which they bought in place of a pension.',
        'Owners say that mortgage payments, insurance and repairs have all become more expensive. They argue that a fixed limit will leave nothing over for new boilers and windows, and that older blocks will decay.',
        'Employers in Port Aldern, one of the six cities, said that they were worried about housing for seasonal workers. Agents there report that tenants are already moving less often, which leaves fewer flats for newcomers.',
        'Housing Minister Elena Sorley said that the law struck a fair balance and would be reviewed after five years. Landlords who break the cap will have to repay the excess and may be fined.',
        'The association is taking legal advice on whether the law breaches property rights. It will hold a meeting for members at the Corn Exchange next week.',
      ],
      ageMinutes: 930,
    },
    {
      outletId: 'civic-ledger',
      slug: 'rent-cap-exemptions',
      title: 'Rent cap bill passes parliament with exemption for new homes',
      description:
        'The 3% rent cap passed by parliament covers 1.4 million tenants in the six largest cities, but resets whenever a tenant moves out.',
      paragraphs: [
        'About 1.4 million tenants will have their annual rent increases capped at 3% under a bill that parliament has passed by 101 votes to 98.',
        'The cap applies in the six largest cities, where rents have risen by 28% in four years. It will take effect in July.',
        'New developments will be exempt from the cap for 15 years. The lobbying register shows that developers met housing officials eleven times in the month before the exemption was added.',
        'Landlords will also be free to set any rent when a tenant moves out. Tenants’ groups said that this would give owners a reason to evict, and called for stronger protection against notices that state no cause.',
        '“It is a real victory with a hole in the middle,” said Maya Thorsen, an organiser with the Tenants’ Union. She said that members would be watching for a wave of increases before the law begins.',
        'Housing Minister Elena Sorley said that the exemption was needed to keep builders building, and that she had met tenants as often as developers. The law will be reviewed after five years.',
        'City councils will be responsible for enforcing the cap. Most have no register of rented homes, so they will depend on tenants to come forward with complaints.',
        'The opposition has promised to repeal the law if it wins next month’s election. It says that the only lasting answer to high rents is to release more land for housing.',
      ],
      ageMinutes: 840,
    },
  ],
};
