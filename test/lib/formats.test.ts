import { expect, test } from '@jest/globals';

import { formatCostRange, formatDateTime, formatMonthRange } from '../../lib/formats';

test.each([
  [0, 999, '¥0–¥999'],
  [1000, 25_000, '¥1,000–¥25,000'],
  [100_000, 1_234_567, '¥100,000–¥1,234,567'],
])('formatCostRange(%i, %i) is %s', (minYen, maxYen, expected) => {
  expect(formatCostRange(minYen, maxYen)).toBe(expected);
});

test('equal costs are shown as one value', () => {
  expect(formatCostRange(3300, 3300)).toBe('¥3,300');
});

test('different months are shown as a range', () => {
  expect(formatMonthRange(2, 12)).toBe('2–12か月');
});

test('equal months are shown as one value', () => {
  expect(formatMonthRange(1, 1)).toBe('1か月');
});

test.each([
  ['2027年1月1日 0:05', new Date(2027, 0, 1, 0, 5)],
  ['2026年12月31日 23:59', new Date(2026, 11, 31, 23, 59, 59)],
])('formatDateTime gives the local time %s', (expected, localDate) => {
  expect(formatDateTime(localDate.toISOString())).toBe(expected);
});
