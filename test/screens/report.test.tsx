import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { suspendApp } from '../support/deviceEvents';
import { buildDayRecord, buildMedicine, buildMovement } from '../support/factories';
import { renderUnlockedApp } from '../support/patternLock';
import { renderApp, TODAY } from '../support/renderApp';
import { flushUpdates, pressButton, pressControl } from '../support/userActions';

const SHARE_LABEL = 'Create and share PDF';
const RECENT_ENTRY = buildMovement(TODAY, { notes: 'After lunch' });
const OLD_ENTRY = buildMovement('2026-11-01', { notes: 'On holiday' });

function renderReport(entries = [RECENT_ENTRY, OLD_ENTRY]) {
  return renderApp('/settings/report', { entries });
}

test('summarizes the last 30 days by default', async () => {
  await renderReport();

  expect(screen.getByText('Dec 11, 2026 – Jan 9, 2027')).toBeVisible();
  expect(screen.getByText('1 logged day, 1 movement')).toBeVisible();
});

test('the summary follows the range', async () => {
  await renderReport();

  await pressControl('radio', '90 days');

  expect(screen.getByText('Nov 1, 2026 – Jan 9, 2027')).toBeVisible();
  expect(screen.getByText('2 logged days, 2 movements')).toBeVisible();
});

test('shares a PDF that is named with the current date', async () => {
  const { files } = await renderReport();

  await pressButton(SHARE_LABEL);

  expect(files.printPdf).toHaveBeenCalledWith({
    fileName: 'fennel-report-2027-01-09.pdf',
    html: expect.stringContaining('After lunch'),
  });
});

test('shares the selected range', async () => {
  const { files } = await renderReport();
  await pressControl('radio', '90 days');

  await pressButton(SHARE_LABEL);

  expect(files.printPdf.mock.lastCall[0].html).toContain('On holiday');
});

test.each([
  ['Include notes', ['Period', 'Senna']],
  ['Include period', ['Stayed home', 'Senna']],
  ['Include medicines', ['Stayed home', 'Period']],
])('switching off "%s" leaves %j', async (switchLabel, expectedTexts) => {
  const answers = { note: 'Stayed home', factors: ['period'], medicineIds: ['medicine-Senna'] };
  const { files } = await renderApp('/settings/report', {
    dayRecords: [buildDayRecord(TODAY, answers)],
    medicines: [buildMedicine('Senna')],
  });
  await pressControl('switch', switchLabel);

  await pressButton(SHARE_LABEL);

  const [{ html }] = files.printPdf.mock.lastCall;
  const printedTexts = ['Stayed home', 'Period', 'Senna'].filter((text) => html.includes(text));
  expect(printedTexts).toEqual(expectedTexts);
});

test('a range with only day records can be shared', async () => {
  await renderApp('/settings/report', { dayRecords: [buildDayRecord(TODAY, { bellyPain: 3 })] });

  expect(screen.getByText('1 day with symptoms or notes')).toBeVisible();
  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeEnabled();
});

test('a range without entries has no share button', async () => {
  await renderReport([OLD_ENTRY]);

  await pressControl('radio', '14 days');

  expect(screen.getByText('Nothing logged in the last 14 days')).toBeVisible();
  expect(screen.queryByRole('button', { name: SHARE_LABEL })).toBeNull();
});

test('"Go to Home" closes the screen and selects the Home tab', async () => {
  await renderApp('/settings');
  act(() => router.push('/settings/report'));
  await flushUpdates();

  await pressButton('Go to Home');

  expect(screen.getByLabelText('Home')).toBeSelected();
  expect(router.canDismiss()).toBe(false);
});

test('disables the button while sharePdf is pending', async () => {
  const { files } = await renderReport();
  files.sharePdf.mockReturnValue(new Promise(() => {}));

  await pressButton(SHARE_LABEL);

  expect(screen.getByRole('button', { name: 'Creating report…' })).toBeDisabled();
});

test('announces no success after the share sheet closes', async () => {
  const { accessibility } = await renderReport();

  await pressButton(SHARE_LABEL);

  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeEnabled();
  expect(accessibility.announceMessage).not.toHaveBeenCalled();
});

test('shows an error when sharing is unavailable', async () => {
  const { files } = await renderReport();
  files.sharePdf.mockResolvedValue('unavailable');

  await pressButton(SHARE_LABEL);

  expect(screen.getByText('Sharing isn’t available on this phone')).toBeVisible();
});

test('shows an error when sharePdf rejects', async () => {
  const { files } = await renderReport();
  files.sharePdf.mockRejectedValue(new Error('shareAsync failed'));

  await pressButton(SHARE_LABEL);

  expect(screen.getByText('Could not create the file, try again')).toBeVisible();
});

test('a retry clears the error', async () => {
  const { files } = await renderReport();
  files.sharePdf.mockRejectedValueOnce(new Error('shareAsync failed'));
  await pressButton(SHARE_LABEL);

  await pressButton(SHARE_LABEL);

  expect(files.sharePdf).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('Could not create the file, try again')).toBeNull();
});

test('shares nothing if the app locks during printing', async () => {
  const { files } = await renderUnlockedApp({ entries: [RECENT_ENTRY] });
  act(() => router.push('/settings/report'));
  await flushUpdates();
  let resolvePrint;
  files.printPdf.mockReturnValueOnce(new Promise((resolve) => (resolvePrint = resolve)));
  await pressButton(SHARE_LABEL);

  await suspendApp(61_000);
  resolvePrint('file:///cache/report.pdf');
  await flushUpdates();

  expect(files.sharePdf).not.toHaveBeenCalled();
});
