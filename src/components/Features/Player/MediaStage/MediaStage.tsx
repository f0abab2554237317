import {StyleSheet, View} from 'react-native';
import {isLoaded} from '../../../../domain/playback/selectors';
import {
  usePlayback,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import type {PlayerLayout} from '../../../../hooks/Player/usePlayerLayout';
import {VIDEO_ASPECT_RATIO} from '../../../../theme/player';
import {SessionArtwork} from '../../Catalogue/SessionArtwork';
import {SessionMedia} from '../SessionMedia';
import {styles} from './styles';

interface MediaStageProps {
  layout: PlayerLayout;
  isVisible: boolean;
}

/**
 * Keeps the same views in every mode. They are not collapsable, because flattening would
 * move the player to another native parent, and a detached player loses Android's playback service.
 */
export function MediaStage({layout, isVisible}: MediaStageProps) {
  const session = usePlayerSession();
  const hasPicture = usePlayback(isLoaded);
  const height = layout.isLandscape
    ? layout.width / VIDEO_ASPECT_RATIO
    : layout.pictureHeight;
  return (
    <View
      aria-hidden
      accessibilityIgnoresInvertColors
      collapsable={false}
      style={
        isVisible ? layout.isLandscape && styles.fullScreen : styles.hidden
      }>
      <View collapsable={false} style={{height}}>
        <SessionMedia />
        {isVisible && !hasPicture && (
          <SessionArtwork session={session} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
}
