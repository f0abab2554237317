export {ContinueTile} from './ContinueTile';
