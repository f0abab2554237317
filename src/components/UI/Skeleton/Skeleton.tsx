import {View} from 'react-native';
import {styles} from './styles';

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

export function Skeleton({rowCount = 3, rowHeight = 104}: SkeletonProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}>
      {Array.from({length: rowCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.row,
            {height: rowHeight, opacity: 1 - index / (rowCount + 1)},
          ]}>
          <View style={[styles.line, styles.longLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}
