export {TechniqueCard} from './TechniqueCard';
