export {AmbientLoop} from './AmbientLoop';
