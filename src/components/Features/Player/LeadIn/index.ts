export {LeadIn} from './LeadIn';
