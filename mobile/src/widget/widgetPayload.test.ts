import { widgetCacheSchema, widgetFeedSchema } from '@elsesaid/domain';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import feed from './widgetFeed.fixture.json';

const cache = { ...feed, updatedAt: Date.parse('2027-01-10T09:30:00Z') };
const swiftSource = readFileSync(join(__dirname, '../../targets/widget/WidgetFeed.swift'), 'utf8');

function readSwiftFields(typeName) {
  const [, body] = new RegExp(`^struct ${typeName}: Codable.*\\n([^]*?)^}`, 'm').exec(swiftSource);
  return Object.fromEntries([...body.matchAll(/^ +let (\w+): (\S+)/gm)].map(([, name, type]) => [name, type]));
}

function inferSwiftType(value) {
  if (Array.isArray(value)) return '[WidgetItem]';
  return { string: 'String', number: expect.stringMatching(/^(Int|Double)$/) }[typeof value];
}

it('parses the fixture with the zod schemas, which have no other field', () => {
  expect(widgetFeedSchema.required().parse(feed)).toEqual(feed);
  expect(widgetCacheSchema.required().parse(cache)).toEqual(cache);
});

it.each([
  { typeName: 'WidgetItem', value: feed.items[0] },
  { typeName: 'WidgetFeed', value: feed },
  { typeName: 'WidgetCache', value: cache },
])('gives the Swift type $typeName exactly the fixture’s fields', ({ typeName, value }) => {
  const expectedFields = Object.entries(value).map(([name, fieldValue]) => [name, inferSwiftType(fieldValue)]);
  expect(readSwiftFields(typeName)).toEqual(Object.fromEntries(expectedFields));
});
