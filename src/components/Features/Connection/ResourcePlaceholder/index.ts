export {ResourcePlaceholder} from './ResourcePlaceholder';
