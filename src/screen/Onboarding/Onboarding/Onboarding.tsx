import {useState} from 'react';
import {View} from 'react-native';
import {SignOutSheet} from '../../../components/Features/Account/SignOutSheet';
import {SaveFailedNotice} from '../../../components/Features/Connection/SaveFailedNotice';
import {AnswerChoices} from '../../../components/Features/Onboarding/AnswerChoices';
import {NotificationSwitch} from '../../../components/Features/Profile/NotificationSwitch';
import {Screen} from '../../../components/layout/Screen';
import {ScreenBody} from '../../../components/layout/ScreenBody';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {AppText} from '../../../components/UI/AppText';
import {Button} from '../../../components/UI/Button';
import {Card} from '../../../components/UI/Card';
import {SegmentedProgress} from '../../../components/UI/SegmentedProgress';
import {QUESTIONS} from '../../../constants/questions';
import {ANSWER_FIELDS} from '../../../domain/answers';
import {useAnnouncement} from '../../../hooks/General/useAnnouncement';
import {useOnboarding} from '../../../hooks/Onboarding/useOnboarding';
import {styles} from './styles';

export function Onboarding() {
  const onboarding = useOnboarding();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const {field, saveAction} = onboarding;
  const stepNumber = onboarding.stepIndex + 1;
  const question = QUESTIONS[field];
  useAnnouncement(question.title);

  return (
    <Screen>
      {/* The key resets the scroll position on each step. */}
      <ScreenBody key={field} contentStyle={styles.body}>
        <SegmentedProgress
          filledCount={stepNumber}
          segmentCount={ANSWER_FIELDS.length}
        />
        <View aria-live="polite" collapsable={false} style={styles.question}>
          <AppText variant="overline" color="accent">
            Step {stepNumber} of {ANSWER_FIELDS.length}
          </AppText>
          <AppText role="heading" variant="title">
            {question.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {question.hint}
          </AppText>
        </View>
        <AnswerChoices
          field={field}
          draft={onboarding.draft}
          onChange={onboarding.setDraft}
        />
        {onboarding.isLastStep && (
          <Card>
            <NotificationSwitch
              isOn={onboarding.areNotificationsOn}
              onChange={onboarding.setAreNotificationsOn}
            />
          </Card>
        )}
      </ScreenBody>
      <ScreenFooter>
        {onboarding.isLastStep && saveAction.hasFailed && <SaveFailedNotice />}
        <View style={styles.buttons}>
          <Button
            label="Back"
            aria-label="Go back"
            variant="outline"
            disabled={saveAction.isRunning}
            onPress={
              onboarding.goToPreviousStep ??
              (() => setIsConfirmingSignOut(true))
            }
            style={styles.button}
          />
          <Button
            label="Next"
            disabled={!onboarding.canContinue}
            isBusy={saveAction.isRunning}
            onPress={onboarding.goToNextStep}
            style={styles.button}
          />
        </View>
      </ScreenFooter>
      <SignOutSheet
        description="Your account is saved. Sign in again whenever you'd like to finish these questions."
        isOpen={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
