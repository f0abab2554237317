import {
  copyChapterDetails,
  formatChapterText,
  parseChapterText,
} from '../../../src/domain/admin/chapterText';

const CHAPTERS = [
  {startSec: 0, title: 'Settling in'},
  {startSec: 150, title: 'Cat and cow'},
];

describe('parseChapterText', () => {
  test.each([
    [
      'a byte order mark and CRLF',
      '\ufeff0:00 Settling in\r\n2:30 Cat and cow\r\n',
    ],
    ['CR line endings', '0:00 Settling in\r2:30 Cat and cow'],
    ['blank lines', '\n0:00 Settling in\n \n\n2:30 Cat and cow\n\n'],
    ['leading zeros', '00:00 Settling in\n00:02:30 Cat and cow'],
    ['a dash after the time', '0:00 - Settling in\n2:30–Cat and cow'],
    [
      'a colon or full stop after the time',
      '0:00: Settling in\n2:30. Cat and cow',
    ],
    ['brackets', '[0:00] Settling in\n(2:30) Cat and cow'],
    ['list markers', '• 0:00 Settling in\n2. 2:30 Cat and cow'],
    [
      'tabs and no-break spaces',
      '0:00\tSettling in \n  2:30\u00a0Cat  and cow',
    ],
    [
      'invisible characters',
      '\u200e0:00 Settling in\0\n2:30 Cat and cow\u200b',
    ],
  ])('accepts %s', (_name, text) => {
    expect(parseChapterText(text)).toEqual({value: CHAPTERS});
  });

  test.each([
    ['1:02:03', 3723],
    ['62:03', 3723],
    ['00:01:02.500', 62.5],
  ])('reads %s as %d seconds', (clock, startSec) => {
    expect(parseChapterText(`${clock} Rest`).value).toEqual([
      {startSec, title: 'Rest'},
    ]);
  });

  test.each(['4-7-8 breathing', '<b>Rest</b>', 'Śavāsana 🧘‍♀️'])(
    'keeps the title %s',
    title => {
      expect(parseChapterText(`0:00 ${title}`).value).toEqual([
        {startSec: 0, title},
      ]);
    },
  );

  test.each([
    ['Cat and cow 2:30', 'must start with a time'],
    ['2.30 Cat and cow', 'must start with a time'],
    ['2:75 Cat and cow', 'must start with a time'],
    ['1:02:3 Cat and cow', 'must start with a time'],
    ['2:30 -', 'needs a title'],
    ['2:30 - 5:00 Cat and cow', 'has two times'],
  ])('rejects "%s" and names its line', (line, cause) => {
    expect(parseChapterText(`0:00 Settling in\n\n${line}`).error).toContain(
      `Line 3 (“${line}”) ${cause}`,
    );
  });

  test('reads what formatChapterText writes', () => {
    expect(parseChapterText(formatChapterText(CHAPTERS)).value).toEqual(
      CHAPTERS,
    );
  });
});

describe('copyChapterDetails', () => {
  const original = {startSec: 150, title: 'Lunge', loads: ['knees']};

  test.each([
    ['time', {startSec: 160, title: 'Lunge'}],
    ['title', {startSec: 150, title: 'Low lunge'}],
  ])('keeps the details when the %s changes', (_name, edited) => {
    expect(copyChapterDetails([edited], [original])).toEqual([
      {...edited, loads: ['knees']},
    ]);
  });

  test("gives no details to a new chapter at a moved chapter's old time", () => {
    const inserted = {startSec: 150, title: 'Pause'};
    const [chapter] = copyChapterDetails(
      [inserted, {startSec: 200, title: 'Lunge'}],
      [original],
    );
    expect(chapter).toEqual(inserted);
  });

  test('tells chapters with the same title apart by their start', () => {
    const previous = [
      original,
      {startSec: 300, title: 'Lunge', loads: ['hips']},
    ];
    const {value: parsed} = parseChapterText(formatChapterText(previous));
    expect(copyChapterDetails(parsed, previous)).toEqual(previous);
  });
});
