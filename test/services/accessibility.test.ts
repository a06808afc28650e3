import { AccessibilityInfo } from 'react-native';

import { deviceAccessibility } from '@/services/accessibility';

test.each([
  [true, false, true],
  [false, true, true],
  [false, false, false],
])(
  'Android contrast %s and iOS contrast %s give isHighContrast %s',
  async (androidValue, iosValue, expected) => {
    AccessibilityInfo.isHighTextContrastEnabled.mockResolvedValue(androidValue);
    AccessibilityInfo.isDarkerSystemColorsEnabled.mockResolvedValue(iosValue);

    expect(await deviceAccessibility.readPreferences()).toMatchObject({ isHighContrast: expected });
  },
);

test('queues an announcement behind the current speech', () => {
  deviceAccessibility.announceMessage('Foods saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Foods saved',
    { queue: true },
  );
});

test('unsubscribing removes the three preference listeners', () => {
  const remove = jest.fn();
  AccessibilityInfo.addEventListener.mockReturnValue({ remove });
  const unsubscribe = deviceAccessibility.subscribeToPreferences(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(3);
});
