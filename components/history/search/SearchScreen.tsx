import { useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fits `children` above the keyboard. Unlike `StackScreen`, it can hold a virtualized list. */
export function SearchScreen({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  // The search field stays mounted, and could stay focused, below the form of an opened result.
  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
      {children}
    </KeyboardAvoidingView>
  );
}
