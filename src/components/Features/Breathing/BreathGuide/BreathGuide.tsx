import {View} from 'react-native';
import {
  getSegmentHint,
  SEGMENT_LABELS,
} from '../../../../constants/breathingText';
import {getCount, getSegment} from '../../../../domain/breathing/guidance';
import type {BreathingOptions} from '../../../../domain/breathing/options';
import type {BreathingRun} from '../../../../domain/breathing/run';
import type {LocalDate} from '../../../../domain/localDate';
import {useCircleState} from '../../../../hooks/Breathing/useCircleState';
import {useGuideLayout} from '../../../../hooks/Breathing/useGuideLayout';
import type {BreathingRunner} from '../../../../services/breathing/breathingRunner';
import {BreathRing} from '../BreathRing';
import {GuideControls} from './GuideControls';
import {GuideMessage} from './GuideMessage';
import {styles} from './styles';

interface BreathGuideProps {
  runner: BreathingRunner;
  run: BreathingRun;
  options: BreathingOptions;
  creditedDate: LocalDate | null;
  onComfortPress(): void;
}

/** A break that is running or paused. */
export function BreathGuide({
  runner,
  run,
  options,
  creditedDate,
  onComfortPress,
}: BreathGuideProps) {
  const layout = useGuideLayout();
  const circleState = useCircleState(run, runner.advance);
  const {timeline, elapsedMs} = run;
  const {kind} = getSegment(timeline, elapsedMs);
  const isPaused = run.status === 'paused';
  const togglePause = isPaused ? () => runner.resume(options) : runner.pause;

  return (
    <View
      onLayout={layout.onLayout}
      style={[
        styles.fill,
        layout.isLandscape && styles.row,
        !layout.isMeasured && styles.transparent,
      ]}>
      <View
        style={[
          styles.ringArea,
          !layout.isLandscape && styles.portraitRingArea,
          layout.ringArea,
        ]}>
        <BreathRing
          size={layout.ringSize}
          circleState={circleState}
          label={isPaused ? 'Paused' : SEGMENT_LABELS[kind]}
          count={isPaused ? null : getCount(timeline, elapsedMs)}
          onTap={togglePause}
        />
      </View>
      <View style={styles.fill}>
        <GuideMessage
          hint={
            isPaused
              ? 'Take your time'
              : getSegmentHint(options.techniqueId, kind)
          }
          creditedDate={creditedDate}
          isCentered={layout.isLandscape}
        />
        <GuideControls
          run={run}
          onTogglePause={togglePause}
          onReset={runner.reset}
          onComfortPress={onComfortPress}
        />
      </View>
    </View>
  );
}
