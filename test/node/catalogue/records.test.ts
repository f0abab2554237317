import {listCues, splitSentences} from '../../../dev/catalogue/script';
import {SCRIPTS} from '../../../dev/catalogue/scripts';
import {hasSourceChanged} from '../../../dev/catalogue/sourceHashes';
import {FOCUS_TAGS, sessionSchema} from '../../../src/domain/session';
import {TECHNIQUE_IDS} from '../../../src/domain/techniqueIds';
import {RECORDING_ENTRIES, RECORDS} from './support';

const ALL_RECORDS = Object.values(RECORDS);
const VIDEO_ENTRIES = RECORDING_ENTRIES.filter(
  ([, record]) => record.mediaType === 'video',
);

function getTranscript(record) {
  return record.captions.map(caption => caption.text).join(' ');
}

describe('the catalogue', () => {
  test('has the expected sessions and durations', () => {
    const summaries = Object.entries(RECORDS).map(([slug, record]) => [
      slug,
      [record.category, record.mediaType, record.durationSec],
    ]);
    expect(Object.fromEntries(summaries)).toEqual({
      'neck-and-shoulders': ['full', 'video', 1200],
      'lower-back': ['full', 'video', 1500],
      hips: ['full', 'video', 1800],
      'nidra-10': ['nidra', 'audio', 600],
      'nidra-20': ['nidra', 'audio', 1200],
      'nidra-30': ['nidra', 'audio', 1800],
      'hard-day-back': ['hardday', 'video', 300],
      'hard-day-neck': ['hardday', 'video', 300],
      'meditation-5': ['meditation', 'audio', 300],
      'meditation-10': ['meditation', 'audio', 600],
      'breathing-3': ['breathing', 'audio', 180],
      'technique-box': ['breathing', 'animated', 60],
      'technique-4-7-8': ['breathing', 'animated', 60],
      'technique-sigh': ['breathing', 'animated', 60],
    });
  });

  test.each(['id', 'title', 'publishedAt'])('has no duplicate %s', field => {
    expect(new Set(ALL_RECORDS.map(record => record[field])).size).toBe(
      ALL_RECORDS.length,
    );
  });

  test('has a recording for every focus tag', () => {
    const tags = RECORDING_ENTRIES.flatMap(([, record]) => record.focusTags);
    expect(new Set(tags)).toEqual(new Set(FOCUS_TAGS));
  });

  test.each(TECHNIQUE_IDS)('has an animated session for %s', techniqueId => {
    expect(RECORDS[`technique-${techniqueId}`]).toMatchObject({
      techniqueId,
      mediaUrl: '',
    });
  });
});

describe.each(SCRIPTS)('$slug', script => {
  test('matches the Session schema', () => {
    expect(sessionSchema.strict().parse(RECORDS[script.slug])).toEqual(
      RECORDS[script.slug],
    );
  });

  test('was built from the current script by `npm run catalogue`', () => {
    expect(hasSourceChanged(script.slug, script)).toBe(false);
  });
});

describe.each(RECORDING_ENTRIES)('recording %s', (slug, record) => {
  test('has one caption for each scripted sentence', () => {
    const script = SCRIPTS.find(candidate => candidate.slug === slug);
    expect(record.captions.map(caption => caption.text)).toEqual(
      listCues(script).flatMap(cue => splitSentences(cue.text)),
    );
  });

  test('has ordered captions that end within durationSec', () => {
    const times = [
      ...record.captions.flatMap(caption => [caption.startSec, caption.endSec]),
      record.durationSec,
    ];
    expect(times).toEqual(times.toSorted((first, second) => first - second));
  });

  test('starts a sentence within 1 s of every chapter start', () => {
    for (const chapter of record.chapters) {
      const {startSec} = record.captions.find(
        caption => caption.endSec > chapter.startSec,
      );
      expect([0, 1]).toContain(startSec - chapter.startSec);
    }
  });

  test('is described as a sample with a synthetic voice', () => {
    expect(record.description).toMatch(/sample with a synthetic voice/);
  });

  test('makes no medical claim and urges nobody through pain', () => {
    expect(`${record.description} ${getTranscript(record)}`).not.toMatch(
      /\b(cures?|heals?|treats?|fix(es)?|relieves?|you must|push (through|past))\b|!/i,
    );
  });
});

test.each(VIDEO_ENTRIES)(
  'video %s ends with a closing rest',
  (_slug, record) => {
    expect(record.chapters.at(-1).kind).toBe('rest');
  },
);

describe('yoga nidra', () => {
  const SLUGS = ['nidra-10', 'nidra-20', 'nidra-30'];

  test.each(['nidra-20', 'nidra-30'])('%s has all eight stages', slug => {
    expect(RECORDS[slug].chapters.map(chapter => chapter.title)).toEqual([
      'Settling',
      'Intention',
      'Around the body',
      'Breath',
      'Opposites',
      'Imagery',
      'Intention again',
      'Coming back',
    ]);
  });

  test.each(SLUGS)('%s ends with the return stage', slug => {
    expect(RECORDS[slug].chapters.at(-1).kind).toBe('return');
  });

  test('nidra-30 starts its return stage at 1620 s', () => {
    expect(RECORDS['nidra-30'].chapters.at(-1).startSec).toBe(1620);
  });

  test.each(SLUGS)(
    '%s offers other positions, and permission to move, stop or sleep',
    slug => {
      const {captions, chapters} = RECORDS[slug];
      const firstStage = getTranscript({
        captions: captions.filter(
          caption => caption.startSec < chapters[1].startSec,
        ),
      });
      for (const phrase of ['on your side', 'chair', 'stop', 'sleep', 'move']) {
        expect(firstStage.toLowerCase()).toContain(phrase);
      }
    },
  );
});
