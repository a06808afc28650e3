import { Stack } from 'expo-router';

import { DaySheetContainer } from '@/components/day/DaySheet';
import { DietSheetContainer } from '@/components/diet/DietSheet';
import { MarkerSheetContainer } from '@/components/insights/markers/MarkerSheet';
import { MedicineSheetContainer } from '@/components/medicines/MedicineSheet';
import { PendingRoute } from '@/components/navigation/PendingRoute';
import { ToastContainer } from '@/components/navigation/ToastContainer';
import { OverlayHost } from '@/components/ui/OverlayHost';

// This boundary is inside the store's provider, so an open form's draft survives a render error.
export { RenderErrorScreen as ErrorBoundary } from '@/components/startup/ErrorScreens';

/** Puts the tabs below a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

// A native modal would draw above the overlays, so the forms are cards that slide up.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export default function UnlockedLayout() {
  return (
    <OverlayHost toast={<ToastContainer />}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="entry/new" options={FORM_OPTIONS} />
        <Stack.Screen name="entry/[id]" options={FORM_OPTIONS} />
        <Stack.Screen name="trial/new" options={FORM_OPTIONS} />
        {/* The swipe-back gesture would compete with drawing a pattern. */}
        <Stack.Screen name="settings/pattern-lock" options={{ gestureEnabled: false }} />
      </Stack>
      <DaySheetContainer />
      <MedicineSheetContainer />
      <DietSheetContainer />
      <MarkerSheetContainer />
      <PendingRoute />
    </OverlayHost>
  );
}
