import {View} from 'react-native';
import {CATEGORY_LABELS, FOCUS_LABELS} from '../../../../constants/labels';
import {
  DURATION_RANGES,
  type LibraryFilter,
} from '../../../../domain/libraryFilter';
import {CATEGORIES, FOCUS_TAGS} from '../../../../domain/session';
import {Chip} from '../../../UI/Chip';
import {FilterMenu} from '../FilterMenu';
import {styles} from './styles';

const DURATION_LABELS = {
  any: 'Any length',
  short: 'Up to 10 min',
  medium: '11 to 20 min',
  long: 'Over 20 min',
};

interface LibraryFiltersProps {
  filter: LibraryFilter;
  onChange(filter: LibraryFilter): void;
}

export function LibraryFilters({filter, onChange}: LibraryFiltersProps) {
  return (
    <View>
      <View
        role="tablist"
        aria-label="Kind of practice"
        style={styles.segments}>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            role="tab"
            label={CATEGORY_LABELS[category].plural}
            isSelected={category === filter.category}
            onPress={() => onChange({...filter, category})}
          />
        ))}
      </View>
      <View style={styles.menus}>
        <FilterMenu
          title="Length"
          values={['any', ...DURATION_RANGES]}
          labels={DURATION_LABELS}
          selectedValue={filter.durationRange}
          onSelect={durationRange => onChange({...filter, durationRange})}
        />
        <FilterMenu
          title="Focus"
          values={['any', ...FOCUS_TAGS]}
          labels={{any: 'Any focus', ...FOCUS_LABELS}}
          selectedValue={filter.focusTag}
          onSelect={focusTag => onChange({...filter, focusTag})}
        />
      </View>
    </View>
  );
}
