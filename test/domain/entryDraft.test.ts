import {
  applyDurationInput,
  applyPickedDate,
  applyPickedTime,
  createEntryDraft,
  findEntryDraftError,
} from '@/domain/entryDraft';
import { createTimeZone } from '@/services/clock';

import { buildMovement } from '../support/factories';

const NEW_YORK = createTimeZone('America/New_York');

function pickTime(occurredAt: string, pickedTime: string, now: string) {
  const draft = createEntryDraft(
    'existing',
    buildMovement(occurredAt.slice(0, 10), { occurredAt }),
  );
  return applyPickedTime(draft, pickedTime, now, NEW_YORK).occurredAt;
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
])('resolves the UTC offset of a time picked %s', (_name, occurredAt, now, expected) => {
  expect(pickTime(occurredAt, expected.slice(0, 19), now)).toBe(expected);
});

describe('a movement with an unknown time', () => {
  const now = '2027-01-09T09:00:00-05:00';
  const draft = createEntryDraft(
    'existing',
    buildMovement('2027-01-09', { occurredAt: '2027-01-09T12:00:00-05:00', timeUnknown: true }),
  );

  test('keeps it unknown when a date is picked', () => {
    expect(applyPickedDate(draft, '2027-01-05T12:00:00', now, NEW_YORK)).toMatchObject({
      occurredAt: '2027-01-05T12:00:00-05:00',
      timeUnknown: true,
    });
  });

  test('gains the picked time', () => {
    expect(applyPickedTime(draft, '2027-01-09T07:30:00', now, NEW_YORK)).toMatchObject({
      occurredAt: '2027-01-09T07:30:00-05:00',
      timeUnknown: false,
    });
  });

  test('keeps a picked time when a date is picked afterwards', () => {
    const entry = applyPickedTime(draft, '2027-01-09T07:30:00', now, NEW_YORK);

    expect(
      applyPickedDate({ ...draft, entry }, '2027-01-05T07:30:00', now, NEW_YORK).occurredAt,
    ).toBe('2027-01-05T07:30:00-05:00');
  });

  test('rejects a future time that equals the stored one', () => {
    const entry = applyPickedTime(draft, '2027-01-09T12:00:00', now, NEW_YORK);

    expect(findEntryDraftError({ ...draft, entry }, now)).toBe(
      'That time is in the future. Choose an earlier one.',
    );
  });
});

describe('an imported duration of five hours', () => {
  const now = '2027-01-09T13:00:00-08:00';
  const draft = createEntryDraft('existing', buildMovement('2027-01-09', { durationSec: 18_000 }));

  test('is valid while it is not edited', () => {
    expect(findEntryDraftError(draft, now)).toBeNull();
  });

  test('cannot be typed', () => {
    const editedDraft = applyDurationInput(draft, { minutes: '300', seconds: '' });

    expect(findEntryDraftError(editedDraft, now)).toBe('Correct the duration, or leave it empty.');
  });
});
