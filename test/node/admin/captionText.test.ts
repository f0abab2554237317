import {parseCaptionText} from '../../../src/domain/admin/captionText';

const SRT = `1
00:00:01,000 --> 00:00:03,500
Welcome.

2
01:02:03,000 --> 01:02:05,250
Breathe in,
and let go.
`;
const VTT = `WEBVTT

00:01.000 --> 00:03.500
Welcome.

1:02:03.000 --> 1:02:05.250
Breathe in, and let go.
`;
const CAPTIONS = [
  {startSec: 1, endSec: 3.5, text: 'Welcome.'},
  {startSec: 3723, endSec: 3725.25, text: 'Breathe in, and let go.'},
];

test.each([
  ['SRT', SRT],
  ['WebVTT', VTT],
  [
    'SRT with a byte order mark and CRLF',
    `\ufeff${SRT.replaceAll('\n', '\r\n')}`,
  ],
  [
    'WebVTT with a byte order mark and CR',
    `\ufeff${VTT.replaceAll('\n', '\r')}`,
  ],
  ['blank lines before the header', `\n\n${VTT}`],
  ['spaces at the ends of lines', SRT.replaceAll('\n', ' \n')],
  ['no spaces around the arrow', SRT.replaceAll(' --> ', '-->')],
  ['cues out of order', SRT.split('\n\n').reverse().join('\n\n')],
  [
    'header fields',
    VTT.replace('WEBVTT', 'WEBVTT\nKind: captions\nLanguage: en'),
  ],
  [
    'comments, styles and regions',
    VTT.replace(
      'WEBVTT',
      'WEBVTT\n\nNOTE draft\n\nSTYLE\n::cue {}\n\nREGION\nid:top',
    ),
  ],
  ['cue settings', VTT.replace('03.500', '03.500 align:middle line:90%')],
  ['an empty cue', `${SRT}\n3\n01:03:00,000 --> 01:03:01,000\n\n`],
])('accepts %s', (_name, text) => {
  expect(parseCaptionText(text)).toEqual({value: CAPTIONS});
});

test.each([
  ['<v Teacher><i>Welcome</i></v>', 'Welcome'],
  ['{\\an8}<font color="white">Welcome</font>', 'Welcome'],
  ['In<00:00:02.000><c> and out</c>', 'In and out'],
  ['In &amp; out, it&#39;s &lt;b&gt;', "In & out, it's <b>"],
  ['Pain < 3 is fine, R&R > effort', 'Pain < 3 is fine, R&R > effort'],
])('reads the cue text %s as %s', (cueText, expected) => {
  expect(parseCaptionText(SRT.replace('Welcome.', cueText)).value[0].text).toBe(
    expected,
  );
});

test.each([
  ['a malformed SRT time', SRT.replace('01:02:03', '01:72:03'), 6],
  ['a malformed WebVTT time', `\n${VTT.replace('00:01.000', '1 s')}`, 4],
  ['a malformed arrow', SRT.replace('03,000 -->', '03,000 ->'), 6],
  ['an end before its start', SRT.replace('01:02:05', '01:02:01'), 6],
  ['a missing blank line', SRT.replace('\n\n', '\n'), 5],
  ['bytes that are not UTF-8', SRT.replace('Welcome', 'Caf\ufffd'), 3],
])('rejects %s and names its line', (_name, text, lineNumber) => {
  expect(parseCaptionText(text).error).toContain(`Line ${lineNumber} `);
});

test.each(['', 'WEBVTT\n', 'A transcript without times'])(
  'rejects %j as having no captions',
  text => {
    expect(parseCaptionText(text).error).toContain('has no captions');
  },
);
