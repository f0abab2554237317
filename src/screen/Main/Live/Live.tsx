import Radio from 'lucide-react-native/icons/radio';
import {SectionList, View} from 'react-native';
import {ResourceNotice} from '../../../components/Features/Connection/ResourceNotice';
import {ResourcePlaceholder} from '../../../components/Features/Connection/ResourcePlaceholder';
import {ClassCard} from '../../../components/Features/Live/ClassCard';
import {Screen} from '../../../components/layout/Screen';
import {screenBodyStyles} from '../../../components/layout/ScreenBody';
import {TabTitle} from '../../../components/layout/TabTitle';
import {AppText} from '../../../components/UI/AppText';
import {EmptyState} from '../../../components/UI/EmptyState';
import {useFocusedResources} from '../../../hooks/General/useResource';
import {useLiveClasses} from '../../../hooks/Live/useLiveClasses';
import {styles} from './styles';

const RESOURCES = ['live'] as const;

export function Live() {
  const status = useFocusedResources(RESOURCES);
  const classes = useLiveClasses();
  const sections = [
    {key: 'upcoming', title: 'Coming up', data: classes?.upcoming ?? []},
    {key: 'past', title: 'Past classes', data: classes?.past ?? []},
  ].filter(section => section.data.length > 0);

  return (
    <Screen>
      <SectionList
        sections={sections}
        renderItem={({item}) => <ClassCard liveClass={item} />}
        renderSectionHeader={({section}) => (
          <AppText role="heading" variant="overline" color="accent">
            {section.title}
          </AppText>
        )}
        stickySectionHeadersEnabled={false}
        indicatorStyle="white"
        contentContainerStyle={screenBodyStyles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabTitle>Live classes</TabTitle>
            {classes ? (
              <ResourceNotice
                status={status}
                offlineDescription="Times may have changed."
              />
            ) : (
              <ResourcePlaceholder status={status} subject="the classes" />
            )}
            {classes?.upcoming.length === 0 && (
              <View style={styles.emptyState}>
                <EmptyState
                  icon={Radio}
                  title="No classes scheduled yet."
                  description="New classes will appear here, in your local time."
                />
              </View>
            )}
          </View>
        }
      />
    </Screen>
  );
}
