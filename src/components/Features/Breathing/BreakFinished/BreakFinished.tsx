import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import type {LocalDate} from '../../../../domain/localDate';
import {useContainerSize} from '../../../../hooks/General/useContainerSize';
import {ScreenBody} from '../../../layout/ScreenBody';
import {Button} from '../../../UI/Button';
import {CompletionPanel} from '../../Completion/CompletionPanel';
import {styles} from './styles';

interface BreakFinishedProps {
  creditedDate: LocalDate | null;
  onAnotherMinute(): void;
}

export function BreakFinished({
  creditedDate,
  onAnotherMinute,
}: BreakFinishedProps) {
  const navigation = useNavigation();
  const {isLandscape, onLayout} = useContainerSize();
  return (
    <View onLayout={onLayout} style={styles.fill}>
      <ScreenBody contentStyle={isLandscape && styles.row}>
        <CompletionPanel localDate={creditedDate} />
        <View style={[styles.buttons, isLandscape && styles.sideColumn]}>
          <Button
            label="Another minute"
            variant="outline"
            onPress={onAnotherMinute}
          />
          <Button label="Done" onPress={() => navigation.goBack()} />
        </View>
      </ScreenBody>
    </View>
  );
}
