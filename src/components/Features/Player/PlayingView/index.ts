export {PlayingView} from './PlayingView';
