import {View} from 'react-native';
import {
  describeRhythm,
  TECHNIQUE_INSTRUCTIONS,
} from '../../../../constants/breathingText';
import type {Rhythm} from '../../../../domain/breathing/options';
import {TECHNIQUES} from '../../../../domain/breathing/techniques';
import {useIsLargeText} from '../../../../hooks/General/useIsLargeText';
import {AppText} from '../../../UI/AppText';
import {Card} from '../../../UI/Card';
import {RhythmDrawing} from './RhythmDrawing';
import {styles} from './styles';

interface TechniqueCardProps {
  rhythm: Rhythm;
  isSelected: boolean;
  onPress(): void;
}

export function TechniqueCard({
  rhythm,
  isSelected,
  onPress,
}: TechniqueCardProps) {
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'ink' : 'text';
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      <View style={[styles.summary, !isLargeText && styles.row]}>
        <View style={styles.text}>
          <AppText variant="heading" color={color}>
            {TECHNIQUES[rhythm.techniqueId].name}
          </AppText>
          <AppText variant="secondaryStrong" color={color}>
            {describeRhythm(rhythm)}
          </AppText>
        </View>
        <RhythmDrawing rhythm={rhythm} color={color} />
      </View>
      <AppText variant="secondary" color={isSelected ? 'ink' : 'textSecondary'}>
        {TECHNIQUE_INSTRUCTIONS[rhythm.techniqueId]}
      </AppText>
    </Card>
  );
}
