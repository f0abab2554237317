export {PainWarning} from './PainWarning';
