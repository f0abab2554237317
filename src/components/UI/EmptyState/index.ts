export {EmptyState} from './EmptyState';
