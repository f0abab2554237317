import Flower2 from 'lucide-react-native/icons/flower-2';
import Moon from 'lucide-react-native/icons/moon';
import {useState} from 'react';
import {View} from 'react-native';
import {usePlayerSession} from '../../../../hooks/Player/usePlayback';
import {GlowRing} from '../../../UI/GlowRing';
import {Icon} from '../../../UI/Icon';
import {styles} from './styles';

const MIN_SIZE = 88;
const MAX_SIZE = 300;
const ICON_SIZE_RATIO = 0.25;

/** Takes the height that the text leaves free, and is omitted if that is too little. */
export function AudioRing() {
  const isNidra = usePlayerSession().category === 'nidra';
  const [size, setSize] = useState(0);
  return (
    <View
      onLayout={({nativeEvent: {layout}}) =>
        setSize(Math.min(layout.width, layout.height, MAX_SIZE))
      }
      style={styles.ringArea}>
      {size >= MIN_SIZE && (
        <View style={styles.ring}>
          <GlowRing
            size={size}
            color={isNidra ? 'accent' : 'text'}
            glowColor={isNidra ? 'accent' : 'glow'}>
            <Icon
              source={isNidra ? Moon : Flower2}
              size={size * ICON_SIZE_RATIO}
              color="accent"
            />
          </GlowRing>
        </View>
      )}
    </View>
  );
}
