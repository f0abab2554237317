export {ErrorFallback} from './ErrorFallback';
