export {EndedView} from './EndedView';
