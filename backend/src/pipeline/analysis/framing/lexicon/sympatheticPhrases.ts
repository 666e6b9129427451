import type { PhraseLists } from './phraseLists';

export const SYMPATHETIC_PHRASES: PhraseLists = {
  framing: 'sympathetic',
  strong: `
    a true/national/american/real hero/patriot/leader, admirable, against all/the odds, anguished, awe-inspiring,
    beacon/ray/glimmer of hope, beloved, big-hearted, brave, bravely, bravery, breath of fresh air, champion of/for,
    courageous, courageously, dare/dares to hope/dream, dazzles, defies/defied/defying the odds,
    deserve/deserves better/credit/praise/respect/justice/thanks, did/does/doing the right thing, dignified, distraught,
    fighting/fights for his/her/their life/lives, gallant, gets/got it right, grief-stricken, gut-wrenching, hard-won,
    hard-working, hardworking, heart-rending, heart-warming, heart-wrenching, heartbreaking, heartbroken, heartfelt,
    heartwarming, heartwrenching, hero dog/cop/teacher/nurse/pilot/officer/dad/mom, heroic, heroically, heroism,
    historic/huge/big/major/stunning win/victory/triumph for, in defense/defence/praise of, indomitable,
    innocent victims/children/lives, inspirational, inspiring, is/was/are/were right to/about, leads/lead by example,
    left to die/fend, long overdue, long-suffering, masterclass, masterful, masterstroke, miraculous, much-needed,
    plight, plucky, poignant,
    powerful/moving/touching/emotional/tearful/rousing/eloquent/impassioned
    speech/tribute/message/plea/testimony/moment/moments/farewell/letter/reunion/story/stories/return/words,
    principled,
    remarkable/incredible/extraordinary/amazing life/legacy/journey/recovery/courage/story/comeback/achievement,
    right side of history, ripped/torn from, rock star, selfless, stands/stood tall, stirring speech, thank you,
    tireless, tirelessly, torn apart, trailblazer, trailblazing, triumphant, unsung, uplifting, valiant, visionary,
    voice of reason, weary/desperate/grieving/devastated/shattered families/parents/mother/father/residents/survivors,
    win/victory for democracy/freedom/justice/workers/women/families/liberty, wows,
    wrongly/unfairly/unjustly accused/blamed/maligned/targeted/jailed,
  `,
  weak: `
    agony, amazing, anguish, beautiful, bold, breathtaking, brilliant, celebrate, common sense, common-sense,
    commonsense, compassion, compassionate, courage, decency, deserve, deserves, dignity, dream, emotional,
    extraordinary, fearless, forgotten, generous, genius, grace, grief, grieving, groundbreaking, harrowing, heartbreak,
    hero, heroes, historic, hope, icon, impressive, incredible, kindness, legend, legendary, magnificent, miracle,
    ordeal, pioneer, pioneering, proud, refreshing, remarkable, resilience, resilient, sacrifice, sensible, shines,
    smart, solidarity, spectacular, strength, stunning, success, suffering, tearful, tragic, triumph, vindicated,
    vindication, vulnerable, wise, wonderful,
  `,
};
