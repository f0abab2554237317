export {RetryButton} from './RetryButton';
