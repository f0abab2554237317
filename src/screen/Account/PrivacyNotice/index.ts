export {PrivacyNotice} from './PrivacyNotice';
