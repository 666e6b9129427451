/** Words that can belittle. */
export const MOCKERY_WORDS = `
  absurd, amusing, apparently, awkward, baffle, baffling, bemused, bizarre, blip, bluff, boring, brag, bromide,
  bumbling, cartoonish, circus, cliche, clown, cosplay, crank, cringe, cringey, cry, cute, dreamland, dubious, dud,
  dull, eccentric, fad, fanciful, fizzle, flimsy, flop, fluff, folly, forgettable, freak, fret, fringe, frivolous, fuss,
  gaffe, gimmick, goof, grumble, gush, hilarious, hoax, huff, humiliated, hype, illusion, imaginary, insignificant,
  ironic, irony, irrelevant, joke, lame, lampoon, laugh, lecture, limp, long-shot, meandering, meltdown, mere, merely,
  mirage, moan, muddle, myth, negligible, nitpick, obsessed, odd, oops, overstated, panic, parody, peculiar,
  performative, perplexing, petty, predictable, predictably, premature, pretend, punchline, puny, puzzling, quaint,
  quirky, quixotic, rambling, rant, ridicule, roast, sad, schooled, self-proclaimed, self-styled, shrug, skewer, snafu,
  snooze, spectacle, spout, sputter, squabble, squirm, strange, stunt, supposedly, symbolic, tangent, theatrics,
  trifling, trivial, troll, trolled, tweetstorm, underwhelming, unimpressive, utopian, vanity, wacko, weird, whimper,
  whoops, wild, yawn, zany,
`;

/** Words that can praise. */
export const PRAISE_WORDS = `
  acclaimed, accomplished, accomplishment, achievement, admirable, adorable, amazing, astonishing, audacious, awesome,
  beautiful, best, blessing, bold, boon, bravo, brilliant, charming, clever, commendable, common-sense, commonsense,
  compassion, compassionate, compelling, competent, conscience, courage, crusader, daring, dazzling, decency, decent,
  defiant, delight, delightful, deserve, deserved, devoted, devotion, dignity, elegant, empathy, encouraging, enduring,
  epic, excellent, exceptional, exemplary, exhilarating, extraordinary, fabulous, fairytale, faithful, fantastic,
  fearless, finest, flourish, forceful, generous, genius, gentle, glory, good, gorgeous, gratitude, great, greatest,
  greatness, grit, groundbreaking, heal, hero, heroes, heroine, honest, honorable, hopeful, humble, icon, iconic,
  impassioned, impressive, incredible, ingenious, inspiration, inspire, joyful, joyous, kindness, legendary, lifeline,
  lifesaving, lovely, loving, magical, magnificent, marvelous, masterclass, masterpiece, mighty, miracle, momentous,
  monumental, moving, noble, optimism, outstanding, passionate, patriotic, perfect, perseverance, phenomenal, pioneer,
  pioneering, powerful, pragmatic, praiseworthy, proud, prudent, radiant, reasonable, redemption, refreshing,
  remarkable, resilience, resilient, resolute, resounding, righteous, rightly, roaring, rousing, sacrifice, savior,
  savvy, sensational, sensible, shine, shrewd, sincere, solidarity, sparkling, spectacular, spirited, splendid,
  statesman, stellar, stirring, stunning, sublime, sweet, talented, tenacious, terrific, thoughtful, thrilling, thrive,
  touching, towering, transformative, triumph, underdog, unstoppable, valor, vibrant, victorious, vindicated,
  vindication, wisdom, wise, wonderful, worthy,
`;

/** Words that can invite compassion. */
export const COMPASSION_WORDS = `
  agonizing, agony, anguish, battered, beg, beleaguered, bereaved, besieged, brunt, caged, cherish, cry, despair,
  desperate, destitute, devastated, distress, emotional, endure, exhausted, forgotten, forsaken, fragile, frightened,
  grief, grieve, grieving, hardship, harrowing, haunted, heartbreak, hopeless, hungry, impoverished, innocent, languish,
  limbo, lonely, marginalized, misery, mourn, mourning, nightmare, ordeal, orphaned, overlooked, pain, painful,
  persecuted, plight, powerless, reeling, scarred, shattered, somber, sorrow, starving, struggle, struggling, suffer,
  suffering, tearful, tears, terrified, torment, tragedy, tragic, trapped, trauma, traumatized, uprooted, voiceless,
  weary, weep, wrenching,
`;

/** Words that can heighten fear. */
export const FEAR_WORDS = `
  abyss, alarm, alarming, anarchy, annihilate, bedlam, beware, bleak, bombshell, brace, breakdown, brink, calamity,
  carnage, catastrophe, catastrophic, chaos, collapse, combustible, conflagration, contagion, crater, creeping,
  crippling, crisis, crumble, crushing, danger, dangerous, dark, deluge, demise, destroy, devastate, devastating,
  devour, dire, disaster, disturbing, doom, doomed, doomsday, dread, engulf, erupt, existential, exodus, explode,
  explosive, extinction, fear, fearsome, ferocious, firestorm, freefall, frenzy, fury, grim, grisly, gruesome, havoc,
  hell, horde, horrific, horror, implode, implosion, inferno, insidious, jeopardy, loom, looming, lurk, mayhem,
  meltdown, menace, menacing, monster, obliterate, onslaught, overrun, overwhelm, pandemonium, panic, peril, perilous,
  plague, plummet, precipice, rage, raging, rampage, rampant, ravage, reckoning, runaway, scare, scourge, shock,
  shocking, shockwave, sinister, skyrocket, specter, spectre, spiral, spook, staggering, startling, swamp, swarm,
  tailspin, teeter, terrify, tsunami, turmoil, unleash, unravel, unstoppable, unthinkable, upheaval, vortex, worry,
  worrying, wrath,
`;
