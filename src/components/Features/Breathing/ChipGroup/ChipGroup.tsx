import {View} from 'react-native';
import {Chip} from '../../../UI/Chip';
import {styles} from './styles';

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  groupLabel: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: NoInfer<Value>): string;
  onSelect(value: Value): void;
}

/** A single choice whose chips fill a row, and wrap when the text is large. */
export function ChipGroup<Value extends string | number>({
  groupLabel,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={groupLabel} style={styles.group}>
      {values.map(value => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}
