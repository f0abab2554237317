export {IconLabel} from './IconLabel';
