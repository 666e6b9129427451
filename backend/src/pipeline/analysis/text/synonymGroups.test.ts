import { stemmer } from 'stemmer';
import { expect, it } from 'vitest';
import { SYNONYM_GROUPS } from './synonymGroups';

it('has no stem in two groups', () => {
  const stems = SYNONYM_GROUPS.flatMap((group) => [...new Set(group.split(' ').map((word) => stemmer(word)))]);
  expect(stems.filter((stem, index) => stems.indexOf(stem) !== index)).toEqual([]);
});
