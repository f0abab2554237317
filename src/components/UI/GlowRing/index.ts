export {GlowRing, RING_DIAMETER_RATIO} from './GlowRing';
