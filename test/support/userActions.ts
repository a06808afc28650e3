import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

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
  await userEvent.press(container.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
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
