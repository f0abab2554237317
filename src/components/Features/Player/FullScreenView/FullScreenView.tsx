import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {Pressable, StyleSheet, View} from 'react-native';
import type {CaptionTrack} from '../../../../hooks/Player/useCaptions';
import {useCompletionNotice} from '../../../../hooks/Player/useCompletionNotice';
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
  const {creditedDate, isProminent} = useCompletionNotice();
  const {paddingTop, paddingBottom, ...sidePadding} = layout.safeAreaPadding;
  const hasPrompt = isLeadIn || warnedChapter !== undefined;

  return (
    <View style={styles.overlay}>
      <View style={styles.topScrim}>
        <Scrim edge="top" />
      </View>
      {!areControlsVisible && (
        <Pressable
          role="button"
          aria-label="Show controls"
          onPress={onShowControls}
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* Prompts hang from the top, where they neither cover the mat nor move as the controls fade. */}
      <View style={[styles.top, sidePadding, {paddingTop}]}>
        <ChapterHeadline hasNextChapter={!hasPrompt} />
        {isLeadIn && (
          <View style={[styles.backing, styles.leadIn]}>
            <LeadIn />
          </View>
        )}
        {warnedChapter && !isLeadIn && (
          <PainWarning chapter={warnedChapter} isLarge />
        )}
        {!hasPrompt &&
          creditedDate !== null &&
          (areControlsVisible || isProminent) && (
            <View style={[styles.backing, styles.notice]}>
              <CompletionNotice localDate={creditedDate} />
            </View>
          )}
        {!hasPrompt && creditedDate === null && areControlsVisible && (
          <BlockedDownloadNotice style={[styles.backing, styles.notice]} />
        )}
      </View>
      {captions && !isLeadIn && (
        <View
          style={[
            styles.caption,
            sidePadding,
            !areControlsVisible && {paddingBottom},
          ]}>
          <CaptionLine track={captions} isOverPicture />
        </View>
      )}
      <Fade
        isVisible={areControlsVisible}
        fadeInMs={150}
        fadeOutMs={500}
        style={[sidePadding, {paddingBottom}]}>
        <Scrim edge="bottom" />
        <View style={styles.controls}>
          <SeekBar hasTimes={false} />
          <View style={styles.buttons}>
            <TransportButtons isCompact />
            <View style={styles.tools}>
              <PlayerTools onOpenSheet={onOpenSheet} />
              <IconButton
                icon={X}
                label="Close"
                onPress={() => navigation.goBack()}
              />
            </View>
          </View>
        </View>
      </Fade>
    </View>
  );
}
