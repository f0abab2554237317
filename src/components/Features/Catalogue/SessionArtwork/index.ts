export {SessionArtwork} from './SessionArtwork';
