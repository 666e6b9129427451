/** Fixed terms in which a loaded word is literal. */
export const LITERAL_PHRASES = `
  animal/child cruelty, bad weather/loan/loans/debt, brave new world, cruel and unusual, cruelty to animals,
  dangerous driving, deceptive practices/advertising/marketing, deceptive trade/business practices,
  dereliction of duty charge/charges, disaster aid/declaration/relief/response/zone,
  engine/heart/kidney/liver/organ/power/system/bank failure, failed coup/test/launch, incompetent to stand,
  indecent assault/exposure/images, lies/lying in state/repose, malign influence, natural disaster,
  obscene material/images, outburst flood, reckless driving/driver/endangerment/homicide/conduct/manslaughter,
  scary movie, self-inflicted gunshot/wound, toxic fumes/chemicals/gas/waste, war on drugs/terror, wrong way,
  fast/slow moving, flash mob, lie/lies ahead/down, proud boys, waffle house,
`;
