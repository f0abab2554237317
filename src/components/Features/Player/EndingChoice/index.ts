export {EndingChoice} from './EndingChoice';
