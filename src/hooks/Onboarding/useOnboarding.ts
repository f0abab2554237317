import {useState} from 'react';
import {
  ANSWER_FIELDS,
  answersSchema,
  EMPTY_ANSWERS_DRAFT,
  isAnswered,
} from '../../domain/answers';
import {useAppDispatch} from '../../redux/hooks';
import {completeOnboarding} from '../../redux/thunks/profile';
import {useAsyncAction} from '../General/useAsyncAction';
import {useHardwareBack} from '../General/useHardwareBack';

export function useOnboarding() {
  const dispatch = useAppDispatch();
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState(EMPTY_ANSWERS_DRAFT);
  const [areNotificationsOn, setAreNotificationsOn] = useState(true);
  const field = ANSWER_FIELDS[stepIndex] ?? ANSWER_FIELDS[0];
  const isLastStep = stepIndex === ANSWER_FIELDS.length - 1;

  const saveAction = useAsyncAction('Completing onboarding', () =>
    dispatch(
      completeOnboarding(answersSchema.parse(draft), areNotificationsOn),
    ),
  );

  const goToPreviousStep =
    stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null;
  useHardwareBack(goToPreviousStep);

  return {
    field,
    stepIndex,
    isLastStep,
    draft,
    setDraft,
    areNotificationsOn,
    setAreNotificationsOn,
    canContinue: isAnswered(draft, field),
    goToPreviousStep,
    goToNextStep: () =>
      isLastStep ? saveAction.run() : setStepIndex(stepIndex + 1),
    saveAction,
  };
}
