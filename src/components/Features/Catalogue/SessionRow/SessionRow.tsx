import type {LucideIcon} from 'lucide-react-native';
import Headphones from 'lucide-react-native/icons/headphones';
import Video from 'lucide-react-native/icons/video';
import Wind from 'lucide-react-native/icons/wind';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {FOCUS_LABELS, MEDIA_TYPE_LABELS} from '../../../../constants/labels';
import {formatMinutes} from '../../../../domain/duration';
import type {ListedSession, MediaType} from '../../../../domain/session';
import {useOpenSession} from '../../../../hooks/Catalogue/useOpenSession';
import {useIsLargeText} from '../../../../hooks/General/useIsLargeText';
import {useMediaUrlPrefetch} from '../../../../hooks/Player/useMediaUrlPrefetch';
import {AppText} from '../../../UI/AppText';
import {Card} from '../../../UI/Card';
import {IconLabel} from '../../../UI/IconLabel';
import {DownloadBadge} from '../../Downloads/DownloadBadge';
import {SessionArtwork} from '../SessionArtwork';
import {styles} from './styles';

const MAX_TAG_COUNT = 2;

const MEDIA_TYPE_ICONS: Record<MediaType, LucideIcon> = {
  video: Video,
  audio: Headphones,
  animated: Wind,
};

interface SessionRowProps {
  session: ListedSession;
  isLocked?: boolean;
  /** Further lines under the duration. */
  children?: ReactNode;
}

function describeSession({durationSec, focusTags}: ListedSession): string {
  const tags = focusTags.slice(0, MAX_TAG_COUNT).map(tag => FOCUS_LABELS[tag]);
  return [formatMinutes(durationSec), tags.join(', ')]
    .filter(Boolean)
    .join(' · ');
}

export const SessionRow = memo(function SessionCard({
  session,
  isLocked,
  children,
}: SessionRowProps) {
  const openSession = useOpenSession();
  const isLargeText = useIsLargeText();
  useMediaUrlPrefetch(isLocked ? null : session);
  return (
    <Card
      accessible
      onPress={isLocked ? undefined : () => openSession(session)}
      style={!isLargeText && styles.row}>
      {!isLargeText && (
        <SessionArtwork
          session={session}
          style={[styles.thumbnail, isLocked && styles.lockedThumbnail]}
        />
      )}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isLocked ? 'textSecondary' : 'text'}>
          {session.title}
        </AppText>
        <IconLabel
          icon={MEDIA_TYPE_ICONS[session.mediaType]}
          iconName={MEDIA_TYPE_LABELS[session.mediaType]}
          label={describeSession(session)}
        />
        {children}
        {!isLocked && <DownloadBadge session={session} />}
      </View>
    </Card>
  );
});
