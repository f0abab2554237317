import {useEffect, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import type {CaptionTrack} from '../../../../hooks/Player/useCaptions';
import {useCompletionNotice} from '../../../../hooks/Player/useCompletionNotice';
import type {SheetName} from '../../../../hooks/Player/useOpenSheet';
import {
  usePlayback,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import type {PlayerLayout} from '../../../../hooks/Player/usePlayerLayout';
import {useWarnedChapter} from '../../../../hooks/Player/useWarnedChapter';
import {ScreenFooter} from '../../../layout/ScreenFooter';
import {CompletionNotice} from '../../Completion/CompletionNotice';
import {BlockedDownloadNotice} from '../BlockedDownloadNotice';
import {CaptionLine} from '../CaptionLine';
import {EndingChoice} from '../EndingChoice';
import {LeadIn} from '../LeadIn';
import {PainWarning} from '../PainWarning';
import {PlaybackFailureNotice} from '../PlaybackFailureNotice';
import {PlayerTools} from '../PlayerTools';
import {RetryButton} from '../RetryButton';
import {SeekBar} from '../SeekBar';
import {TransportButtons} from '../TransportButtons';
import {AudioRing} from './AudioRing';
import {NowPlaying} from './NowPlaying';
import {styles} from './styles';

interface PlayingViewProps {
  layout: PlayerLayout;
  captions: CaptionTrack;
  onOpenSheet(name: SheetName): void;
  onDim(): void;
}

/** The text scrolls and the controls stay put: below it, or beside it in landscape. */
export function PlayingView({
  layout,
  captions,
  ...toolProps
}: PlayingViewProps) {
  const isAudio = usePlayerSession().mediaType !== 'video';
  const isLeadIn = usePlayback(({phase}) => phase === 'leadIn');
  const hasFailed = usePlayback(({failure}) => failure !== null);
  const {creditedDate, isProminent} = useCompletionNotice();
  const warnedChapter = useWarnedChapter();
  const {isCompact, isVeryCompact, isLandscape} = layout;
  // With little room, a pressing notice comes first so that it is seen without scrolling.
  const areNoticesFirst =
    isCompact && (hasFailed || isProminent || warnedChapter !== undefined);
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    if (areNoticesFirst) {
      scrollView.current?.scrollTo({y: 0, animated: false});
    }
  }, [areNoticesFirst]);

  return (
    <View style={[styles.fill, isLandscape && styles.columns]}>
      <View style={styles.fill}>
        <ScrollView
          ref={scrollView}
          tabIndex={0}
          alwaysBounceVertical={false}
          indicatorStyle="white"
          contentContainerStyle={[
            styles.body,
            areNoticesFirst && styles.reversed,
          ]}>
          <View
            style={[
              styles.group,
              (isAudio || areNoticesFirst) && styles.growing,
            ]}>
            {isAudio && <AudioRing />}
            {isLeadIn ? <LeadIn /> : <NowPlaying />}
            {captions && !isLeadIn && !hasFailed && (
              <CaptionLine track={captions} />
            )}
            {isCompact && <EndingChoice />}
            {isVeryCompact && <SeekBar />}
          </View>
          <View style={styles.group}>
            <PlaybackFailureNotice />
            {warnedChapter && <PainWarning chapter={warnedChapter} />}
            {creditedDate !== null && (
              <CompletionNotice localDate={creditedDate} />
            )}
            <BlockedDownloadNotice />
          </View>
        </ScrollView>
      </View>
      <ScreenFooter
        style={[
          styles.controls,
          isCompact && styles.compactControls,
          isLandscape && styles.sideControls,
        ]}>
        {!isCompact && <EndingChoice />}
        {!isVeryCompact && <SeekBar />}
        {hasFailed ? (
          <RetryButton />
        ) : (
          <TransportButtons isCompact={isCompact && !isLandscape} />
        )}
        <PlayerTools {...toolProps} />
      </ScreenFooter>
    </View>
  );
}
