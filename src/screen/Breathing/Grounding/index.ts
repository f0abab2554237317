export {Grounding} from './Grounding';
