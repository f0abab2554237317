import {useNavigation} from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import User from 'lucide-react-native/icons/user';
import Wind from 'lucide-react-native/icons/wind';
import {useDeferredValue} from 'react';
import {View} from 'react-native';
import {ResourceNotice} from '../../../components/Features/Connection/ResourceNotice';
import {ResourcePlaceholder} from '../../../components/Features/Connection/ResourcePlaceholder';
import {NextClassTile} from '../../../components/Features/Home/NextClassTile';
import {QuickTile} from '../../../components/Features/Home/QuickTile';
import {RecommendationCard} from '../../../components/Features/Home/RecommendationCard';
import {WeekTile} from '../../../components/Features/Home/WeekTile';
import {ContinueTile} from '../../../components/Features/Player/ContinueTile';
import {Columns} from '../../../components/layout/Columns';
import {Screen} from '../../../components/layout/Screen';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {AppText} from '../../../components/UI/AppText';
import {IconButton} from '../../../components/UI/IconButton';
import {useResourceStatus} from '../../../hooks/General/useResource';
import {useGreeting} from '../../../hooks/Home/useGreeting';
import {useAppSelector} from '../../../redux/hooks';
import {
  selectHasCatalogue,
  selectRecommendation,
} from '../../../redux/selectors/catalogue';
import {selectHasPractised} from '../../../redux/selectors/history';
import {styles} from './styles';

const RESOURCES = ['catalogue', 'history', 'live'] as const;

export function Home() {
  const navigation = useNavigation();
  const greeting = useGreeting();
  const status = useResourceStatus(RESOURCES);
  const hasCatalogue = useAppSelector(selectHasCatalogue);
  const hasPractised = useAppSelector(selectHasPractised);
  const recommendation = useAppSelector(selectRecommendation);
  // Creating the date formatters is slow, so the two lowest tiles follow the first frame.
  const areDatesReady = useDeferredValue(true, false);

  return (
    <Screen>
      <ScreenBody>
        <View style={styles.header}>
          <View style={styles.greeting}>
            <AppText role="heading" variant="title">
              {greeting}
            </AppText>
            {!hasPractised && (
              <AppText color="accent">Start your first practice</AppText>
            )}
          </View>
          <IconButton
            icon={User}
            label="Profile"
            onPress={() => navigation.navigate('Profile')}
          />
        </View>
        <ContinueTile />
        {!hasCatalogue && (
          <ResourcePlaceholder
            status={status}
            subject="your practices"
            rowCount={1}
            rowHeight={268}
          />
        )}
        {recommendation && <RecommendationCard {...recommendation} />}
        <Columns>
          <QuickTile
            icon={Heart}
            title="Hard day"
            description="Short and gentle"
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Library',
                params: {category: 'hardday'},
              })
            }
          />
          <QuickTile
            icon={Wind}
            title="Breathing break"
            description="From one minute"
            onPress={() => navigation.navigate('BreathingBreak')}
          />
        </Columns>
        {/* Below the tiles, so that losing signal never moves the breathing break. */}
        {hasCatalogue && (
          <ResourceNotice
            status={status}
            offlineDescription="Breathing and downloads still work."
          />
        )}
        {areDatesReady && <NextClassTile />}
        {areDatesReady && <WeekTile />}
      </ScreenBody>
    </Screen>
  );
}
