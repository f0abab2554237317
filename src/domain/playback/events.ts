import type {LocalDate} from '../localDate';
import type {PlaybackOptions} from './options';
import type {ResumePosition} from './resumePosition';
import type {PlaybackFailure} from './state';

type UserEvent =
  | {type: 'play'}
  | {type: 'pause'}
  | {type: 'restart'}
  | {type: 'retry'}
  | {type: 'finishGently'}
  | {type: 'seekTo'; positionSec: number}
  | {type: 'seekBy'; offsetSec: number}
  | {type: 'optionsChanged'; options: PlaybackOptions};

type MediaEvent =
  | {type: 'loaded'; durationSec: number}
  | {type: 'progressed'; positionSec: number}
  | {type: 'bufferingChanged'; isBuffering: boolean}
  | {type: 'rateChanged'; rate: number}
  | {type: 'mediaStarted'}
  /** `isPause` is false if a seek or buffering may be the cause. */
  | {type: 'mediaStopped'; isPause: boolean}
  | {type: 'audioFocusChanged'; hasFocus: boolean}
  | {type: 'mediaEnded'}
  | {type: 'failed'; failure: PlaybackFailure};

type AppEvent =
  | {type: 'tick'}
  | {type: 'load'}
  | {type: 'backgrounded'}
  | {type: 'uriResolved'; uri: string}
  | {type: 'resumePositionRead'; resumePosition: ResumePosition}
  | {type: 'completionStored'; localDate: LocalDate};

export type PlaybackEvent = UserEvent | MediaEvent | AppEvent;
