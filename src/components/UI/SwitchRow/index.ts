export {SwitchRow} from './SwitchRow';
