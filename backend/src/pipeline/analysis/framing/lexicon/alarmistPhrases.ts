import type { PhraseLists } from './phraseLists';

export const ALARMIST_PHRASES: PhraseLists = {
  framing: 'alarmist',
  strong: `
    about to get worse, alarming, all-out war, apocalypse, apocalyptic, armageddon, as we/you know it, be very afraid,
    bloodbath, brink of disaster/collapse/catastrophe/war/chaos/ruin/abyss, can/will only get worse, cataclysm,
    cataclysmic, chaos erupts/reigns/looms, chilling, could/can/will kill you/millions, could/may/might be next,
    death spiral/trap/knell, dire/grim/urgent warning, disaster waiting to happen, disaster/catastrophe looms, doomsday,
    dystopia, dystopian, end of the world/democracy/civilization/civilisation, existential threat/danger,
    fear/terror grips, flood/tsunami/invasion/horde/hordes/swarm of migrants/immigrants/refugees, frightening,
    grave danger/peril, hellish, hellscape, horrifying, hurtling toward/towards, impending doom/disaster/collapse,
    is/are coming for you/your, killer bug/virus/heat/storm/robots, killing you/us,
    looming disaster/catastrophe/collapse, market/economic/financial carnage/meltdown, monster storm/hurricane,
    much/far worse than you/we, mutant virus/strain, nightmare, nightmarish, no one is safe, nobody is safe, ominous,
    panic grips/spreads/erupts, perfect storm, petrifying, plunges/plunge/plunged/descends/descend/thrown into chaos,
    point of no return, powder keg, recipe for disaster, running out of time, scariest, scary,
    sends/send/sent/sending shock waves, sends/send/sent/sending shockwaves, should terrify/scare/worry/alarm/frighten,
    sleepwalking into, sparks/spark/sparking/triggers panic/terror,
    spirals/spiral/spiraling/spiralling/spinning out of control, terrifying, time bomb, time is running out, timebomb,
    tinderbox, toxic terror/cloud, under siege, world war iii/3/three, worst is yet to come,
    wreak/wreaks/wreaking havoc, ww3, wwiii,
  `,
  weak: `
    beware, brace, carnage, catastrophe, catastrophic, chaos, collapse, crippling, danger, deadly, devastating, dire,
    disturbing, doom, engulf, engulfed, engulfs, explodes, explosive, fear, free fall, freefall, grim, havoc, horror,
    looming, looms, lurking, mayhem, menace, on the brink, out of control, panic, peril, plague, rages, raging, rampant,
    ravages, shocking, skyrocket, skyrocketing, skyrockets, spiraling, spiralling, staggering, threat, turmoil, unleash,
    unleashes, unstoppable,
  `,
};
