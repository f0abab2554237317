import {runFfmpeg} from '../programs';

export interface AppSound {
  name: string;
  /** An ffmpeg filter graph with no inputs and one mono output. */
  filterGraph: string;
}

const SAMPLE_RATE = 32000;
/** Exactly 1,000 AAC frames of 1,024 samples. A partial frame would leave a gap in the loop. */
const LOOP_SEC = 32;
const CROSSFADE_SEC = 2;

function createNoise(color: string, seed: number): string {
  return `anoisesrc=color=${color}:seed=${seed}:r=${SAMPLE_RATE}:d=${LOOP_SEC + CROSSFADE_SEC}`;
}

/** Mixes `layers` and cross-fades the audio after LOOP_SEC into the start. */
function createLoop(layers: string[]): string {
  const labels = layers.map((_, index) => `[layer${index}]`);
  return [
    ...layers.map((layer, index) => `${layer}${labels[index]}`),
    `${labels.join('')}amix=inputs=${layers.length}:normalize=0,asplit[first][second]`,
    `[first]atrim=end=${LOOP_SEC},afade=in:d=${CROSSFADE_SEC}:curve=qsin[body]`,
    `[second]atrim=start=${LOOP_SEC},asetpts=PTS-STARTPTS,afade=out:d=${CROSSFADE_SEC}:curve=qsin[tail]`,
    '[body][tail]amix=normalize=0:duration=first',
  ].join(';');
}

/** An amplitude envelope of three unequal waves per loop. */
function createSwell(minimumGain: number, delaySec: number): string {
  const phase = `2*PI*(t-${delaySec})/${LOOP_SEC}`;
  return `aeval='val(0)*(${minimumGain}+pow(0.5-0.5*cos(3*${phase}),2)*(0.8+0.2*sin(${phase})))'`;
}

/** Plays each frequency in turn as a decaying sine with two soft overtones. */
function createChime(frequencies: number[], durationSec: number): string {
  const decayRate = 4 / durationSec;
  const notes = frequencies.map((frequency, index) => {
    const time = `max(0,t-${index * 0.4})`;
    const partials = [1, 0.22, 0.06].map(
      (gain, overtone) =>
        `${gain}*sin(2*PI*${frequency * (overtone + 1)}*${time})*exp(-${decayRate * (overtone + 1)}*${time})`,
    );
    return `(1-exp(-40*${time}))*(${partials.join('+')})`;
  });
  const gain = 0.3 / Math.sqrt(frequencies.length);
  return `aevalsrc='${gain}*(${notes.join('+')})':s=${SAMPLE_RATE}:d=${durationSec},afade=out:st=${durationSec - 0.4}:d=0.4`;
}

const RAINDROPS = `aevalsrc='if(lt(random(0),0.0012),pow(random(0),2),0)':s=${SAMPLE_RATE}:d=${LOOP_SEC + CROSSFADE_SEC}`;

export const APP_SOUNDS: AppSound[] = [
  {
    name: 'rain',
    filterGraph: createLoop([
      `${createNoise('pink', 1)},highpass=450,lowpass=6000,volume=0.5`,
      `${createNoise('brown', 2)},highpass=70,lowpass=400,volume=0.15`,
      `${RAINDROPS},bandpass=f=2400:t=q:w=2.5,volume=1.6`,
    ]),
  },
  {
    name: 'waves',
    filterGraph: createLoop([
      `${createNoise('brown', 3)},highpass=60,lowpass=900,${createSwell(0.25, 0)},volume=0.5`,
      `${createNoise('pink', 4)},highpass=600,lowpass=4000,${createSwell(0.08, 1.3)},volume=0.6`,
    ]),
  },
  {name: 'inhale', filterGraph: createChime([523], 1.4)},
  {name: 'hold', filterGraph: createChime([440], 1.4)},
  {name: 'exhale', filterGraph: createChime([392], 1.4)},
  {name: 'finish', filterGraph: createChime([392, 523, 659], 3.6)},
];

export function encodeAppSound(
  sound: AppSound,
  outputPath: string,
): Promise<unknown> {
  return runFfmpeg([
    ['-filter_complex', sound.filterGraph],
    ['-ac', '1', '-c:a', 'aac', '-b:a', '36k'],
    ['-movflags', '+faststart', outputPath],
  ]);
}
