import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchBar } from '@/components/history/search/SearchBar';
import { SearchResults } from '@/components/history/search/SearchResults';

/** Does not use `StackScreen`, whose scroll view cannot hold a virtualized list. */
export default function SearchRoute() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');

  // The search field stays mounted, and could stay focused, below the form of an opened result.
  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
      <SearchBar onSearch={setSearchText} />
      <SearchResults searchText={searchText} />
    </KeyboardAvoidingView>
  );
}
