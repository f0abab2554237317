import {
  AVAILABLE_MINUTES_LABELS,
  FOCUS_LABELS,
  LEVEL_LABELS,
} from '../../../../constants/labels';
import {QUESTIONS} from '../../../../constants/questions';
import {
  AVAILABLE_MINUTES,
  LEVELS,
  PAIN_ANSWERS,
  REASONS,
  togglePainAnswer,
  toggleValue,
  type AnswerField,
  type AnswersDraft,
} from '../../../../domain/answers';
import {ChoiceList} from '../../../UI/ChoiceList';

interface AnswerChoicesProps {
  field: AnswerField;
  draft: AnswersDraft;
  onChange(draft: AnswersDraft): void;
}

export function AnswerChoices({field, draft, onChange}: AnswerChoicesProps) {
  const groupLabel = QUESTIONS[field].title;
  switch (field) {
    case 'reasons':
      return (
        <ChoiceList
          groupLabel={groupLabel}
          role="checkbox"
          values={REASONS}
          labels={FOCUS_LABELS}
          selectedValues={draft.reasons}
          onPress={reason =>
            onChange({...draft, reasons: toggleValue(draft.reasons, reason)})
          }
        />
      );
    case 'painAreas':
      return (
        <ChoiceList
          groupLabel={groupLabel}
          role="checkbox"
          values={PAIN_ANSWERS}
          labels={FOCUS_LABELS}
          selectedValues={draft.painAreas}
          onPress={area =>
            onChange({
              ...draft,
              painAreas: togglePainAnswer(draft.painAreas, area),
            })
          }
        />
      );
    case 'minutesAvailable':
      return (
        <ChoiceList
          groupLabel={groupLabel}
          role="radio"
          values={AVAILABLE_MINUTES}
          labels={AVAILABLE_MINUTES_LABELS}
          selectedValues={[draft.minutesAvailable]}
          onPress={minutesAvailable => onChange({...draft, minutesAvailable})}
        />
      );
    case 'level':
      return (
        <ChoiceList
          groupLabel={groupLabel}
          role="radio"
          values={LEVELS}
          labels={LEVEL_LABELS}
          selectedValues={[draft.level]}
          onPress={level => onChange({...draft, level})}
        />
      );
  }
}
