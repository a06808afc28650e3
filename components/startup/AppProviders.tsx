import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { useServices } from '@/hooks/useServices';
import { createAppStore } from '@/store/createAppStore';

import { AppThemeProvider } from './AppThemeProvider';

export function AppProviders({ children }: { children: ReactNode }) {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <KeyboardProvider preload={false}>
          <AppThemeProvider>{children}</AppThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
