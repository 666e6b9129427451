import type { SampleEvent } from '../sampleNewsTypes';

export const TRANSIT_DATA_BREACH: SampleEvent = {
  category: 'technology',
  articles: [
    {
      outletId: 'signal-24',
      slug: 'veland-transit-ransomware',
      title: 'Ransomware attack on Veland Transit exposes passenger data',
      description:
        'Hackers stole the personal data of Veland Transit passengers in a ransomware attack that shut down ticket machines.',
      paragraphs: [
        'Hackers stole the personal data of Veland Transit passengers in a ransomware attack that shut down ticket machines across the capital, the operator said.',
        'About 300,000 customers had their details taken, the operator said. The files hold names and addresses, but payment card details were stored separately and were not affected.',
        '“We have not paid a ransom and we will not pay one,” said Hugo Lindgren, the chief executive of Veland Transit. He apologised to passengers and said that everyone affected would receive a letter.',
        'Trains and buses ran normally, because signalling uses a separate network. Staff opened the barriers at stations and let passengers travel free while engineers restored the ticket machines from backups.',
        'The National Cyber Centre is investigating the attack with the police. A criminal group that has previously targeted hospitals and councils claimed responsibility on its website and threatened to publish the files.',
        'Security specialists said that the stolen details were most likely to be used for phishing. They advised passengers to ignore messages that offer refunds, and to change their password if they had used it on other sites.',
        'The operator’s app will remain offline for several days while it is checked. Season tickets that expire in the meantime will be extended automatically, and nobody will be fined for travelling without a ticket.',
        'Ransomware attacks on public bodies have become more frequent in recent years. The government is consulting on a law that would ban them from paying.',
      ],
      ageMinutes: 560,
    },
    {
      outletId: 'civic-ledger',
      slug: 'transit-breach-unpatched-server',
      title: 'Veland Transit’s lax security left passenger data open to ransomware attack',
      description:
        'The ransomware attack on Veland Transit exposed passengers’ journey histories through a server that had gone unpatched for 14 months.',
      paragraphs: [
        'The hackers who stole passenger data from Veland Transit got in through a server that had not been updated for 14 months, according to an internal report.',
        'About 1.1 million customers had their details taken, the report says, far more than the operator first announced. The stolen files include three years of journey histories, which show where and when each passenger travelled.',
        '“A travel record tells you where someone sleeps, works and worships,” said Noor Haddad, a lawyer at the Privacy League. She said that the operator had never explained why it kept the records for so long.',
        'The ransomware attack shut down ticket machines across the capital, although trains and buses ran normally. Payment card details were stored separately and were not affected.',
        'An audit last spring rated the operator’s servers a serious risk, but directors postponed a $2 million upgrade to save money. Minutes of a board meeting show that nobody objected.',
        'The data protection commissioner has opened an inquiry and can impose a fine if she finds that the operator was careless. The National Cyber Centre is investigating the attack with the police.',
        'Groups that support victims of stalking urged the operator to contact the passengers most at risk first. They said that some might need to change their daily routes or even move house.',
        'Veland Transit said that it had not paid a ransom and that its review was not yet complete.',
      ],
      ageMinutes: 380,
    },
    {
      outletId: 'the-meridian',
      slug: 'veland-transit-data-breach',
      title: 'Veland Transit says ransomware attack took data of 1.1 million passengers',
      description:
        'Veland Transit has raised its count of passengers whose personal data was stolen by hackers in a ransomware attack.',
      paragraphs: [
        'Veland Transit has confirmed that a ransomware attack on its ticketing system was much larger than it first believed.',
        'About 1.1 million customers had their details taken, the operator said. The stolen files include names, addresses and three years of journey histories, but payment card details were not affected.',
        '“Our first estimate was made in good faith, and it was wrong,” said Hugo Lindgren, the chief executive. He repeated that the operator had not paid a ransom.',
        'The attack shut down ticket machines across the capital. Trains and buses ran normally, and passengers travelled free while engineers restored the machines from backups.',
        'The data protection commissioner has opened an inquiry into how the records were stored. The National Cyber Centre is investigating the attack with the police, and has warned other transport operators to check their own systems.',
        'A criminal group has claimed responsibility and threatened to publish the files. Investigators believe that it spent several weeks inside the network before it locked any computers.',
        'The operator will pay for a year of fraud monitoring for everyone affected. It advised passengers to ignore messages that offer refunds, several of which are already circulating.',
        'The transport minister has asked for a report by the end of the month. Lost fares and repairs are expected to be covered partly by insurance, and the operator said that ticket prices would not rise as a result.',
      ],
      ageMinutes: 220,
    },
  ],
};
