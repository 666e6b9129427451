export const splitWordList = (text: string) => text.trim().split(/\s+/);

/** Function words, and the words with which outlets present any story. */
export const STOP_WORDS = new Set(
  splitWordList(`
    about above after again against ahead all also am amid an and any are as at be because been before being below
    between both but by can could did didn do does doesn doing don down during each few for from further had has have
    having he her here hers him his how if in into is isn it its just ll me more most my no nor not now of off on once
    only or other our out over own re same she should so some such than that the their them then there these they this
    those through to too under until up us ve very was we were what when where which while who whom why will with would
    you your get gets know may might one
    article articles breaking exclusive htm html latest live new news report reports said say says stories story update
    updates video watch
  `),
);

/** Words that name the same thing in news text, as `variant:canonical`. */
export const EQUIVALENT_WORDS = new Map(
  splitWordList(`
    afghan:afghanistan america:usa american:usa britain:uk british:uk canadian:canada chinese:china cuban:cuba
    danish:denmark dutch:netherlands egyptian:egypt eu:europe european:europe french:france greek:greece haitian:haiti
    indian:india iranian:iran iraqi:iraq irish:ireland israeli:israel italian:italy japanese:japan kenyan:kenya
    kiev:kyiv korean:korea lebanese:lebanon libyan:libya mexican:mexico nepali:nepal norwegian:norway polish:poland
    russian:russia scottish:scotland spanish:spain sudanese:sudan swedish:sweden swiss:switzerland syrian:syria
    thai:thailand turkish:turkey turkiye:turkey welsh:wales yemeni:yemen
    bn:billion dem:democrat gop:republican quake:earthquake blaze:fire blast:explosion defence:defense centre:center
    dead:kill death:kill die:kill died:kill quit:resign unveil:launch
  `).map((pair) => pair.split(':') as [string, string]),
);

/** Phrases that some outlets spell out and others abbreviate. */
export const ABBREVIATIONS: Record<string, string> = {
  'artificial intelligence': 'ai',
  'chief executive': 'ceo',
  'european union': 'eu',
  'federal reserve': 'fed',
  'prime minister': 'pm',
  'united kingdom': 'uk',
  'united nations': 'un',
  'united states': 'usa',
};
