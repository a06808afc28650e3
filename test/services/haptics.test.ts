import { impactAsync, selectionAsync } from 'expo-haptics';

import { deviceHaptics } from '@/services/haptics';

jest.mock('expo-haptics');

test('a save plays a light impact', () => {
  deviceHaptics.playImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a selection plays the selection feedback', () => {
  deviceHaptics.playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
