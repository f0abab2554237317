import {useNavigation} from '@react-navigation/native';
import {usePlayback} from '../../../../hooks/Player/usePlayback';
import {ScreenBody} from '../../../layout/ScreenBody';
import {ScreenFooter} from '../../../layout/ScreenFooter';
import {Button} from '../../../UI/Button';
import {CompletionPanel} from '../../Completion/CompletionPanel';

export function EndedView() {
  const navigation = useNavigation();
  const creditedDate = usePlayback(state => state.creditedDate);
  return (
    <>
      <ScreenBody>
        {creditedDate !== null && <CompletionPanel localDate={creditedDate} />}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Done"
          variant="outline"
          onPress={() => navigation.goBack()}
        />
      </ScreenFooter>
    </>
  );
}
