export {RecommendationCard} from './RecommendationCard';
