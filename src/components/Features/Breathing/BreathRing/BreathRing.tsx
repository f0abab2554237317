import {View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import type {CircleState} from '../../../../domain/breathing/guidance';
import {useAnnouncement} from '../../../../hooks/General/useAnnouncement';
import {AppText} from '../../../UI/AppText';
import {GlowRing, RING_DIAMETER_RATIO} from '../../../UI/GlowRing';
import {BreathDisc} from './BreathDisc';
import {styles} from './styles';

const COMPACT_RING_SIZE = 360;
/** Larger text would not fit inside the ring. */
const MAX_FONT_SCALE = 1.4;

interface BreathRingProps {
  size: number;
  circleState: SharedValue<CircleState>;
  label: string;
  count: number | null;
  onTap(): void;
}

/** Screen readers announce `label` when it changes, and never `count`. */
export function BreathRing({
  size,
  circleState,
  label,
  count,
  onTap,
}: BreathRingProps) {
  const tapGesture = useTapGesture({runOnJS: true, onActivate: onTap});
  const isCompact = size < COMPACT_RING_SIZE;
  useAnnouncement(label);

  return (
    <GestureDetector gesture={tapGesture}>
      <View collapsable={false}>
        <GlowRing size={size}>
          <BreathDisc
            diameter={size * RING_DIAMETER_RATIO}
            circleState={circleState}
          />
          {/* View flattening would otherwise remove the live region on Android. */}
          <View aria-live="polite" collapsable={false} style={styles.label}>
            <AppText
              testID="breath-label"
              variant={isCompact ? 'heading' : 'title'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              isCentered>
              {label}
            </AppText>
          </View>
          {count !== null && (
            <AppText
              aria-hidden
              testID="breath-count"
              variant={isCompact ? 'title' : 'display'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.count}>
              {count}
            </AppText>
          )}
        </GlowRing>
      </View>
    </GestureDetector>
  );
}
