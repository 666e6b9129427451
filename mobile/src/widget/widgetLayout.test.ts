import { computeWidgetLayout } from './widgetLayout';

it.each([
  { height: 110, fontScale: 1, expected: { rowCount: 3, lineCount: 1 } },
  { height: 170, fontScale: 1, expected: { rowCount: 3, lineCount: 2 } },
  { height: 170, fontScale: 2, expected: { rowCount: 3, lineCount: 1 } },
  { height: 300, fontScale: 1, expected: { rowCount: 5, lineCount: 2 } },
  { height: 300, fontScale: 2, expected: { rowCount: 3, lineCount: 3, fontScale: 1.3 } },
  { height: 700, fontScale: 1, expected: { rowCount: 5, lineCount: 3 } },
])('fits $expected into height $height at font scale $fontScale', ({ height, fontScale, expected }) => {
  expect(computeWidgetLayout(height, fontScale)).toMatchObject(expected);
});
