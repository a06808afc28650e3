import { act } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import { flushUpdates } from './userActions';

/** Replaces `addEventListener` of `emitter` and returns the live set of its listeners. */
function captureListeners(emitter, capturedEventName: string) {
  const listeners = new Set();
  emitter.addEventListener = (eventName, listener) => {
    if (eventName === capturedEventName) {
      listeners.add(listener);
    }
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const appStateListeners = captureListeners(AppState, 'change');
const backListeners = captureListeners(BackHandler, 'hardwareBackPress');

beforeEach(() => {
  AppState.currentState = 'active';
});

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

/** Moves the clock by `durationMs` while the app is in the background, where no timer runs. */
export async function suspendApp(durationMs: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

export async function tapNotification({ notifications }, reminderId: string) {
  await act(async () => notifications.emitTap(reminderId));
  await flushUpdates();
}

export async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}
