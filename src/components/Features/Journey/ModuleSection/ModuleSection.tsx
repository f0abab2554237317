import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import {View} from 'react-native';
import type {
  ModuleProgress,
  StepLock,
} from '../../../../domain/journeyProgress';
import {AppText} from '../../../UI/AppText';
import {IconLabel} from '../../../UI/IconLabel';
import {SegmentedProgress} from '../../../UI/SegmentedProgress';
import {SessionRow} from '../../Catalogue/SessionRow';
import {styles} from './styles';

function describeLock({kind, title}: StepLock): string {
  return kind === 'module'
    ? `Opens after the ${title} module`
    : `Opens after “${title}”`;
}

export function ModuleSection({module, steps, completedCount}: ModuleProgress) {
  return (
    <View role="group" aria-label={module.title} style={styles.section}>
      <View>
        <AppText variant="overline" color="accent">
          Module {module.order}
        </AppText>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {module.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {steps.length > 0
              ? `${completedCount} of ${steps.length} done`
              : 'No steps yet'}
          </AppText>
        </View>
      </View>
      <SegmentedProgress
        filledCount={completedCount}
        segmentCount={Math.max(steps.length, 1)}
      />
      {steps.map(({id, session, isComplete, lock}) => (
        <SessionRow key={id} session={session} isLocked={lock !== null}>
          {isComplete && (
            <IconLabel icon={CircleCheck} label="Completed" color="accent" />
          )}
          {lock && (
            <IconLabel
              icon={Lock}
              iconName="Locked"
              label={describeLock(lock)}
            />
          )}
        </SessionRow>
      ))}
    </View>
  );
}
