import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Sprout from 'lucide-react-native/icons/sprout';
import {useDeferredValue} from 'react';
import {FlatList, View, type ListRenderItemInfo} from 'react-native';
import {SessionRow} from '../../../components/Features/Catalogue/SessionRow';
import {ResourceNotice} from '../../../components/Features/Connection/ResourceNotice';
import {ResourcePlaceholder} from '../../../components/Features/Connection/ResourcePlaceholder';
import {LibraryFilters} from '../../../components/Features/Library/LibraryFilters';
import {Screen} from '../../../components/layout/Screen';
import {screenBodyStyles} from '../../../components/layout/ScreenBody';
import {TabTitle} from '../../../components/layout/TabTitle';
import {EmptyState} from '../../../components/UI/EmptyState';
import type {TabParamList} from '../../../constants/routes';
import type {ListedSession} from '../../../domain/session';
import {useFocusedResources} from '../../../hooks/General/useResource';
import {useLibrary} from '../../../hooks/Library/useLibrary';
import {useAppSelector} from '../../../redux/hooks';
import {selectHasCatalogue} from '../../../redux/selectors/catalogue';
import {styles} from './styles';

const RESOURCES = ['catalogue'] as const;
/** About the number of rows that fit a phone's screen. */
const RENDER_BATCH_SIZE = 5;

function renderSession({item}: ListRenderItemInfo<ListedSession>) {
  return <SessionRow session={item} />;
}

/** Keyed by index, so that a change of filter updates the mounted rows instead of replacing them. */
function getRowKey(_session: ListedSession, index: number): string {
  return String(index);
}

export function Library({
  route,
}: BottomTabScreenProps<TabParamList, 'Library'>) {
  const status = useFocusedResources(RESOURCES);
  const hasCatalogue = useAppSelector(selectHasCatalogue);
  const {filter, setFilter, clearFilters, sessions, isCategoryEmpty} =
    useLibrary(route.params);

  // After a change of filter, FlatList would render its whole window before the first frame.
  const isNewList = useDeferredValue<object | null>(filter, null) !== filter;

  function renderEmptyList() {
    if (!hasCatalogue) {
      return <ResourcePlaceholder status={status} subject="the library" />;
    }
    if (isCategoryEmpty) {
      return (
        <EmptyState
          icon={Sprout}
          title="Nothing here yet"
          description="New sessions will appear here. Until then, there's a breathing break on Home."
        />
      );
    }
    return (
      <EmptyState
        icon={ListFilter}
        title="Nothing matches"
        description="Try another length or focus."
        action={{label: 'Clear filters', onPress: clearFilters}}
      />
    );
  }

  return (
    <Screen>
      <FlatList
        data={isNewList ? sessions.slice(0, RENDER_BATCH_SIZE) : sessions}
        keyExtractor={getRowKey}
        renderItem={renderSession}
        initialNumToRender={RENDER_BATCH_SIZE}
        maxToRenderPerBatch={RENDER_BATCH_SIZE}
        windowSize={3}
        indicatorStyle="white"
        contentContainerStyle={screenBodyStyles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabTitle>Library</TabTitle>
            <LibraryFilters filter={filter} onChange={setFilter} />
            {hasCatalogue && (
              <ResourceNotice
                status={status}
                offlineDescription="Your downloads still play."
              />
            )}
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}
