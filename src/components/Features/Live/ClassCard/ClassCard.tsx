import {View} from 'react-native';
import {useServices} from '../../../../context/ServicesContext';
import {formatClassStart} from '../../../../domain/classSchedule';
import {
  canJoinClass,
  getClassStatus,
  type LiveClass,
} from '../../../../domain/liveClass';
import {useAsyncAction} from '../../../../hooks/General/useAsyncAction';
import {useClockValue, useToday} from '../../../../hooks/General/useClock';
import {AppText} from '../../../UI/AppText';
import {Button} from '../../../UI/Button';
import {Card} from '../../../UI/Card';
import {Notice} from '../../../UI/Notice';
import {ReminderSwitch} from '../ReminderSwitch';
import {styles} from './styles';

const STATUS_LABELS = {
  live: 'Live now',
  ended: 'Ended',
  cancelled: 'Cancelled',
};

export function ClassCard({liveClass}: {liveClass: LiveClass}) {
  const {inAppBrowser} = useServices();
  const today = useToday();
  const status = useClockValue('second', nowMs =>
    getClassStatus(liveClass, nowMs),
  );
  const canJoin = useClockValue('second', nowMs =>
    canJoinClass(liveClass, nowMs),
  );
  const joinAction = useAsyncAction('Opening the stream', () =>
    inAppBrowser.open(liveClass.streamUrl),
  );
  const isInactive = status === 'ended' || status === 'cancelled';

  return (
    <Card
      role="group"
      aria-label={liveClass.title}
      style={[styles.card, isInactive && styles.inactiveCard]}>
      <View>
        {status !== 'scheduled' && (
          <AppText
            variant="overline"
            color={isInactive ? 'textSecondary' : 'accent'}>
            {STATUS_LABELS[status]}
          </AppText>
        )}
        <AppText
          variant={isInactive ? 'body' : 'heading'}
          color={isInactive ? 'textSecondary' : 'text'}>
          {liveClass.title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatClassStart(liveClass, today)} · {liveClass.durationMin} min
        </AppText>
      </View>
      {status === 'scheduled' && !canJoin && (
        <ReminderSwitch liveClass={liveClass} />
      )}
      {canJoin && (
        <Button
          label="Join"
          onPress={() => joinAction.run()}
          style={styles.joinButton}
        />
      )}
      {joinAction.hasFailed && (
        <Notice
          title="Couldn't open the class"
          description="Please try again."
        />
      )}
    </Card>
  );
}
