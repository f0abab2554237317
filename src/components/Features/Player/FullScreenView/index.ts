export {FullScreenView} from './FullScreenView';
