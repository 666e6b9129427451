import { expect, it } from 'vitest';
import { isQueryIndexed } from './isQueryIndexed';

const CONFIG = {
  indexes: [
    {
      collectionGroup: 'stories',
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'isListed', order: 'ASCENDING' },
        { fieldPath: 'rankScore', order: 'DESCENDING' },
      ],
    },
  ],
  fieldOverrides: [{ collectionGroup: 'stories', fieldPath: 'headline', indexes: [] }],
};
const isListed = { fieldPath: 'isListed', kind: 'equal' };
const category = { fieldPath: 'category', kind: 'equal' };
const byRank = { fieldPath: 'rankScore', order: 'DESCENDING' };

it.each([
  { name: 'a declared match and sort', filters: [isListed], orders: [byRank], expected: true },
  { name: 'matches without a sort', filters: [isListed, category], orders: [], expected: true },
  { name: 'a further match', filters: [isListed, category], orders: [byRank], expected: false },
  { name: 'the opposite direction', filters: [isListed], orders: [{ ...byRank, order: 'ASCENDING' }], expected: false },
  {
    name: 'a match and a range',
    filters: [isListed, { fieldPath: 'updatedAt', kind: 'range' }],
    orders: [],
    expected: false,
  },
  { name: 'an exempt field', filters: [{ fieldPath: 'headline', kind: 'equal' }], orders: [], expected: false },
])('is $expected for $name', ({ filters, orders, expected }) => {
  expect(isQueryIndexed({ collectionId: 'stories', filters, orders }, CONFIG)).toBe(expected);
});
