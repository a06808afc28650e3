import { useNavigation } from 'expo-router';

/** Returns a function that pops this screen. A repeated call does not pop the screen below it. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
