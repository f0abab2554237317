import {ResourceNotice} from '../../../components/Features/Connection/ResourceNotice';
import {CounterCard} from '../../../components/Features/Consistency/CounterCard';
import {MonthCalendar} from '../../../components/Features/Consistency/MonthCalendar';
import {Columns} from '../../../components/layout/Columns';
import {Screen} from '../../../components/layout/Screen';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {AppText} from '../../../components/UI/AppText';
import {useToday} from '../../../hooks/General/useClock';
import {useFocusedResources} from '../../../hooks/General/useResource';
import {useAppSelector} from '../../../redux/hooks';
import {
  selectConsistency,
  selectPractisedDays,
} from '../../../redux/selectors/history';

const RESOURCES = ['history'] as const;

export function Consistency() {
  const status = useFocusedResources(RESOURCES);
  const today = useToday();
  const practisedDays = useAppSelector(selectPractisedDays);
  const summary = useAppSelector(state => selectConsistency(state, today));

  return (
    <Screen>
      <ScreenHeader title="Consistency" />
      <ScreenBody>
        <MonthCalendar today={today} practisedDays={practisedDays} />
        <Columns>
          <CounterCard label="Days this week" value={summary.daysThisWeek} />
          <CounterCard label="Days this month" value={summary.daysThisMonth} />
        </Columns>
        <Columns>
          <CounterCard label="Current streak" value={summary.currentStreak} />
          <CounterCard label="Longest streak" value={summary.longestStreak} />
        </Columns>
        <AppText variant="secondary" color="textSecondary" isCentered>
          Rest days are part of practice too.
        </AppText>
        <ResourceNotice
          status={status}
          offlineDescription="Your practice still counts."
        />
      </ScreenBody>
    </Screen>
  );
}
