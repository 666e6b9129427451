import type { SampleEvent } from '../sampleNewsTypes';

export const ENERGY_DEBATE: SampleEvent = {
  category: 'politics',
  articles: [
    {
      outletId: 'signal-24',
      slug: 'leaders-energy-debate',
      title: 'Party leaders clash over bills and offshore wind in televised energy debate',
      description:
        'Prime Minister Clara Voss and opposition leader Martin Okafor argued over energy bills and offshore wind in the first election debate.',
      paragraphs: [
        'Prime Minister Clara Voss and opposition leader Martin Okafor clashed over energy bills and offshore wind in the first televised debate of the election campaign.',
        'Voss promised to double offshore wind capacity within six years and to close the country’s last coal plant. Okafor said that he would issue new gas drilling licences and suspend the green levy on household bills.',
        '“The wind off our coast does not send us an invoice,” Voss told the studio audience. She said that families had paid dearly for relying on imported fuel.',
        'Okafor replied that pensioners could not wait for turbines that had not been built. He said that suspending the levy would save the average household $180 a year.',
        'The debate, which was hosted by Signal 24, drew 3.4 million viewers. It was the channel’s largest audience for a political programme.',
        'The sharpest exchange came when a welder in the audience asked what would happen to jobs at the coal plant. Voss offered retraining, while Okafor said that he would keep the plant open as a reserve for cold winters.',
        'A snap poll of viewers found no clear winner, with many saying that neither leader had explained how the plans would be paid for. Energy bills rank second only to health among voters’ concerns.',
        'The leaders will meet again in two weeks for a debate on public services. Voting takes place next month.',
      ],
      ageMinutes: 690,
    },
    {
      outletId: 'civic-ledger',
      slug: 'energy-debate-sponsor',
      title: 'Gas lobby sponsored party leaders’ televised energy debate, filings show',
      description:
        'The election debate on energy bills and offshore wind between Clara Voss and Martin Okafor was sponsored by the Gas Producers’ Council.',
      paragraphs: [
        'The televised energy debate between Prime Minister Clara Voss and opposition leader Martin Okafor was sponsored by the Gas Producers’ Council, according to filings with the broadcasting regulator.',
        'The industry group paid $250,000 towards the cost of the debate. The sponsorship was not mentioned on air by the host broadcaster, Signal 24.',
        '“Viewers were entitled to know who paid for the stage,” said Ilse Brandt, director of the Media Standards Trust. She said that there was no evidence that the sponsor had chosen the questions.',
        'During the debate Voss promised to double offshore wind capacity within six years and to close the last coal plant. Okafor said that he would issue new gas drilling licences and suspend the green levy on household bills.',
        'Okafor said that suspending the levy would save the average household $180 a year. The independent budget office puts the saving at about half that amount, because part of the levy pays for insulation that lowers bills.',
        'Neither leader was asked about a proposed tax on gas profits, which the council has campaigned against. Both parties said that they had not known about the sponsorship.',
        'The debate drew 3.4 million viewers. Broadcasting rules require sponsors of current affairs programmes to be named, but it is unclear whether they apply to events that are organised by a separate company.',
        'The regulator said that it was assessing complaints. The leaders will meet again in two weeks.',
      ],
      ageMinutes: 800,
    },
    {
      outletId: 'the-meridian',
      slug: 'voss-okafor-energy-debate',
      title: 'Voss and Okafor split on offshore wind and bills in energy debate',
      description:
        'The party leaders set out rival plans for energy bills in the first televised debate of the election campaign.',
      paragraphs: [
        'Prime Minister Clara Voss and opposition leader Martin Okafor set out sharply different plans for energy in the first televised debate of the election campaign.',
        'Voss promised to double offshore wind capacity within six years and to close the country’s last coal plant. Okafor said that he would issue new gas drilling licences and suspend the green levy on household bills.',
        '“People cannot heat their homes with a target,” Okafor said. He argued that gas from home waters would be cheaper and more secure than imports.',
        'Economists said that neither plan would lower bills quickly. New gas fields take years to develop and sell at world prices, while new wind farms are waiting up to eight years for a connection to the grid.',
        'The debate was sponsored by the Gas Producers’ Council, an industry group. The broadcasting regulator said that it was assessing complaints that viewers were not told.',
        'About 3.4 million viewers watched the programme, and a snap poll found no clear winner. Younger voters favoured Voss, while Okafor did better in the countryside and among pensioners.',
        'Both leaders ruled out building a nuclear power station, and both promised more help with insulation for the poorest households. Neither gave a cost for that pledge.',
        'The governing party holds a narrow lead in opinion polls before next month’s vote. The leaders will meet again in two weeks for a debate on public services.',
      ],
      ageMinutes: 610,
    },
    {
      outletId: 'evening-courier',
      slug: 'energy-debate-verdict',
      title: 'The energy debate between Voss and Okafor was little more than a pantomime',
      isOpinion: true,
      description:
        'Clara Voss and Martin Okafor traded slogans on energy bills and offshore wind in the televised debate, and skipped the hard part.',
      paragraphs: [
        'I watched the whole of the televised energy debate so that you did not have to, and I can report that both party leaders are in favour of lower bills.',
        'Clara Voss promised to double offshore wind capacity within six years. Martin Okafor promised new gas drilling licences and an end to the green levy. Each had a line ready for the evening news, and each delivered it twice.',
        'What neither would say is that the cheapest power in the world is useless without a cable to carry it. Our grid was laid out for coal, and it runs in the wrong direction for almost everything that we now want to build.',
        'Fixing that means pylons, and pylons mean angry meetings in village halls in marginal seats. I suspect that this is why the word was not spoken once all evening.',
        'The best moment belonged to a welder in the audience, who asked what would become of his job at the coal plant. He deserved a date, a wage and the name of an employer. He was given a leaflet’s worth of sympathy from either side.',
        'We should stop grading these evenings as if they were boxing matches. The useful test is whether a voter knows anything at the end that she did not know at the start.',
        'The leaders meet again in two weeks. My advice to the moderator is to ask one question, how it will be paid for, and to keep asking until somebody answers.',
      ],
      ageMinutes: 450,
    },
  ],
};
