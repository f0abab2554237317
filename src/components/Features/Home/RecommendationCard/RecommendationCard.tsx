import Play from 'lucide-react-native/icons/play';
import {View} from 'react-native';
import {PAIN_AREAS} from '../../../../domain/answers';
import {formatMinutes} from '../../../../domain/duration';
import type {Recommendation} from '../../../../domain/recommendation';
import {useOpenSession} from '../../../../hooks/Catalogue/useOpenSession';
import {useIsLargeText} from '../../../../hooks/General/useIsLargeText';
import {useIsShortWindow} from '../../../../hooks/General/useIsShortWindow';
import {useMediaUrlPrefetch} from '../../../../hooks/Player/useMediaUrlPrefetch';
import {AppText} from '../../../UI/AppText';
import {Card} from '../../../UI/Card';
import {Icon} from '../../../UI/Icon';
import {SessionArtwork} from '../../Catalogue/SessionArtwork';
import {DownloadBadge} from '../../Downloads/DownloadBadge';
import {styles} from './styles';

function describeReason(matchedTag: Recommendation['matchedTag']): string {
  if (matchedTag === null) {
    return 'New';
  }
  return PAIN_AREAS.some(area => area === matchedTag)
    ? `for your ${matchedTag}`
    : `for ${matchedTag}`;
}

export function RecommendationCard({session, matchedTag}: Recommendation) {
  const openSession = useOpenSession();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  useMediaUrlPrefetch(session);
  return (
    <Card
      onPress={() => openSession(session)}
      style={[styles.card, isShortWindow && styles.row]}>
      <SessionArtwork
        session={session}
        style={isShortWindow ? styles.sideArtwork : styles.artwork}
      />
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="overline" color="accent">
            Recommended for you
          </AppText>
          <AppText variant="heading">{session.title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {formatMinutes(session.durationSec)} · {describeReason(matchedTag)}
          </AppText>
          <DownloadBadge session={session} />
        </View>
        {!isLargeText && (
          <View style={styles.playDisc}>
            <Icon source={Play} size={20} color="ink" isFilled />
          </View>
        )}
      </View>
    </Card>
  );
}
