export {ReadyView} from './ReadyView';
