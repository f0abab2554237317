export {BreakFinished} from './BreakFinished';
