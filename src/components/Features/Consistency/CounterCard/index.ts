export {CounterCard} from './CounterCard';
