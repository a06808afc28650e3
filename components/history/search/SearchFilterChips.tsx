import { TwoColumnGrid } from '@/components/ui/Grid';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { SPACING } from '@/constants/layout';
import type { SearchFilters } from '@/domain/history/search';

interface SearchFilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function SearchFilterChips({ filters, onChange }: SearchFilterChipsProps) {
  return (
    <TwoColumnGrid gap={SPACING.sm}>
      <ToggleChip
        icon="alert-circle-outline"
        label="Abnormal"
        isSelected={filters.isAbnormalOnly}
        onPress={() => onChange({ ...filters, isAbnormalOnly: !filters.isAbnormalOnly })}
      />
      <ToggleChip
        icon="water-outline"
        label="Blood"
        isSelected={filters.isBloodOnly}
        onPress={() => onChange({ ...filters, isBloodOnly: !filters.isBloodOnly })}
      />
    </TwoColumnGrid>
  );
}
