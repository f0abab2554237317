import {
  createSessionInput,
  createSessionInputSchema,
} from '../../../src/domain/admin/sessionInput';

const START = {startSec: 0, title: 'Start'};

function listIssues(fields) {
  const {error} = createSessionInputSchema(undefined).safeParse({
    ...createSessionInput(),
    title: 'Session',
    durationSec: 600,
    ...fields,
  });
  return (error?.issues ?? []).map(({path, message}) => `${path}: ${message}`);
}

test.each([
  'http://example.com/a.mp4',
  'example.com/a.mp4',
  'https://example.com/a.mp4 Passcode: 1234',
  'data:text/html,hello',
  'another-session.m4a',
])('the link %s is rejected', link => {
  expect(listIssues({posterUrl: link, mediaUrl: link})).toEqual([
    expect.stringMatching(/^posterUrl: .*https/),
    expect.stringMatching(/^mediaUrl: .*https/),
  ]);
});

test.each([
  ['must start at 0:00', [{startSec: 5, title: 'Late'}]],
  ["can't be the return", [{...START, kind: 'return'}]],
  ['must start later than the one before', [START, START]],
  ['before the session ends at 10:00', [START, {startSec: 600, title: 'Rest'}]],
  ['120 characters or fewer', [{...START, title: 'a'.repeat(121)}]],
])('chapters are rejected with "%s"', (cause, chapters) => {
  expect(listIssues({chapters})).toEqual([
    expect.stringMatching(`^chapters: .*${cause}`),
  ]);
});

test.each([
  ['runs past the end', [{startSec: 590, endSec: 620, text: 'Rest'}]],
  ['must end after it starts', [{startSec: 5, endSec: 5, text: 'Rest'}]],
  [
    '500 characters or fewer',
    [{startSec: 0, endSec: 5, text: 'a'.repeat(501)}],
  ],
  [
    'characters in all',
    Array(301).fill({startSec: 0, endSec: 5, text: 'a'.repeat(500)}),
  ],
])('captions are rejected with "%s"', (cause, captions) => {
  expect(listIssues({captions})).toEqual([
    expect.stringMatching(`^captions: .*${cause}`),
  ]);
});

test('the last caption may end just after the session', () => {
  expect(
    listIssues({captions: [{startSec: 597, endSec: 601.5, text: 'Rest'}]}),
  ).toEqual([]);
});
