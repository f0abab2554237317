export {AnswerChoices} from './AnswerChoices';
