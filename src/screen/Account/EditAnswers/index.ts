export {EditAnswers} from './EditAnswers';
