import {useWindowDimensions, View} from 'react-native';
import type {LocalDate} from '../../../../domain/localDate';
import {useContainerSize} from '../../../../hooks/General/useContainerSize';
import {ScreenBody} from '../../../layout/ScreenBody';
import {AppText} from '../../../UI/AppText';
import {CompletionNotice} from '../../Completion/CompletionNotice';
import {styles} from './styles';

/** The height of a `CompletionNotice` whose link has wrapped, at a font scale of 1. */
const NOTICE_HEIGHT = 118;

interface GuideMessageProps {
  hint: string;
  creditedDate: LocalDate | null;
  isCentered: boolean;
}

/** The hint for the current phase, until "Well done" replaces it. */
export function GuideMessage({
  hint,
  creditedDate,
  isCentered,
}: GuideMessageProps) {
  const {fontScale} = useWindowDimensions();
  const {height, onLayout} = useContainerSize();
  const canFitNotice = height >= NOTICE_HEIGHT * fontScale;
  return (
    <View onLayout={onLayout} style={styles.fill}>
      <ScreenBody
        isFocusable
        contentStyle={[styles.body, isCentered && styles.centered]}>
        {creditedDate && canFitNotice ? (
          <CompletionNotice localDate={creditedDate} />
        ) : (
          <AppText color="textSecondary" isCentered>
            {creditedDate ? 'Well done' : hint}
          </AppText>
        )}
      </ScreenBody>
    </View>
  );
}
