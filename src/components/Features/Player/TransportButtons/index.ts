export {TransportButtons} from './TransportButtons';
