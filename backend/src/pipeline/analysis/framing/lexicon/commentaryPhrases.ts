/** Idioms of commentary that can blame. */
export const CRITICAL_COMMENTARY = `
  about-face, adrift, apathy, apoplectic, bad look, big government, blames everyone, bows/bowed to, brushes/brushed off,
  can't be bothered, can't/cannot defend/govern/trust/explain/fix/save, changes/changed its/their tune,
  collective punishment, conspiracy theory/theories/theorist, cook/cooks/cooked up, dark side/day,
  do your/its/their job, does/doing nothing, doesn't/don't care/help, doesn't/don't hold up,
  fails/failed/failing to, falls/falling apart, finally admit/admits, forced to admit, free pass, gets/get/got wrong,
  ginned/gins up, goes/gone rogue, grandstand/grandstands, heavy hand, hidden cost/costs,
  hold/holds/holding us/america/children hostage, in over his/her/their head/heads, is/are no friend,
  is/are not working/enough/helping, isn't/aren't enough/helping/serious, jam/jams through, jets off,
  keeps/keep changing/losing/failing/defending/ignoring/getting/making,
  lack of transparency/leadership/accountability/courage, lays/laid bare, less safe, letting us down, makes no sense,
  more harm than good, needs/need to stop, never about, no justification/excuse/plan/strategy/endgame/shame,
  no one read, not the answer/solution/way, out of control, out to dry, own fault, paying the price, picks/pick a fight,
  pounce/pounces, put/puts/putting lives at risk, quietly, refuses/refuse/refused to, rosy,
  run/runs cover, seize/seizes on, solves nothing, speaks volumes, stay/stays silent,
  stop making/trying/treating/playing/ignoring, tax-and-spend, too little, two-tiered, under the guise,
  voter suppression, waging war, whims, with impunity, won't admit/save/work/help/fix/solve,
`;

/** Idioms of commentary that can belittle. */
export const DISMISSIVE_COMMENTARY = `
  apology tour, bicker/bickers, big nothing, butt of, calm down, clutch their pearls, cry/cries wolf, daydream,
  didn't/doesn't go well, does/did not go well, don't expect much, don't get excited, don't hold your breath,
  drop in the bucket/ocean, facepalm, fairy tale, gets dragged/mauled/torched, going/goes nowhere, hardly anyone,
  here we go again, letdown, loses/lose its/their mind, lovefest, make-believe, mostly symbolic/hype, nobody wants,
  not aged well, nothing new, old news, only a handful, overdone, overpriced, photo op, self-own/self-owns, show vote,
  shrill, slap on the wrist, sparsely attended, talking shop, tedious, that never came, thin gruel, throws/throw a fit,
`;

/** Idioms of commentary that can praise or defend. */
export const SYMPATHETIC_COMMENTARY = `
  at long last, broke/breaks barriers, captivates, don't blame, dying wish, eminently qualified,
  fight/fights to hang on, has/have a point, is/are good for, keeps his/her word, let them stay,
  makes/make us/america stronger/safer/better, never backed down, nowhere to turn, pay/pays the price,
  rises/rose to the occasion, risked everything, risked his/her/their life/lives, searing, steals the show, thankfully,
  the right decision/way, three cheers, unforgettable,
`;

/** Idioms of commentary that can heighten fear. */
export const ALARMIST_COMMENTARY = `
  about to burst, be afraid, darkest, faster/closer/worse than you think, flesh-eating, from hell, going broke,
  no one is ready, one step from, only the beginning, pandora's box, scariest, sliding toward/towards, stalks,
  storm clouds, surveillance state, the next pandemic/crash/war, threatens/threaten to engulf, tidal wave,
`;
