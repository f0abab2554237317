import {useIsFocused} from '@react-navigation/native';
import {memo} from 'react';
import {StatusBar, View} from 'react-native';
import {AmbientLoop} from '../../../components/Features/Player/AmbientLoop';
import {EndedView} from '../../../components/Features/Player/EndedView';
import {FullScreenView} from '../../../components/Features/Player/FullScreenView';
import {MediaStage} from '../../../components/Features/Player/MediaStage';
import {PlayerHeader} from '../../../components/Features/Player/PlayerHeader';
import {PlayerSheets} from '../../../components/Features/Player/PlayerSheets';
import {PlayingView} from '../../../components/Features/Player/PlayingView';
import {ReadyView} from '../../../components/Features/Player/ReadyView';
import {ScreenDimmer} from '../../../components/Features/Player/ScreenDimmer';
import {Gradient} from '../../../components/layout/Gradient';
import {useIsScreenReaderEnabled} from '../../../hooks/General/useIsScreenReaderEnabled';
import {useCaptions} from '../../../hooks/Player/useCaptions';
import {useControlsVisibility} from '../../../hooks/Player/useControlsVisibility';
import {useDimming} from '../../../hooks/Player/useDimming';
import {useOpenSheet} from '../../../hooks/Player/useOpenSheet';
import {usePlayback, usePlayerSession} from '../../../hooks/Player/usePlayback';
import {usePlayerLayout} from '../../../hooks/Player/usePlayerLayout';
import {useVideoKeepAwake} from '../../../hooks/Player/useVideoKeepAwake';
import {styles} from './styles';

export const PlayerContent = memo(function PlayerViews() {
  const {category, mediaType} = usePlayerSession();
  const view = usePlayback(({phase}) =>
    phase === 'ready' || phase === 'ended' ? phase : 'playing',
  );
  const hasFailed = usePlayback(({failure}) => failure !== null);
  const layout = usePlayerLayout();
  const captions = useCaptions();
  const [openSheet, setOpenSheet] = useOpenSheet();
  const isFocused = useIsFocused();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  const gradient = category === 'nidra' ? 'night' : 'day';
  const isWide = view !== 'ended' && layout.isLandscape;
  const isPictureVisible =
    mediaType === 'video' && view === 'playing' && !(isWide && hasFailed);
  const isFullScreen = isPictureVisible && isWide;
  const canAutoHide = isFocused && !isScreenReaderEnabled && openSheet === null;
  const dimming = useDimming(canAutoHide);
  const controls = useControlsVisibility(canAutoHide && isFullScreen);
  useVideoKeepAwake();

  /** Observes every touch without claiming it. */
  function restartIdleTimeouts() {
    dimming.restartTimeout();
    controls.restartTimeout();
    return false;
  }

  return (
    <View
      collapsable={false}
      onLayout={layout.onLayout}
      onStartShouldSetResponderCapture={restartIdleTimeouts}
      onMoveShouldSetResponderCapture={restartIdleTimeouts}
      style={[styles.fill, layout.safeAreaPadding]}>
      <Gradient name={gradient} />
      {isFocused && (isFullScreen || dimming.isDimmed) && <StatusBar hidden />}
      <View collapsable={false} style={styles.header}>
        {!isFullScreen && (
          <PlayerHeader
            hasSessionTitle={isPictureVisible}
            gradient={gradient}
          />
        )}
      </View>
      <MediaStage layout={layout} isVisible={isPictureVisible} />
      <AmbientLoop />
      {isFullScreen ? (
        <FullScreenView
          layout={layout}
          captions={captions}
          areControlsVisible={controls.areVisible}
          onShowControls={controls.showControls}
          onOpenSheet={setOpenSheet}
        />
      ) : (
        <View style={[styles.fill, !isWide && styles.column]}>
          {view === 'ready' && (
            <ReadyView layout={layout} onOpenSheet={setOpenSheet} />
          )}
          {view === 'playing' && (
            <PlayingView
              layout={layout}
              captions={captions}
              onOpenSheet={setOpenSheet}
              onDim={dimming.dimScreen}
            />
          )}
          {/* Withheld in the dark, where a screen reader would announce it to someone asleep. */}
          {view === 'ended' && !dimming.isDimmed && (
            <EndedView isLandscape={layout.isLandscape} />
          )}
        </View>
      )}
      <PlayerSheets
        openSheet={openSheet}
        gradient={gradient}
        onClose={() => setOpenSheet(null)}
      />
      {category === 'nidra' && (
        <ScreenDimmer isDimmed={dimming.isDimmed} onWake={dimming.wakeScreen} />
      )}
    </View>
  );
});
