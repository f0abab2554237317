import {StyleSheet} from 'react-native';
import {playerColors} from '../../../../theme/player';
import {radii, spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, justifyContent: 'flex-end'},
  top: {position: 'absolute', top: 0, left: 0, right: 0},
  headline: {paddingHorizontal: spacing.gutter, paddingBottom: 44},
  headlineRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.gutter,
  },
  nextChapter: {fontSize: 32, lineHeight: 40, fontWeight: '400'},
  timeLeft: {flexShrink: 0, fontVariant: ['tabular-nums']},
  messages: {
    marginHorizontal: spacing.gutter,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  backing: {borderRadius: radii.card, backgroundColor: playerColors.backing},
  leadIn: {
    alignSelf: 'center',
    maxWidth: '100%',
    padding: spacing.xs,
    paddingRight: spacing.gutter,
  },
  notice: {alignSelf: 'flex-end', width: 360, maxWidth: '100%'},
  caption: {pointerEvents: 'none'},
  controls: {paddingHorizontal: spacing.gutter},
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
