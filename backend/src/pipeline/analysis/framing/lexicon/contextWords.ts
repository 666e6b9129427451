/**
 * The only words outside the lexicon that influence a label: function words and words that tell a report from a
 * comment. None names a person, party, country or social group.
 */
export const CONTEXT_WORDS = new Set(
  `
  a about acknowledges actually after again against agenda all already amid an analysis and announces another appeals
  approves are aren't arrested arrives as asks at attacks back backlash be because been before begins big bill billion
  but by can can't case charged charges check column confirms considers could court day dead deal decision defends
  delays despite did dies discuss do does doesn't don't down drops during editorial ends even ever every expected
  experts faces fact files finally fired first for from gets getting goes going had has have he her here here's his
  history hits holds honors how i idea ideas if in injured inquiry into is isn't it it's its judge just keep keeps
  killed kills last latest launches law lawsuit let's like live makes making me means meets might million mocks more
  most much must my names needs never new next no not nothing now of off offers on only opens opinion or orders our out
  over own passes picks plan plans pleads pledges policy poll prices probe promises proposes proves question questions
  raises real really reason record rejects releases report reports researchers resigns responds response returns reveals
  review rises rules ruling said sales say says scientists seeks sends set shares she should shows signs so speech still
  stocks story strategy study sues survey targets testifies than thanks that the their them there there's these they
  this those time to too trial tries truth trying unveils up update updates very video vote votes wants was watch way we
  week were what when while who why wins with won't would year years yet you your
  `
    .trim()
    .split(/\s+/),
);
