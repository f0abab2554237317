import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {usePlayback} from '../../../../hooks/Player/usePlayback';
import {ScreenBody} from '../../../layout/ScreenBody';
import {ScreenFooter} from '../../../layout/ScreenFooter';
import {Button} from '../../../UI/Button';
import {CompletionPanel} from '../../Completion/CompletionPanel';
import {styles} from './styles';

export function EndedView({isLandscape}: {isLandscape: boolean}) {
  const navigation = useNavigation();
  const creditedDate = usePlayback(state => state.creditedDate);
  return (
    <View style={[styles.fill, isLandscape && styles.columns]}>
      <ScreenBody>
        {creditedDate !== null && <CompletionPanel localDate={creditedDate} />}
      </ScreenBody>
      <ScreenFooter style={styles.footer}>
        <Button
          label="Done"
          variant="outline"
          onPress={() => navigation.goBack()}
        />
      </ScreenFooter>
    </View>
  );
}
