import {Platform, StyleSheet} from 'react-native';

export const THUMB_SIZE = 20;

/** Where the thumb's centre stops. Android's SeekBar has a fixed padding. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;

export const styles = StyleSheet.create({
  slider: {height: 44},
  overTrack: {marginHorizontal: -TRACK_INSET},
  track: {position: 'absolute', inset: 0, justifyContent: 'center'},
});
