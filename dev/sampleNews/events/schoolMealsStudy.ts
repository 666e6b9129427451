import type { SampleEvent } from '../sampleNewsTypes';

export const SCHOOL_MEALS_STUDY: SampleEvent = {
  category: 'health',
  articles: [
    {
      outletId: 'the-meridian',
      slug: 'school-meals-study',
      title: 'Study links free school meals to lower childhood obesity',
      description:
        'A Wexmoor University study of 48,000 pupils found lower obesity where school meals are free, though many meals held too much salt.',
      paragraphs: [
        'Children at primary schools that serve free meals to every pupil are less likely to be obese, according to a study of 48,000 pupils by Wexmoor University.',
        'Obesity was 7% lower after four years at schools with free meals than at similar schools without them. Pupils also ate more vegetables and missed fewer days through illness.',
        '“It is a modest effect, but very few policies move this number at all,” said Farah Nasser, the professor of nutrition who led the study.',
        'The researchers followed children at 210 schools, comparing districts that introduced free school meals with neighbouring districts that did not. The effect was largest among children from the poorest homes.',
        'The study also found that one in five school meals contained more salt than guidelines allow. Packed lunches were 30% saltier than canteen dishes, and had twice as much sugar.',
        'The authors cautioned that the study was observational and could not prove that the meals caused the difference. Districts that chose to pay for lunches may also have done other things to improve health.',
        'Extending free meals to every primary school would cost about $320 million a year. The Education Ministry said that it would consider the findings before the next budget.',
        'The research was paid for by the national research council and reviewed by independent scientists before publication. The team plans to follow the same children through secondary school.',
      ],
      ageMinutes: 720,
    },
    {
      outletId: 'daily-beacon',
      slug: 'school-meals-salt-timebomb',
      title: 'School meals are a salt time bomb for children, study reveals',
      description:
        'One in five school meals holds too much salt, according to a Wexmoor University study of 48,000 pupils.',
      paragraphs: [
        'Parents have been warned about what is on their children’s plates after a study found that one in five school meals contained more salt than guidelines allow.',
        'Researchers at Wexmoor University followed 48,000 pupils at 210 schools and sent samples of their food to a laboratory. Pizza, gravy and sausages were the worst offenders.',
        '“I thought a hot dinner was the healthy option, and now I do not know what to think,” said Carla Whitlock, a mother of three from Port Aldern. She said that she would be sending sandwiches from now on.',
        'Eating too much salt in childhood can raise blood pressure, which increases the risk of strokes and heart attacks in later life. Doctors say that a taste for salty food is formed early and is hard to shake off.',
        'One slice of pizza tested by the team held most of the salt that a young child should eat in a whole day. The researchers did not name the schools or the caterers involved.',
        'School kitchens are supposed to follow national food standards, but nobody routinely checks what they serve. Caterers say that rising prices have pushed them towards cheaper processed ingredients.',
        'The findings come as ministers consider extending free meals to every primary school, at a cost of about $320 million a year.',
        'The Education Ministry said that it would consider the study. It advised parents with concerns to ask their school for a copy of its menu.',
      ],
      ageMinutes: 640,
    },
    {
      outletId: 'field-notes',
      slug: 'what-the-school-meals-study-shows',
      title: 'Free school meals tied to lower obesity in study of 48,000 pupils',
      description:
        'The Wexmoor University study found that school meals beat packed lunches on salt and sugar, and that childhood obesity fell where they were free.',
      paragraphs: [
        'Free school meals are associated with a small but lasting fall in childhood obesity, a four-year study by Wexmoor University has found.',
        'The researchers followed 48,000 pupils at 210 schools. Obesity was 7% lower at schools with free meals than at similar schools without them, and the gap was widest among children from the poorest homes.',
        'One in five school meals contained more salt than guidelines allow. However, packed lunches were 30% saltier than canteen dishes and had twice as much sugar.',
        '“The worst thing a parent could take from our work is that sandwiches are safer,” said Farah Nasser, who led the study. She said that the salt could be reduced by changing a handful of recipes.',
        'The study was observational and cannot prove that the meals caused the difference. The team tried to allow for family income, parents’ weight and access to playing fields, but other factors may have played a part.',
        'Statisticians who were not involved said that the design was about as strong as such research can be without a trial. They noted that the result matches smaller studies from other countries.',
        'Children were weighed by school nurses at the start and end of each year, so the findings do not depend on what families remembered or chose to report.',
        'The Education Ministry said that it would consider the findings before the next budget. The team has published its data for other researchers to check.',
      ],
      ageMinutes: 540,
    },
  ],
};
