import {BRIDGE, KNEES_BENT} from '../../../dev/catalogue/poses/supine';
import {
  holdPose,
  paceBreath,
  passPose,
  sayText,
} from '../../../dev/catalogue/script';
import {createTimeline} from '../../../dev/catalogue/timeline';
import {planClips} from '../../../dev/catalogue/video/clips';

const SENTENCE_SEC = 2;

function scheduleChapter(durationSec, cues, mediaType = 'audio') {
  return createTimeline(
    {mediaType, chapters: [{title: 'Test', durationSec, cues}]},
    () => SENTENCE_SEC,
  );
}

function getStartTimes(items) {
  return items.map(item => item.startSec);
}

describe('createTimeline', () => {
  test('opens an audio chapter with 1 s of silence', () => {
    const {captions} = scheduleChapter(13, [sayText('One.', 10)]);
    expect(getStartTimes(captions)).toEqual([1]);
  });

  test('scales pauses in proportion to fill the chapter', () => {
    const {captions} = scheduleChapter(41, [
      sayText('One.', 10),
      sayText('Two.', 20),
    ]);
    expect(getStartTimes(captions)).toEqual([1, 15]);
  });

  test('does not scale a paced breath', () => {
    const {captions} = scheduleChapter(25, [
      paceBreath('In.', 4),
      paceBreath('Out.', 6),
      sayText('Rest.', 10),
    ]);
    expect(getStartTimes(captions)).toEqual([1, 5, 11]);
  });

  test('gives each sentence of a cue its own caption', () => {
    expect(scheduleChapter(15, [sayText('One? Two.', 10)]).captions).toEqual([
      {startSec: 1, endSec: 3, text: 'One?'},
      {startSec: 4, endSec: 6, text: 'Two.'},
    ]);
  });

  test('starts a movement on a beat, together with its sentence', () => {
    const {captions, movements} = scheduleChapter(
      20,
      [sayText('One.', 5), holdPose(BRIDGE, 'Lift.', 10)],
      'video',
    );
    expect([captions[1].startSec, movements[0].startSec]).toEqual([8, 8]);
  });

  test('rejects a chapter that is shorter than its speech', () => {
    expect(() => scheduleChapter(4, [sayText('One. Two.', 1)])).toThrow(
      'its cues need 6.5 s',
    );
  });

  test('rejects a chapter that would be padded with silence', () => {
    expect(() => scheduleChapter(33, [sayText('One.', 10)])).toThrow(
      'scales its pauses by 3.00',
    );
  });

  test('rejects speech that overruns a one-beat movement', () => {
    expect(() =>
      scheduleChapter(4, [passPose(BRIDGE, 'One. Two.')], 'video'),
    ).toThrow('Cue "One. Two." needs 5.3 s');
  });

  test('rejects a video chapter that is not a whole number of beats', () => {
    expect(() => scheduleChapter(10, [sayText('One.', 8)], 'video')).toThrow(
      'not a multiple of 4',
    );
  });
});

test('planClips fills the time around a movement with breaths in the held pose', () => {
  expect(
    planClips(KNEES_BENT, {
      durationSec: 24,
      movements: [{startSec: 12, to: BRIDGE}],
    }),
  ).toEqual([
    {pose: KNEES_BENT, durationSec: 8},
    {pose: KNEES_BENT, durationSec: 4},
    {pose: KNEES_BENT, movement: {to: BRIDGE}, durationSec: 4},
    {pose: BRIDGE, durationSec: 8},
  ]);
});
