export {BreathingBreak} from './BreathingBreak';
