export {CompletionPanel} from './CompletionPanel';
