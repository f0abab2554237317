import {StyleSheet} from 'react-native';
import {playerColors} from '../../../../theme/player';
import {radii, spacing} from '../../../../theme/tokens';

const TEXT_SHADOW = {
  textShadowColor: playerColors.letterbox,
  textShadowOffset: {width: 0, height: 1},
  textShadowRadius: 4,
};

export const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, justifyContent: 'flex-end'},
  topScrim: {position: 'absolute', top: 0, left: 0, right: 0, height: 140},
  top: {
    position: 'absolute',
    top: 0,
    left: spacing.gutter,
    right: spacing.gutter,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  headline: {pointerEvents: 'none'},
  headlineRow: {flexDirection: 'row', gap: spacing.gutter},
  chapter: {...TEXT_SHADOW, flex: 1},
  nextChapter: {
    ...TEXT_SHADOW,
    fontSize: 32,
    lineHeight: 40,
    fontWeight: '400',
  },
  timeLeft: {...TEXT_SHADOW, flexShrink: 0, fontVariant: ['tabular-nums']},
  backing: {borderRadius: radii.card, backgroundColor: playerColors.backing},
  leadIn: {
    alignSelf: 'center',
    maxWidth: '100%',
    padding: spacing.xs,
    paddingRight: spacing.gutter,
  },
  notice: {alignSelf: 'flex-end', width: 360, maxWidth: '100%'},
  caption: {marginHorizontal: spacing.gutter, pointerEvents: 'none'},
  controls: {paddingHorizontal: spacing.gutter},
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  tools: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
