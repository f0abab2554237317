import {View, type ViewProps} from 'react-native';
import {styles} from './styles';

/** Holds a screen's main action below its scrolling body. */
export function ScreenFooter({style, ...viewProps}: ViewProps) {
  return <View {...viewProps} style={[styles.footer, style]} />;
}
