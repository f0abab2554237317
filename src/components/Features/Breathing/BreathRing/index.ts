export {BreathRing} from './BreathRing';
