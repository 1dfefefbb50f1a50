import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import type { HistoryFilter } from './useHistoryEntries';

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps) {
  return (
    <View style={{ gap: 6 }}>
      <SearchField
        placeholder="Search in any language"
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipRow role="radiogroup" aria-label="Show">
        <Chip
          label="All"
          isSelected={!filter.favouritesOnly}
          onPress={() => onChange({ ...filter, favouritesOnly: false })}
        />
        <Chip
          label="Favourites"
          icon={Star}
          isSelected={filter.favouritesOnly}
          onPress={() => onChange({ ...filter, favouritesOnly: true })}
        />
      </ChipRow>
    </View>
  );
}
