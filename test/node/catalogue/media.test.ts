import {loadImage} from '@napi-rs/canvas';
import {BufferSource, EncodedPacketSink, Input, MP4} from 'mediabunny';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {APP_SOUNDS} from '../../../dev/catalogue/audio/appSounds';
import {MEDIA_DIRECTORY, SOUNDS_DIRECTORY} from '../../../dev/catalogue/paths';
import {hasSourceChanged} from '../../../dev/catalogue/sourceHashes';
import {RECORDING_ENTRIES, RECORDS} from './support';

const MAX_SILENCE_SEC = 45;
const AAC_FRAME_SAMPLES = 1024;
/** AAC encodes digital silence in a few bytes, so packet size locates speech without a decoder. */
const MAX_SILENT_PACKET_BYTES = 30;

function openMedia(filePath) {
  return new Input({
    formats: [MP4],
    source: new BufferSource(readFileSync(filePath)),
  });
}

function getDirectoryBytes(directory) {
  return readdirSync(directory).reduce(
    (total, fileName) => total + statSync(path.join(directory, fileName)).size,
    0,
  );
}

/** Returns the intervals in which the audio track is not silent. */
async function readSpeechIntervals(filePath) {
  const sink = new EncodedPacketSink(
    await openMedia(filePath).getPrimaryAudioTrack(),
  );
  const intervals = [];
  let interval = null;
  for await (const packet of sink.packets(undefined, undefined, {
    metadataOnly: true,
  })) {
    if (packet.byteLength <= MAX_SILENT_PACKET_BYTES) {
      interval = null;
    } else if (interval) {
      interval.endSec = packet.timestamp;
    } else {
      interval = {startSec: packet.timestamp, endSec: packet.timestamp};
      intervals.push(interval);
    }
  }
  return intervals;
}

describe.each(RECORDING_ENTRIES)('media file of %s', (_slug, record) => {
  const filePath = path.join(MEDIA_DIRECTORY, record.mediaUrl);
  let speechIntervals;

  beforeAll(async () => {
    speechIntervals = await readSpeechIntervals(filePath);
  }, 60_000);

  test('has the size in mediaBytes', () => {
    expect(statSync(filePath).size).toBe(record.mediaBytes);
  });

  test('uses codecs that iOS and Android decode', async () => {
    const tracks = await openMedia(filePath).getTracks();
    const codecs = await Promise.all(tracks.map(track => track.getCodec()));
    expect(codecs).toEqual(
      record.mediaType === 'video' ? ['avc', 'aac'] : ['aac'],
    );
  });

  test('lasts durationSec on every track', async () => {
    for (const track of await openMedia(filePath).getTracks()) {
      expect(await track.computeDuration()).toBeCloseTo(record.durationSec, 1);
    }
  });

  test('has its index before its samples, so that it streams', () => {
    const content = readFileSync(filePath);
    expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
  });

  test('starts speaking exactly when each caption starts', () => {
    expect(speechIntervals).toHaveLength(record.captions.length);
    const offsets = record.captions.map((caption, index) =>
      Math.abs(caption.startSec - speechIntervals[index].startSec),
    );
    expect(Math.max(...offsets)).toBeLessThan(0.15);
  });

  test(`has no silence over ${MAX_SILENCE_SEC} s outside the closing rest`, () => {
    const restStartSec =
      record.chapters.find(chapter => chapter.kind === 'rest')?.startSec ??
      Infinity;
    const longSilences = speechIntervals
      .map(({endSec}, index) => ({
        startSec: endSec,
        endSec: speechIntervals[index + 1]?.startSec ?? record.durationSec,
      }))
      .filter(
        ({startSec, endSec}) =>
          startSec < restStartSec && endSec - startSec > MAX_SILENCE_SEC,
      );
    expect(longSilences).toEqual([]);
  });
});

test.each(Object.keys(RECORDS))('%s has 16:9 artwork', async slug => {
  const {width, height} = await loadImage(
    readFileSync(path.join(MEDIA_DIRECTORY, `${slug}.jpg`)),
  );
  expect(width / height).toBeCloseTo(16 / 9);
});

test('the catalogue is at most 50 MB', () => {
  expect(getDirectoryBytes(MEDIA_DIRECTORY)).toBeLessThanOrEqual(50_000_000);
});

describe('app sounds', () => {
  test.each(APP_SOUNDS)(
    '$name was built from its current filter graph',
    sound => {
      expect(hasSourceChanged(sound.name, sound)).toBe(false);
    },
  );

  test.each(['rain', 'waves'])(
    'the %s loop is a whole number of AAC frames',
    async name => {
      const track = await openMedia(
        path.join(SOUNDS_DIRECTORY, `${name}.m4a`),
      ).getPrimaryAudioTrack();
      const sampleCount = Math.round(
        (await track.computeDuration()) * (await track.getSampleRate()),
      );
      expect(sampleCount % AAC_FRAME_SAMPLES).toBe(0);
    },
  );

  test('add at most 400 kB to the app', () => {
    expect(getDirectoryBytes(SOUNDS_DIRECTORY)).toBeLessThanOrEqual(400_000);
  });
});
