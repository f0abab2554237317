import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '../../../hooks/General/useIsLargeText';
import {styles} from './styles';

/** Lays its children out in equal columns, or stacks them when the text is large. */
export function Columns({children}: {children: ReactNode}) {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(children, child => (
        <View style={!isStacked && styles.column}>{child}</View>
      ))}
    </View>
  );
}
