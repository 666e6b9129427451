/** Fixed terms in which a loaded word is literal, in the format of `PhraseLists`. */
export const LITERAL_PHRASES = `
  animal/child cruelty, bad weather/loan/loans/debt, cruelty to animals, disaster aid/declaration/relief/response/zone,
  engine/heart/kidney/liver/organ/power/system/bank failure, failed coup/test/launch, false alarm/positive/statements,
  horror film/movie, ice/sea caves, incompetent to stand, lie/lies/lying in state/repose, lie detector, natural disaster,
  nuclear/toxic/plastic/food waste, panic attack/attacks/buying, pension scheme, ponzi scheme,
  reckless driving/driver/endangerment/homicide/conduct, toxic fumes/chemicals/gas, war on drugs/terror, wrong way,
`;
