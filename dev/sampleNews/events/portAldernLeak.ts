import type { SampleEvent } from '../sampleNewsTypes';

export const PORT_ALDERN_LEAK: SampleEvent = {
  category: 'world',
  articles: [
    {
      outletId: 'northwire',
      slug: 'port-aldern-chemical-leak',
      title: 'Chemical leak forces evacuation of Port Aldern docks',
      description:
        'An ammonia leak at a cold store closed the east docks in Port Aldern, and about 2,000 residents were told to leave their homes.',
      paragraphs: [
        'An ammonia leak at a cold store closed the east docks in Port Aldern before dawn, and about 2,000 residents were told to leave their homes.',
        'The gas escaped from a refrigeration pipe at a warehouse run by Corvane Cold Storage, the Aldern Fire Service said. Night workers raised the alarm after smelling ammonia in a loading bay.',
        'Twelve people were treated in hospital for breathing difficulties and sore eyes, the ambulance service said. None of them was thought to be in a critical condition.',
        '“Our priority is to get everyone out of the path of the gas,” said Helen Okoro, the chief fire officer. She asked people outside the cordon to stay indoors and keep their windows shut.',
        'Police set up a cordon of 800 metres around the warehouse and went from door to door in the Saltgate district. Buses took families to a rest centre at Aldern Leisure Hall, where volunteers handed out blankets and hot drinks.',
        'About 60 firefighters were sent to the docks, some of them in gas-tight suits. Crews sprayed curtains of water over the building to stop the vapour from drifting inland.',
        'Ammonia is widely used as a coolant in industrial freezers. It irritates the eyes and throat, and in high concentrations it can damage the lungs.',
        'The cause of the leak was not yet known. Corvane Cold Storage did not immediately respond to a request for comment.',
      ],
      ageMinutes: 205,
    },
    {
      outletId: 'signal-24',
      slug: 'aldern-docks-evacuated',
      title: 'Chemical leak forces evacuation of Port Aldern docks',
      description:
        'An ammonia leak at a cold store closed the east docks in Port Aldern, and about 2,000 residents were told to leave their homes.',
      ageMinutes: 188,
    },
    {
      outletId: 'civic-ledger',
      slug: 'operator-warned-before-aldern-leak',
      title: 'Operator ignored warnings before Port Aldern ammonia leak',
      description:
        'The cold store behind the ammonia leak and evacuation at the Port Aldern docks failed two valve inspections last year, records show.',
      paragraphs: [
        'The cold store at the centre of the Port Aldern ammonia leak failed two valve inspections last year, according to public records. The inspection register shows that the site failed valve inspections in March and October.',
        'The leak closed the east docks before dawn, and about 2,000 residents were told to leave their homes. Forty people were treated in hospital for breathing difficulties, the regional health board said.',
        '“This valve was written up twice last year,” said Tomas Reyl, a safety inspector. He said that he had found corrosion on the refrigeration pipe that is now thought to have failed.',
        'The Industrial Safety Office gave Corvane Cold Storage 90 days to replace the valve, but later extended the deadline at the company’s request. The register holds no record of the work being done.',
        'Corvane Cold Storage was fined $85,000 three years ago for a smaller ammonia release at its depot in Wexmoor. Nobody was hurt in that incident.',
        'Police set up a cordon of 800 metres around the warehouse, which stands two streets from a primary school. Families from the Saltgate district were taken by bus to a rest centre at Aldern Leisure Hall.',
        '“People here have been asking about that smell for months,” said Priya Anand, a councillor for the district. She called for an independent inquiry.',
        'The company said in a statement that it was cooperating with the authorities and would not comment on individual inspections.',
      ],
      ageMinutes: 140,
    },
    {
      outletId: 'daily-beacon',
      slug: 'toxic-terror-aldern-docks',
      title: 'Toxic terror as gas cloud engulfs Port Aldern docks',
      earlierTitle: 'Gas leak closes Port Aldern docks',
      description:
        'Families fled in the evacuation of Port Aldern after an ammonia leak at a cold store sent a chemical cloud over the east docks.',
      paragraphs: [
        'Families ran from their homes in their nightclothes as a cloud of ammonia spread from a cold store across the east docks in Port Aldern.',
        'About 2,000 residents were told to leave their homes after the gas escaped from a refrigeration pipe at the Corvane Cold Storage warehouse before dawn.',
        '“We grabbed the children and ran,” said Mara Ellison, a resident. She said that her eyes began to sting as soon as she opened the front door, and that she could not see the end of her street.',
        'Twelve people were treated in hospital for breathing difficulties. Witnesses described dock workers kneeling at the roadside while paramedics rinsed their eyes with bottled water.',
        'Police threw a cordon of 800 metres around the warehouse and hammered on doors across the Saltgate district. Several residents said that the port’s warning siren never sounded.',
        'About 60 firefighters raced to the scene, where crews in gas-tight suits sprayed water over the building to hold back the vapour.',
        'Buses carried families to a rest centre at Aldern Leisure Hall. Many arrived without coats, medicines or phones, and some had been forced to leave their pets behind.',
        '“Nobody can tell us when we can go home,” said Dennis Achterberg, a retired crane driver who has lived beside the docks for most of his life.',
        'Ammonia is used as a coolant in industrial freezers. In high concentrations it can burn the lungs within minutes.',
      ],
      ageMinutes: 118,
    },
    {
      outletId: 'the-meridian',
      slug: 'port-aldern-ammonia-leak-sealed',
      title: 'Ammonia leak sealed after evacuation of Port Aldern docks',
      description:
        'Firefighters have sealed the chemical leak at a Port Aldern cold store that closed the east docks and forced about 2,000 residents from their homes.',
      paragraphs: [
        'Firefighters have sealed an ammonia leak at a cold store in Port Aldern that closed the east docks and forced about 2,000 residents to leave their homes.',
        'The gas escaped before dawn from a refrigeration pipe at a warehouse run by Corvane Cold Storage. Crews in gas-tight suits sealed the pipe after about three hours, and the port expects to reopen the east docks tomorrow.',
        'Forty people were treated in hospital for breathing difficulties, according to the regional health board. Two warehouse workers remain in intensive care at Aldern General Hospital.',
        'The plant failed two valve inspections last year. The Industrial Safety Office confirmed the results and said that it had opened an investigation into the leak.',
        '“The readings are falling, but we will not send anyone home until every street has been tested,” said Helen Okoro, the chief fire officer.',
        'A cordon of 800 metres remains in place around the warehouse. Most of those who left the Saltgate district are waiting at a rest centre at Aldern Leisure Hall, and two schools will stay closed for the day.',
        'Environmental officers are testing the harbour because water sprayed over the building ran into storm drains. Ammonia is toxic to fish even in small amounts.',
        'Port Aldern handles about a third of the country’s frozen food imports. Seven cargo ships were waiting at anchor outside the harbour while the docks were closed.',
      ],
      ageMinutes: 55,
    },
    {
      outletId: 'harbour-post',
      slug: 'leak-pauses-port-work',
      title: 'Minor leak briefly pauses work at Port Aldern docks',
      description:
        'The east docks at Port Aldern are expected to reopen tomorrow after an ammonia leak at a cold store led to a precautionary evacuation.',
      paragraphs: [
        'Work at the east docks in Port Aldern was paused after an ammonia leak at a cold store, in what the port authority described as a contained incident.',
        'Firefighters sealed the refrigeration pipe after about three hours, and the port expects to reopen the east docks tomorrow. The container terminal and the ferry berths on the west side operated normally throughout.',
        '“There was never a risk to the public,” said Colin Varga, a port spokesperson. He said that the emergency plan had worked exactly as it was rehearsed, and thanked tenants for their patience.',
        'About 2,000 residents were told to leave their homes as a precaution. A rest centre was opened at Aldern Leisure Hall, where local businesses provided breakfast.',
        'Seven cargo ships were waiting at anchor outside the harbour. Agents said that extra shifts should clear the backlog by the end of the week, and hauliers have been asked to rebook their collection slots online.',
        'Corvane Cold Storage, which runs the warehouse, employs 140 people at the site. The company said that its stock had stayed frozen and that deliveries to shops would not be affected.',
        'Port Aldern handles about a third of the country’s frozen food imports. The authority is due to publish its annual results next month, and is expected to report its busiest year so far.',
        'Drivers should use the north gate until the road beside the warehouse reopens.',
      ],
      ageMinutes: 12,
    },
  ],
};
