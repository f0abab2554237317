export {PlaybackFailureNotice} from './PlaybackFailureNotice';
