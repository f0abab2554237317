import {View} from 'react-native';
import {useAnnouncement} from '../../../../hooks/General/useAnnouncement';
import {useIsLargeText} from '../../../../hooks/General/useIsLargeText';
import {
  usePlayback,
  usePlaybackController,
} from '../../../../hooks/Player/usePlayback';
import {AppText} from '../../../UI/AppText';
import {Button} from '../../../UI/Button';
import {GlowRing} from '../../../UI/GlowRing';
import {styles} from './styles';

const TITLE = 'A moment to get settled';

export function LeadIn() {
  const {sendEvent} = usePlaybackController();
  const remainingSec = usePlayback(state =>
    Math.round(state.leadInRemainingSec),
  );
  const isLargeText = useIsLargeText();
  useAnnouncement(TITLE);
  return (
    <View style={[styles.row, isLargeText && styles.topAligned]}>
      <GlowRing size={isLargeText ? 72 : 116}>
        <AppText
          role="timer"
          variant="display"
          allowFontScaling={false}
          style={!isLargeText && styles.count}>
          {remainingSec}
        </AppText>
      </GlowRing>
      <View style={[styles.text, isLargeText && styles.buttonFirst]}>
        <View aria-live="polite" collapsable={false}>
          <AppText variant="heading">{TITLE}</AppText>
        </View>
        <Button
          label="Start now"
          variant="outline"
          onPress={() => sendEvent({type: 'play'})}
        />
      </View>
    </View>
  );
}
