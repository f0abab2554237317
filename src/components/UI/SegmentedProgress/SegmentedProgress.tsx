import {View} from 'react-native';
import {styles} from './styles';

interface SegmentedProgressProps {
  filledCount: number;
  segmentCount: number;
}

/** Decorative: the text beside it states the progress. */
export function SegmentedProgress({
  filledCount,
  segmentCount,
}: SegmentedProgressProps) {
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({length: segmentCount}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filledCount && styles.filled]}
        />
      ))}
    </View>
  );
}
