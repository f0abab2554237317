export {CompletionNotice} from './CompletionNotice';
