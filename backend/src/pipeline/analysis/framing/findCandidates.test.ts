import { describe, expect, it } from 'vitest';
import { findCandidates } from './findCandidates';

function listFeatures(headline) {
  return findCandidates(headline).flatMap(({ features }) => features);
}

describe('findCandidates', () => {
  it.each(['sidestep', 'sidesteps', 'demeaned', 'fabricating', 'falsified', 'snubbed'])(
    'recognises "%s" as a form of a listed verb',
    (verb) => {
      expect(listFeatures(`Mayor ${verb} it`)).toContain('list:faultVerb');
    },
  );

  it.each(['Democrat', 'Labour', 'Ursula von der Leyen', 'Israel', 'Migrant'])(
    'gives "%s" the features of any other name',
    (name) => {
      expect(listFeatures(`Why ${name}’s Plan Is Unfair`)).toEqual(listFeatures('Why Voss’s Plan Is Unfair'));
    },
  );

  it('takes no context from attributed words', () => {
    expect(listFeatures('Hapless minister says he should stay')).not.toContain('word:should');
  });
});
