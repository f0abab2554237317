import {View} from 'react-native';
import {AppText} from '../AppText';
import {Touchable, type TouchableProps} from '../Touchable';
import {styles} from './styles';

interface SwitchRowProps extends Pick<
  TouchableProps,
  'aria-label' | 'disabled'
> {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes a large target for stiff hands. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  ...touchableProps
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      {...touchableProps}
      style={styles.row}>
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}
