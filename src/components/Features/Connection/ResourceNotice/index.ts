export {ResourceNotice} from './ResourceNotice';
