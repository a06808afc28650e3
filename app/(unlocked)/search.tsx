import { useState } from 'react';

import { SearchBar } from '@/components/history/search/SearchBar';
import { SearchFilterChips } from '@/components/history/search/SearchFilterChips';
import { SearchResults } from '@/components/history/search/SearchResults';
import { SearchScreen } from '@/components/history/search/SearchScreen';
import { parseSearchTerms, type SearchFilters } from '@/domain/history/search';

const NO_FILTERS: SearchFilters = { isAbnormalOnly: false, isBloodOnly: false };

export default function SearchRoute() {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  return (
    <SearchScreen>
      <SearchBar onSearch={setSearchText} />
      <SearchResults
        criteria={{ ...filters, terms: parseSearchTerms(searchText) }}
        header={<SearchFilterChips filters={filters} onChange={setFilters} />}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
    </SearchScreen>
  );
}
