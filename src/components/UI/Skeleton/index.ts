export {Skeleton} from './Skeleton';
