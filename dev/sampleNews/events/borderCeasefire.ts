import type { SampleEvent } from '../sampleNewsTypes';

export const BORDER_CEASEFIRE: SampleEvent = {
  category: 'world',
  articles: [
    {
      outletId: 'northwire',
      slug: 'ceasefire-agreed-orsa-valley',
      title: 'Karsovia and Temmark agree ceasefire in Orsa Valley',
      description:
        'Karsovia and Temmark have agreed a 60-day ceasefire in the Orsa Valley and will open a corridor for aid convoys.',
      paragraphs: [
        'Karsovia and Temmark have agreed a 60-day ceasefire in the disputed Orsa Valley, mediators said, after five months of fighting along their border.',
        'Both armies will pull heavy weapons back 15 kilometres from the front line and open a corridor for aid convoys. The agreement was signed after nine days of talks in the neutral city of Lisle Harbour.',
        '“This is not peace, but it is the silence in which peace can be discussed,” said Beatriz Almeida, the chief mediator.',
        'About 120,000 people have fled their homes since the fighting began. Most are living in schools and sports halls in the lowlands, and aid agencies say that they are short of fuel and medicine.',
        'The two countries will exchange 340 prisoners in the first week. Unarmed observers from neighbouring states will monitor the truce from posts on either side of the river.',
        'The valley has been claimed by both sides since they became independent. The latest fighting began after Karsovia started work on a dam that Temmark says would cut the flow of water to its farms.',
        'Two earlier truces collapsed within days, with each government blaming the other. Diplomats said that this one had a better chance because snow would soon close the mountain roads that supply both armies.',
        'Talks on a lasting settlement are due to begin next month. Neither president attended the signing, but both issued statements in support of it.',
      ],
      ageMinutes: 760,
    },
    {
      outletId: 'the-meridian',
      slug: 'orsa-valley-ceasefire-dam',
      title: 'Orsa Valley ceasefire between Karsovia and Temmark leaves dam dispute unresolved',
      description:
        'The 60-day ceasefire between Karsovia and Temmark opens an aid corridor but does not cover the dam that started the fighting.',
      paragraphs: [
        'A 60-day ceasefire between Karsovia and Temmark will halt five months of fighting in the Orsa Valley, but it leaves the cause of the war untouched.',
        'The agreement allows Karsovia to continue building its dam on the Orsa river during the truce. Temmark had demanded a halt, and dropped the condition only on the last night of talks.',
        '“Every day of quiet is another day of concrete, and Temmark knows it,” said Yusuf Karaca, a researcher at the Institute for Border Studies.',
        'Both armies will pull heavy weapons back 15 kilometres from the front line and open a corridor for aid convoys. The two countries will also exchange 340 prisoners in the first week.',
        'About 120,000 people have fled their homes since the fighting began. Few are expected to return soon, because landmines have been laid around at least 30 villages in the valley.',
        'Unarmed observers will monitor the truce, but they will have no power to inspect military bases. Two earlier truces collapsed within days.',
        'The deal has been criticised by nationalist parties in both capitals. Temmark’s governing coalition has a thin majority, and one of its partners has threatened to leave if the dam is not on the agenda of the next round.',
        'Talks on a lasting settlement are due to begin next month. Mediators have proposed a joint commission to share the river’s water, an idea that both sides have rejected before.',
      ],
      ageMinutes: 900,
    },
    {
      outletId: 'evening-courier',
      slug: 'orsa-families-ceasefire',
      title: 'Weary families dare to hope as Karsovia and Temmark agree Orsa Valley ceasefire',
      description:
        'Refugees from the Orsa Valley welcomed the 60-day ceasefire between Karsovia and Temmark as the first aid convoys prepared to leave.',
      paragraphs: [
        'In a school gymnasium that has been her home since the summer, Anika Dorn heard on a borrowed radio that Karsovia and Temmark had agreed a 60-day ceasefire.',
        '“I still have the key, but I do not know if I have a door,” said Dorn, who kept bees in the Orsa Valley until shells began to fall on her village.',
        'About 180,000 people have fled their homes since the fighting began five months ago, according to aid agencies. Families here sleep between the climbing bars, with blankets hung on ropes for privacy.',
        'Under the agreement both armies will pull heavy weapons back 15 kilometres from the front line and open a corridor for aid convoys. The first lorries, loaded with flour and stoves, are waiting at the foot of the pass.',
        'Landmines have been laid around at least 30 villages in the valley. Relief workers are going from shelter to shelter, urging people not to go back until the roads and orchards have been cleared.',
        'The two countries will exchange 340 prisoners in the first week. Dorn’s neighbour, whose son was captured in the autumn, has been told only that the lists are not yet final.',
        'Two earlier truces collapsed within days, and few people in the gymnasium have begun to pack. The children have been given lessons in a corridor by a retired postman.',
        'Talks on a lasting settlement are due to begin next month, by which time the valley will be under snow.',
      ],
      ageMinutes: 580,
    },
  ],
};
