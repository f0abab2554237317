export {ClassCard} from './ClassCard';
