export {Card} from './Card';
