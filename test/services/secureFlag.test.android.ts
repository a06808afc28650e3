import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import { deviceScreenPrivacy } from '@/services/screenPrivacy';

jest.mock('expo-screen-capture');

test('releases the earlier request first, so that a recreated activity gets FLAG_SECURE', async () => {
  const calls = [];
  allowScreenCaptureAsync.mockImplementation(async () => calls.push('allow'));
  preventScreenCaptureAsync.mockImplementation(async () => calls.push('prevent'));

  deviceScreenPrivacy.setProtection(true);
  await new Promise(setImmediate);

  expect(calls).toEqual(['allow', 'prevent']);
});
