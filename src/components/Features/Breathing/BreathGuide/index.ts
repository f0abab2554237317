export {BreathGuide} from './BreathGuide';
