import {AppText} from '../../../UI/AppText';
import {Card} from '../../../UI/Card';
import {styles} from './styles';

export function CounterCard({label, value}: {label: string; value: number}) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.card}>
      <AppText variant="display">{value}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}
