import type { SampleEvent } from '../sampleNewsTypes';

export const HOSPITAL_WAITING_TIMES: SampleEvent = {
  category: 'health',
  articles: [
    {
      outletId: 'northwire',
      slug: 'court-orders-waiting-time-data',
      title: 'Court orders release of hospital waiting-time data',
      description:
        'The High Court has given the Health Ministry 30 days to publish waiting times for surgery at every public hospital.',
      paragraphs: [
        'The High Court has ordered the Health Ministry to publish waiting times for surgery at every public hospital, ending a two-year dispute with a patients’ group.',
        'Judge Miriam Castell gave the ministry 30 days to release the data, which covers 84 hospitals. The ministry currently publishes only a national average.',
        '“Patients cannot make an informed choice about their care while this information is withheld,” Castell said in her ruling.',
        'The case was brought by Patients First, a charity that asked for the figures under freedom of information law. The ministry refused, arguing that hospitals record waiting times in different ways and that comparisons would mislead the public.',
        'The judge rejected that argument. She said that officials could publish notes on the limits of the data, and pointed out that they already used the same figures to rank hospital managers.',
        'About 410,000 patients are waiting for planned surgery, according to the latest national figures. The average wait is 19 weeks, with the longest queues for hip and knee replacements.',
        'The ministry said that it was studying the judgment and had not decided whether to appeal. Any appeal would have to be lodged before the deadline for publication.',
        'Doctors’ organisations have been divided over the case. Some support publication, while others fear that patients will desert hospitals that take on the most complicated operations, and that staff will follow them.',
      ],
      ageMinutes: 360,
    },
    {
      outletId: 'civic-ledger',
      slug: 'ministry-waiting-time-ruling',
      title: 'Ministry’s secrecy unravels as court orders release of hospital waiting times',
      description:
        'The Health Ministry spent $1.2 million fighting to withhold hospital waiting-time data that the High Court has now ordered it to publish.',
      paragraphs: [
        'The Health Ministry spent $1.2 million on lawyers to keep hospital waiting times from the public, according to documents filed in a case that it has now lost.',
        'The High Court gave the ministry 30 days to publish waiting times for surgery at 84 hospitals. Judge Miriam Castell rejected its argument that comparisons would mislead patients.',
        'A confidential memo revealed that delays in rural districts were triple those in the capital. The memo advised ministers against publishing the figures before the last election.',
        '“They knew where the longest queues were, and they chose not to tell the people standing in them,” said Ruth Adeyemi, director of Patients First, the charity that brought the case.',
        'The charity first asked for the data under freedom of information law two years ago. It was refused twice, and raised the money for the court action from small donations.',
        'About 410,000 patients are waiting for planned surgery. The ministry publishes only a national average, which stands at 19 weeks and has barely moved in a year.',
        'Opposition parties called on the health minister, Paul Renner, to explain to parliament who had seen the memo. His office said that it did not comment on advice from officials.',
        'The ministry has not decided whether to appeal. The court will rule separately on whether it must also pay the charity’s costs.',
      ],
      ageMinutes: 420,
    },
    {
      outletId: 'evening-courier',
      slug: 'patients-win-waiting-time-case',
      title: 'Brave patients win court fight for hospital waiting-time data',
      description:
        'Campaigners who waited years for surgery celebrated as the High Court ordered the Health Ministry to release hospital waiting times.',
      paragraphs: [
        'Patients who spent years in pain embraced on the steps of the High Court after a judge ordered the Health Ministry to publish waiting times for every public hospital.',
        'Among them was Edith Marlowe, a retired teacher who waited 26 months for a hip replacement. She learned only afterwards that a hospital an hour away could have treated her within weeks.',
        '“I lost two years of walking with my grandchildren, and nobody else should have to,” Marlowe said. She gave evidence from a wheelchair during the hearing.',
        'Judge Miriam Castell gave the ministry 30 days to release the data, which covers 84 hospitals. She rejected the argument that comparisons would mislead the public.',
        'The case was brought by Patients First, a charity run from a spare room by volunteers. It asked for the figures under freedom of information law two years ago and was refused.',
        'A confidential memo revealed that delays in rural districts were triple those in the capital. Marlowe lives in a hill village, far from the nearest surgical unit.',
        'About 410,000 patients are waiting for planned surgery. The charity plans to build a free website on which they can compare hospitals and ask their doctor for a transfer.',
        'The ministry said that it was studying the judgment and had not decided whether to appeal. Campaigners urged it to accept the result.',
      ],
      ageMinutes: 280,
    },
    {
      outletId: 'the-meridian',
      slug: 'hospitals-to-publish-waiting-times',
      title: 'Hospital waiting-time data must be released within 30 days, court rules',
      description:
        'Hospital managers are preparing to publish waiting times after the High Court ruled against the Health Ministry.',
      paragraphs: [
        'Public hospitals are preparing to publish their waiting times for surgery after the High Court ruled that the Health Ministry had no lawful reason to withhold them.',
        'Judge Miriam Castell gave the ministry 30 days to release the data for 84 hospitals. The case was brought by the charity Patients First under freedom of information law.',
        '“We have nothing to hide, but a league table without context will punish the hospitals that take the hardest cases,” said Anton Weiss, chair of the Hospital Managers’ Association.',
        'Hospitals do not all start the clock at the same moment. Some count from a family doctor’s referral, and others from the first appointment with a specialist, which can be months later.',
        'The ministry had argued that those differences would make comparisons misleading. The judge said that officials could explain them in notes published beside the figures.',
        'About 410,000 patients are waiting for planned surgery, and the average wait is 19 weeks. Patients already have the right to choose where they are treated, but few of them use it.',
        'The ministry spent $1.2 million on lawyers during the two-year case, court documents show. It said that it had not decided whether to appeal.',
        'Health economists said that publication tends to shorten the longest waits, because managers do not want to be seen at the bottom of a list. They cautioned that it does nothing to add surgeons or beds.',
      ],
      ageMinutes: 95,
    },
  ],
};
