import {Pressable, StyleSheet} from 'react-native';
import {Fade} from '../Fade';
import {styles} from './styles';

interface ScreenDimmerProps {
  isDimmed: boolean;
  onWake(): void;
}

/** Takes the first touch, so that a hand in the dark presses nothing. */
export function ScreenDimmer({isDimmed, onWake}: ScreenDimmerProps) {
  return (
    <Fade
      isVisible={isDimmed}
      fadeInMs={1500}
      fadeOutMs={400}
      style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label="Wake the screen"
        onPress={onWake}
        style={styles.dimmer}
      />
    </Fade>
  );
}
