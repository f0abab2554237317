import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {Pressable, StyleSheet, View} from 'react-native';
import type {CaptionTrack} from '../../../../hooks/Player/useCaptions';
import {useCompletionNoticeDate} from '../../../../hooks/Player/useCompletionNoticeDate';
import {useIdleTimeout} from '../../../../hooks/Player/useIdleTimeout';
import type {SheetName} from '../../../../hooks/Player/useOpenSheet';
import {usePlayback} from '../../../../hooks/Player/usePlayback';
import type {PlayerLayout} from '../../../../hooks/Player/usePlayerLayout';
import {useWarnedChapter} from '../../../../hooks/Player/useWarnedChapter';
import {IconButton} from '../../../UI/IconButton';
import {CompletionNotice} from '../../Completion/CompletionNotice';
import {BlockedDownloadNotice} from '../BlockedDownloadNotice';
import {CaptionLine} from '../CaptionLine';
import {Fade} from '../Fade';
import {LeadIn} from '../LeadIn';
import {PainWarning} from '../PainWarning';
import {PlayerTools} from '../PlayerTools';
import {SeekBar} from '../SeekBar';
import {TransportButtons} from '../TransportButtons';
import {ChapterHeadline} from './ChapterHeadline';
import {Scrim} from './Scrim';
import {styles} from './styles';

/** After this, "Well done" shows only with the controls, so that it does not stay over the picture. */
const NOTICE_TIMEOUT_MS = 10_000;

interface FullScreenViewProps {
  layout: PlayerLayout;
  captions: CaptionTrack;
  areControlsVisible: boolean;
  onShowControls(): void;
  onOpenSheet(name: SheetName): void;
}

/** Lies over a video that fills the screen. */
export function FullScreenView({
  layout,
  captions,
  areControlsVisible,
  onShowControls,
  onOpenSheet,
}: FullScreenViewProps) {
  const navigation = useNavigation();
  const isLeadIn = usePlayback(({phase}) => phase === 'leadIn');
  const warnedChapter = useWarnedChapter();
  const creditedDate = useCompletionNoticeDate();
  const {isIdle: hasNoticeExpired} = useIdleTimeout(
    NOTICE_TIMEOUT_MS,
    creditedDate !== null,
  );
  const {paddingTop, paddingBottom, ...sidePadding} = layout.safeAreaPadding;
  const hasPrompt = isLeadIn || warnedChapter !== undefined;

  return (
    <View style={styles.overlay}>
      <View style={[styles.top, sidePadding, {paddingTop}]}>
        <Scrim edge="top" />
        <ChapterHeadline />
      </View>
      {!areControlsVisible && (
        <Pressable
          role="button"
          aria-label="Show controls"
          onPress={onShowControls}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[
          styles.messages,
          sidePadding,
          !areControlsVisible && {paddingBottom},
        ]}>
        {isLeadIn && !warnedChapter && (
          <View style={[styles.backing, styles.leadIn]}>
            <LeadIn />
          </View>
        )}
        {warnedChapter && <PainWarning chapter={warnedChapter} isLarge />}
        {!hasPrompt &&
          creditedDate !== null &&
          (areControlsVisible || !hasNoticeExpired) && (
            <View style={[styles.backing, styles.notice]}>
              <CompletionNotice localDate={creditedDate} />
            </View>
          )}
        {!hasPrompt && areControlsVisible && (
          <BlockedDownloadNotice style={[styles.backing, styles.notice]} />
        )}
        {!hasPrompt && captions && (
          <View style={styles.caption}>
            <CaptionLine track={captions} isOverPicture />
          </View>
        )}
      </View>
      <Fade
        isVisible={areControlsVisible}
        fadeInMs={150}
        fadeOutMs={500}
        style={[sidePadding, {paddingBottom}]}>
        <Scrim edge="bottom" />
        <View style={styles.controls}>
          <SeekBar hasTimes={false} />
          <View style={styles.buttons}>
            <IconButton
              icon={X}
              label="Close"
              onPress={() => navigation.goBack()}
            />
            <TransportButtons isCompact />
            <PlayerTools onOpenSheet={onOpenSheet} />
          </View>
        </View>
      </Fade>
    </View>
  );
}
