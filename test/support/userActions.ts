import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DESTRUCTIVE_CONFIRM_DELAY_MS } from '@/components/ui/ConfirmDialog';

const FRAME_DURATION_MS = 17;
const FLUSH_FRAME_COUNT = 3;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs enough frames for a write, the reads that it triggers and their renders. */
export async function flushUpdates() {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex += 1) {
    await advanceTime(FRAME_DURATION_MS);
  }
}

export async function pressControl(role: string, name: string | RegExp, container = screen) {
  const control = container.getByRole(role, { name });
  if (role === 'switch') {
    // A native switch handles the touch itself and reports its new value.
    fireEvent(control, 'valueChange', !control.props.accessibilityState.checked);
  } else {
    await userEvent.press(control);
  }
  await flushUpdates();
}

/** Waits out the delay of a destructive confirm button, as a user who reads the dialog does. */
export async function pressButton(name: string | RegExp) {
  if (screen.queryByRole('button', { name, disabled: true })) {
    await advanceTime(DESTRUCTIVE_CONFIRM_DELAY_MS);
  }
  await pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl(Platform.select({ ios: 'button', android: 'tab' }), name);
}

export async function typeText(label: string, text: string) {
  await userEvent.type(screen.getByLabelText(label), text);
}

export function pickDateTime(label: string, localDateTime: string) {
  fireEvent.changeText(screen.getByLabelText(label), localDateTime);
}
