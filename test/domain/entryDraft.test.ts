import { createEntryDraft, resolvePickedTime } from '@/domain/entryDraft';
import { createTimeZone } from '@/services/clock';

import { buildMovement } from '../support/factories';

const NEW_YORK = createTimeZone('America/New_York');

function pickTime(occurredAt: string, pickedTime: string, now: string) {
  const draft = createEntryDraft(
    'existing',
    buildMovement(occurredAt.slice(0, 10), { occurredAt }),
  );
  return resolvePickedTime(draft, pickedTime, now, NEW_YORK);
}

test.each([
  [
    'after the clocks go forward',
    '2027-03-14T00:40:00-05:00',
    '2027-03-14T09:00:00-04:00',
    '2027-03-14T08:30:00-04:00',
  ],
  [
    'after the clocks go back',
    '2027-11-07T00:40:00-04:00',
    '2027-11-07T09:00:00-05:00',
    '2027-11-07T09:30:00-05:00',
  ],
  [
    'within the repeated hour',
    '2027-11-07T01:40:00-05:00',
    '2027-11-07T09:00:00-05:00',
    '2027-11-07T01:20:00-05:00',
  ],
  [
    'that has passed only once in the repeated hour',
    '2027-11-07T01:05:00-05:00',
    '2027-11-07T01:10:00-05:00',
    '2027-11-07T01:50:00-04:00',
  ],
  [
    'on an entry from another zone',
    '2027-03-14T00:40:00+09:00',
    '2027-03-14T09:00:00-04:00',
    '2027-03-14T08:30:00+09:00',
  ],
])('a time picked %s gets the right offset', (_name, occurredAt, now, expected) => {
  expect(pickTime(occurredAt, expected.slice(0, 19), now)).toBe(expected);
});
