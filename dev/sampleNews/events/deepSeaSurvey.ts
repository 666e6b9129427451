import type { SampleEvent } from '../sampleNewsTypes';

export const DEEP_SEA_SURVEY: SampleEvent = {
  category: 'science',
  articles: [
    {
      outletId: 'northwire',
      slug: 'deep-sea-survey-new-species',
      title: 'Deep-sea survey finds 31 species new to science',
      description:
        'Researchers exploring the Tarn Trench have found 31 species new to science, including a transparent snailfish and a carnivorous sponge.',
      paragraphs: [
        'A deep-sea survey of the Tarn Trench has found 31 species new to science, including a transparent snailfish and a sponge that traps shrimp, researchers said.',
        'The team from the Lorne Institute of Oceanography spent six weeks aboard the research ship Petrel. It sent a robotic submarine to depths of 6,200 metres and brought back more than 900 specimens.',
        '“Almost every dive showed us an animal that none of us could name,” said Amara Sethi, the marine biologist who led the expedition.',
        'Most of the new species live around a field of warm vents on the western wall of the trench. No sunlight reaches that depth, and the food chain rests on bacteria that draw energy from chemicals in the water.',
        'The finds include eleven worms, eight crustaceans and a sea cucumber that glows blue when it is touched. Specialists compared their genes with museum collections to confirm that they had not been recorded before.',
        'The researchers also made the first sonar charts of the trench, which had previously been measured only by satellite. These show a pair of underwater mountains that do not appear on any map.',
        'Describing and naming the animals formally is expected to take several years. The specimens will be kept at the national museum, where other scientists can study them.',
        'The institute hopes to return to the trench next year to explore its eastern wall, if it can raise the money.',
      ],
      ageMinutes: 400,
    },
    {
      outletId: 'field-notes',
      slug: 'tarn-trench-species-and-mining',
      title: 'Deep-sea survey finds 31 new species in trench licensed for mining',
      description:
        'The Tarn Trench, where a deep-sea survey found 31 species new to science, lies inside an area licensed for seabed mining.',
      paragraphs: [
        'Biologists have identified 31 species new to science in the Tarn Trench, a stretch of deep ocean that could soon be opened to industry.',
        'Abyssal Minerals holds a mining licence for 65% of the surrounding seabed. The company wants to collect cobalt and nickel from the crust around the vents.',
        '“We are meeting these animals just as someone is deciding whether to dig up their home,” said Jonas Brekke, an ecologist on the expedition.',
        'The team from the Lorne Institute of Oceanography spent six weeks aboard the research ship Petrel. Its robotic submarine reached depths of 6,200 metres and filmed a transparent snailfish whose heart can be seen beating.',
        'Most of the new species live around warm vents, where bacteria draw energy from chemicals in the water. Several were seen at a single vent and may exist nowhere else.',
        'The researchers found plastic fibres in the guts of 40% of the animals that they examined. The nearest city is many days away by sea.',
        'Deep-sea animals grow slowly, and tracks left by test dredging in other oceans are still visible decades later. The team has sent its maps to the seabed regulator and asked for the vents to be protected.',
        'Abyssal Minerals said that it welcomed the research and that no decision had been made on commercial mining. Its licence comes up for renewal next year.',
      ],
      ageMinutes: 510,
    },
    {
      outletId: 'the-meridian',
      slug: 'tarn-trench-expedition',
      title: 'Transparent snailfish among 31 new species found by deep-sea survey',
      description:
        'A six-week deep-sea survey of the Tarn Trench by the Lorne Institute has returned with 31 species new to science.',
      paragraphs: [
        'A transparent snailfish and a sea cucumber that glows blue are among 31 species new to science found during a deep-sea survey of the Tarn Trench.',
        'Scientists from the Lorne Institute of Oceanography spent six weeks aboard the research ship Petrel, sending a robotic submarine to depths of 6,200 metres. They brought back more than 900 specimens.',
        '“The snailfish swam up to the camera as if it had been expecting us,” said Amara Sethi, who led the expedition. The fish has no scales, and its soft bones help it to withstand the pressure.',
        'Most of the animals were found around warm vents on the western wall of the trench. They depend on bacteria that draw energy from chemicals in the water rather than from sunlight.',
        'Abyssal Minerals holds a mining licence for 65% of the surrounding seabed. The institute said that its findings would be passed to the seabed regulator, which is due to review the licence next year.',
        'The expedition cost $7 million and was paid for by the national research council and a private foundation. Storms forced the crew to abandon several dives in the final week.',
        'The specimens will be kept at the national museum, which plans to put some of them on show. Formal descriptions are expected to take several years.',
        'Schoolchildren will be invited to suggest a name for the snailfish, the institute said.',
      ],
      ageMinutes: 130,
    },
  ],
};
