import {View} from 'react-native';
import {useAnnouncement} from '../../../../hooks/General/useAnnouncement';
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
  useAnnouncement(TITLE);
  return (
    <View style={styles.row}>
      <GlowRing size={116}>
        <AppText
          role="timer"
          variant="display"
          allowFontScaling={false}
          style={styles.count}>
          {remainingSec}
        </AppText>
      </GlowRing>
      <View style={styles.text}>
        <AppText aria-live="polite" variant="heading">
          {TITLE}
        </AppText>
        <Button
          label="Start now"
          variant="outline"
          onPress={() => sendEvent({type: 'play'})}
        />
      </View>
    </View>
  );
}
