export {ChoiceList} from './ChoiceList';
