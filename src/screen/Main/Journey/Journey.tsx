import {ResourceNotice} from '../../../components/Features/Connection/ResourceNotice';
import {ResourcePlaceholder} from '../../../components/Features/Connection/ResourcePlaceholder';
import {ModuleSection} from '../../../components/Features/Journey/ModuleSection';
import {Screen} from '../../../components/layout/Screen';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {TabTitle} from '../../../components/layout/TabTitle';
import {AppText} from '../../../components/UI/AppText';
import {useFocusedResources} from '../../../hooks/General/useResource';
import {useAppSelector} from '../../../redux/hooks';
import {selectJourneyProgress} from '../../../redux/selectors/catalogue';

const RESOURCES = ['journey', 'catalogue', 'history'] as const;

export function Journey() {
  const status = useFocusedResources(RESOURCES);
  const modules = useAppSelector(selectJourneyProgress);
  return (
    <Screen>
      <ScreenBody>
        <TabTitle>Journey</TabTitle>
        <AppText color="textSecondary">
          One step at a time, with no deadline.
        </AppText>
        {modules ? (
          <ResourceNotice
            status={status}
            offlineDescription="Your progress still counts."
          />
        ) : (
          <ResourcePlaceholder status={status} subject="your journey" />
        )}
        {modules?.map(progress => (
          <ModuleSection key={progress.module.id} {...progress} />
        ))}
      </ScreenBody>
    </Screen>
  );
}
