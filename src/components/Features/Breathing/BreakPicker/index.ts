export {BreakPicker} from './BreakPicker';
