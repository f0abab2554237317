import {useNavigation} from '@react-navigation/native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Timer from 'lucide-react-native/icons/timer';
import {View} from 'react-native';
import {
  AMBIENT_SOUND_LABELS,
  formatSleepTimer,
} from '../../../../constants/playerLabels';
import {formatMinutes} from '../../../../domain/duration';
import type {SheetName} from '../../../../hooks/Player/useOpenSheet';
import {
  usePlayback,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import type {PlayerLayout} from '../../../../hooks/Player/usePlayerLayout';
import {ScreenBody} from '../../../layout/ScreenBody';
import {ScreenFooter} from '../../../layout/ScreenFooter';
import {AppText} from '../../../UI/AppText';
import {ListRow} from '../../../UI/ListRow';
import {TextButton} from '../../../UI/TextButton';
import {SessionArtwork} from '../../Catalogue/SessionArtwork';
import {DownloadDetails} from '../../Downloads/DownloadDetails';
import {ChapterList} from '../ChapterList';
import {EndingChoice} from '../EndingChoice';
import {PlaybackFailureNotice} from '../PlaybackFailureNotice';
import {RetryButton} from '../RetryButton';
import {StartButtons} from './StartButtons';
import {styles} from './styles';

const ARTWORK_HEIGHT_RATIO = 0.22;

interface ReadyViewProps {
  layout: PlayerLayout;
  onOpenSheet(name: SheetName): void;
}

export function ReadyView({layout, onOpenSheet}: ReadyViewProps) {
  const navigation = useNavigation();
  const session = usePlayerSession();
  const {ambientSound, sleepTimerMinutes} = usePlayback(state => state.options);
  const failure = usePlayback(state => state.failure);

  return (
    <View style={[styles.fill, layout.isLandscape && styles.columns]}>
      <View style={styles.fill}>
        <ScreenBody>
          <PlaybackFailureNotice />
          {!layout.isLandscape && (
            <SessionArtwork
              session={session}
              style={[
                styles.artwork,
                {height: layout.height * ARTWORK_HEIGHT_RATIO},
              ]}
            />
          )}
          <View>
            <AppText role="heading" variant="title">
              {session.title}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {[formatMinutes(session.durationSec), session.props]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          </View>
          {failure !== 'offline' && <DownloadDetails session={session} />}
          {Boolean(session.description) && (
            <AppText variant="secondary">{session.description}</AppText>
          )}
          {Boolean(session.caution) && (
            <AppText variant="secondary" color="accent">
              {session.caution}
            </AppText>
          )}
          <EndingChoice />
          <ChapterList />
          {session.category === 'nidra' && (
            <>
              <ListRow
                icon={CloudRain}
                title="Background sound"
                description={AMBIENT_SOUND_LABELS[ambientSound]}
                onPress={() => onOpenSheet('ambientSound')}
              />
              <ListRow
                icon={Timer}
                title="Sleep timer"
                description={formatSleepTimer(sleepTimerMinutes)}
                onPress={() => onOpenSheet('sleepTimer')}
              />
            </>
          )}
          <TextButton
            label="When to stop and get help"
            variant="secondary"
            isCentered
            onPress={() => navigation.navigate('Safety')}
          />
        </ScreenBody>
      </View>
      <ScreenFooter style={layout.isLandscape && styles.sideFooter}>
        {layout.isLandscape && (
          <SessionArtwork
            session={session}
            style={[styles.artwork, styles.sideArtwork]}
          />
        )}
        <View>{failure === null ? <StartButtons /> : <RetryButton />}</View>
      </ScreenFooter>
    </View>
  );
}
