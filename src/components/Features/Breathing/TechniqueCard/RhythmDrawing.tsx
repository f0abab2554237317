import {View} from 'react-native';
import Svg, {Polyline} from 'react-native-svg';
import {getCircleState} from '../../../../domain/breathing/guidance';
import type {Rhythm} from '../../../../domain/breathing/options';
import {getBreathSec} from '../../../../domain/breathing/techniques';
import {
  createTimeline,
  LEAD_IN_MS,
} from '../../../../domain/breathing/timeline';
import {colors, type ColorName} from '../../../../theme/tokens';

const WIDTH = 72;
const HEIGHT = 32;
const STROKE_WIDTH = 2;
const LINE_COUNT = 60;

/** Plots the circle's size over one breath. */
function getPoints(rhythm: Rhythm): string {
  const breathSec = getBreathSec(rhythm);
  const timeline = createTimeline(rhythm, breathSec);
  return Array.from({length: LINE_COUNT + 1}, (_, index) => {
    const progress = index / LINE_COUNT;
    const elapsedMs = LEAD_IN_MS + progress * breathSec * 1000;
    const {size} = getCircleState(timeline, elapsedMs);
    const x = STROKE_WIDTH + progress * (WIDTH - 2 * STROKE_WIDTH);
    const y = STROKE_WIDTH + (1 - size) * (HEIGHT - 2 * STROKE_WIDTH);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  }).join(' ');
}

export function RhythmDrawing({
  rhythm,
  color,
}: {
  rhythm: Rhythm;
  color: ColorName;
}) {
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={getPoints(rhythm)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
