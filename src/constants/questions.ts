import type {AnswerField} from '../domain/answers';

export const QUESTIONS: Record<AnswerField, {title: string; hint: string}> = {
  reasons: {
    title: 'What brings you here?',
    hint: 'Choose any. Your answers stay private.',
  },
  painAreas: {
    title: 'Where does it hurt?',
    hint: 'Choose any. You can change this later.',
  },
  minutesAvailable: {
    title: 'How much time do you have?',
    hint: 'On an ordinary day. Five minutes is plenty.',
  },
  level: {
    title: 'Have you done yoga before?',
    hint: 'Every practice can be taken at your own pace.',
  },
};
