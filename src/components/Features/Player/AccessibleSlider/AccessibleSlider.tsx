import Slider, {type SliderProps} from '@react-native-community/slider';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {colors} from '../../../../theme/tokens';
import {styles, THUMB_SIZE} from './styles';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface AccessibleSliderProps extends Pick<
  SliderProps,
  'step' | 'onSlidingStart' | 'onValueChange' | 'onSlidingComplete'
> {
  label: string;
  value: number;
  maximumValue: number;
  valueText: string;
  /** Called for a screen reader's swipe up or down. */
  onAdjust(direction: 1 | -1): void;
  /** Replaces the slider's own track. */
  track?: ReactNode;
}

/** The native slider speaks only a percentage, so a wrapper stands in for it with screen readers. */
export function AccessibleSlider({
  label,
  valueText,
  onAdjust,
  track,
  ...sliderProps
}: AccessibleSliderProps) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(sliderProps.maximumValue)}
      aria-valuenow={Math.round(sliderProps.value)}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }>
      {track && <View style={styles.track}>{track}</View>}
      <View aria-hidden>
        <Slider
          {...sliderProps}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.selected}
          minimumTrackTintColor={track ? colors.transparent : colors.selected}
          maximumTrackTintColor={track ? colors.transparent : colors.divider}
          style={[styles.slider, track !== undefined && styles.overTrack]}
        />
      </View>
    </View>
  );
}
