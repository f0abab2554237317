export {Notice} from './Notice';
