import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {SaveFailedNotice} from '../../../components/Features/Connection/SaveFailedNotice';
import {AnswerChoices} from '../../../components/Features/Onboarding/AnswerChoices';
import {Screen} from '../../../components/layout/Screen';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {ConfirmSheet} from '../../../components/Modals/ConfirmSheet';
import {AppText} from '../../../components/UI/AppText';
import {Button} from '../../../components/UI/Button';
import {Notice} from '../../../components/UI/Notice';
import {QUESTIONS} from '../../../constants/questions';
import {
  ANSWER_FIELDS,
  answersSchema,
  EMPTY_ANSWERS_DRAFT,
  type AnswersDraft,
} from '../../../domain/answers';
import {useAsyncAction} from '../../../hooks/General/useAsyncAction';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectProfile} from '../../../redux/selectors/account';
import {updateProfile} from '../../../redux/thunks/profile';
import {styles} from './styles';

export function EditAnswers() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const savedAnswers = useAppSelector(selectProfile)?.answers;
  const [editedDraft, setEditedDraft] = useState<AnswersDraft | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const draft = editedDraft ?? savedAnswers ?? EMPTY_ANSWERS_DRAFT;
  const isValid = answersSchema.safeParse(draft).success;

  const saveAction = useAsyncAction('Saving answers', async () => {
    await dispatch(updateProfile({answers: answersSchema.parse(draft)}));
    setIsSaved(true);
  });

  usePreventRemove(editedDraft !== null && !isSaved, ({data}) =>
    setBlockedAction(data.action),
  );

  // Leaves in an effect, after the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Your answers" />
      <ScreenBody contentStyle={styles.body}>
        {ANSWER_FIELDS.map(field => (
          <View key={field} style={styles.question}>
            <AppText role="heading" variant="heading">
              {QUESTIONS[field].title}
            </AppText>
            <AnswerChoices
              field={field}
              draft={draft}
              onChange={setEditedDraft}
            />
          </View>
        ))}
      </ScreenBody>
      <ScreenFooter>
        {!isValid && (
          <Notice title="Choose at least one answer to each question." />
        )}
        {saveAction.hasFailed && <SaveFailedNotice />}
        <Button
          label="Save"
          disabled={!isValid}
          isBusy={saveAction.isRunning}
          onPress={() => saveAction.run()}
        />
      </ScreenFooter>
      <ConfirmSheet
        title="Leave without saving?"
        description="Your earlier answers will stay as they were."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onConfirm={discardChanges}
      />
    </Screen>
  );
}
