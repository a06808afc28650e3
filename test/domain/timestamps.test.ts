import * as fc from 'fast-check';

import {
  createTimestamp,
  getEpochMs,
  getTimestampForDay,
  resolveLocalDateTime,
} from '@/domain/timestamps';
import { createTimeZone } from '@/services/clock';

test.each([
  ['UTC', '2027-01-09T00:00:30+00:00'],
  ['Asia/Kathmandu', '2027-01-09T05:45:30+05:45'],
  ['America/St_Johns', '2027-01-08T20:30:30-03:30'],
])('a timestamp in %s is %s', (timeZoneName, expected) => {
  expect(
    createTimestamp(Date.parse('2027-01-09T00:00:30.500Z'), createTimeZone(timeZoneName)),
  ).toBe(expected);
});

test('a timestamp keeps its instant', () => {
  const timeZone = createTimeZone('Australia/Lord_Howe');
  const property = fc.property(fc.integer({ min: 1e9, max: 2e9 }), (epochSec) => {
    expect(getEpochMs(createTimestamp(epochSec * 1000, timeZone))).toBe(epochSec * 1000);
  });

  fc.assert(property, { seed: 3 });
});

test.each([
  ['America/Los_Angeles', '2026-03-08T01:30:00', '-08:00'],
  ['America/Los_Angeles', '2026-03-08T03:30:00', '-07:00'],
  ['Pacific/Auckland', '2026-09-27T01:30:00', '+12:00'],
  ['Pacific/Auckland', '2026-09-27T03:30:00', '+13:00'],
])('in %s the wall-clock time %s has offset %s', (timeZoneName, localDateTime, expectedOffset) => {
  expect(resolveLocalDateTime(localDateTime, createTimeZone(timeZoneName))).toBe(
    localDateTime + expectedOffset,
  );
});

test('a past day resolves to local noon', () => {
  const timestamp = getTimestampForDay(
    '2026-07-01',
    '2027-01-09T07:00:00-08:00',
    createTimeZone('America/Los_Angeles'),
  );

  expect(timestamp).toBe('2026-07-01T12:00:00-07:00');
});
