import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useHardwareBack } from '@/hooks/useScreen';
import { ServicesContext } from '@/hooks/useServices';

import { createFakeServices } from '../fakes/services';
import { pressHardwareBack } from '../support/deviceEvents';
import { advanceTime, pressButton, typeText } from '../support/userActions';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

function renderInHost(element) {
  jest.useFakeTimers();
  const services = createFakeServices();
  render(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
          <OverlayHost>{children}</OverlayHost>
        </SafeAreaProvider>
      </ServicesContext>
    ),
  });
}

function Dialog(props) {
  return (
    <ConfirmDialog
      title="Erase?"
      message="For good."
      confirmLabel="Erase"
      isDestructive
      {...props}
    />
  );
}

function NoteSheet({ initialNote = '', maxCharacterCount, ...sheetProps }) {
  const [note, setNote] = useState(initialNote);
  return (
    <Sheet title="Your day" dismissLabel="Skip" {...sheetProps}>
      <TextField
        label="Note"
        multiline
        value={note}
        maxCharacterCount={maxCharacterCount}
        onChangeText={setNote}
      />
    </Sheet>
  );
}

function BackHandlingScreen({ onBack }) {
  useHardwareBack(onBack);
  return null;
}

async function swipeSheetDown() {
  fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 300 }]);
  await advanceTime(300);
}

describe('a destructive confirm button', () => {
  test('ignores the second tap of a double tap', async () => {
    const onConfirm = jest.fn();
    renderInHost(<Dialog onConfirm={onConfirm} />);
    await advanceTime(300);

    await userEvent.press(screen.getByRole('button', { name: 'Erase' }));

    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('is enabled after 500 ms', async () => {
    renderInHost(<Dialog />);

    await advanceTime(500);

    expect(screen.getByRole('button', { name: 'Erase' })).toBeEnabled();
  });

  test('is disabled again when only the title changes', async () => {
    renderInHost(<Dialog />);
    await advanceTime(500);

    screen.rerender(<Dialog title="Really erase?" />);

    expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
  });
});

describe('a sheet with unsaved changes', () => {
  test.each([
    ['Back', pressHardwareBack],
    ['a swipe down', swipeSheetDown],
  ])('asks on %s', async (_name, dismissSheet) => {
    const onDismiss = jest.fn();
    renderInHost(<NoteSheet hasUnsavedChanges onDismiss={onDismiss} />);

    await dismissSheet();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onDismiss).not.toHaveBeenCalled();
  });

  test('keeps the typed text after "Keep editing"', async () => {
    renderInHost(<NoteSheet hasUnsavedChanges />);
    await typeText('Note', 'Tired');
    await pressHardwareBack();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tired');
  });

  test('is dismissed after "Discard"', async () => {
    const onDismiss = jest.fn();
    renderInHost(<NoteSheet hasUnsavedChanges onDismiss={onDismiss} />);
    await pressHardwareBack();

    await pressButton('Discard');

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not ask on its dismiss button', async () => {
    const onDismiss = jest.fn();
    renderInHost(<NoteSheet hasUnsavedChanges onDismiss={onDismiss} />);

    await pressButton('Skip');

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('asks on its dismiss button with confirmsDismissButton', async () => {
    renderInHost(<NoteSheet hasUnsavedChanges confirmsDismissButton />);

    await pressButton('Skip');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a text field in a sheet', () => {
  test('accepts no typing during a save', async () => {
    renderInHost(<NoteSheet initialNote="Tired" isSaving />);

    await typeText('Note', ' again');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tired');
  });

  test('lets a text above the limit be shortened', () => {
    renderInHost(<NoteSheet initialNote="Very tired" maxCharacterCount={5} />);

    fireEvent.changeText(screen.getByLabelText('Note'), 'Very tire');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Very tire');
  });
});

test('Back goes to a sheet although the screen below it mounted later', async () => {
  const handlers = { onDismiss: jest.fn(), onBack: jest.fn() };
  const sheet = <NoteSheet key="sheet" onDismiss={handlers.onDismiss} />;
  renderInHost([sheet]);
  screen.rerender([sheet, <BackHandlingScreen key="screen" onBack={handlers.onBack} />]);

  await pressHardwareBack();

  expect(handlers.onDismiss).toHaveBeenCalledTimes(1);
  expect(handlers.onBack).not.toHaveBeenCalled();
});
