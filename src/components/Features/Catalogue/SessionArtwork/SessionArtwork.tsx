import {useState} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ListedSession} from '../../../../domain/session';
import {useLocalPosterUri} from '../../../../hooks/Catalogue/useLocalPosterUri';
import {CategoryArtwork} from './CategoryArtwork';
import {styles} from './styles';

interface SessionArtworkProps {
  session: ListedSession;
  /** Must give the artwork its size. */
  style: StyleProp<ViewStyle>;
}

/** The session's poster, or artwork drawn from its category if there is none or it fails to load. */
export function SessionArtwork({session, style}: SessionArtworkProps) {
  const uri = useLocalPosterUri(session.id) ?? session.posterUrl;
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{uri}}
          onError={() => setFailedUri(uri)}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CategoryArtwork category={session.category} />
      )}
    </View>
  );
}
