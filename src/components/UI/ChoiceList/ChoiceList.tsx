import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {styles} from './styles';

interface ChoiceListProps<Value extends string | number> {
  /** Names the group for screen readers. */
  groupLabel: string;
  role: 'checkbox' | 'radio';
  values: readonly Value[];
  labels: Record<NoInfer<Value>, string>;
  selectedValues: readonly (Value | undefined)[];
  onPress(value: Value): void;
}

export function ChoiceList<Value extends string | number>({
  groupLabel,
  role,
  values,
  labels,
  selectedValues,
  onPress,
}: ChoiceListProps<Value>) {
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={groupLabel}
      style={styles.list}>
      {values.map(value => {
        const isSelected = selectedValues.includes(value);
        const color = isSelected ? 'ink' : 'text';
        return (
          <Touchable
            key={value}
            role={role}
            aria-checked={isSelected}
            onPress={() => onPress(value)}
            style={[styles.choice, isSelected && styles.selected]}>
            <AppText color={color}>{labels[value]}</AppText>
            <Icon source={isSelected ? CircleCheck : Circle} color={color} />
          </Touchable>
        );
      })}
    </View>
  );
}
