import {readFileSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from '@playwright/test';
import {CATALOGUE_DIRECTORY} from '../../../dev/seed/catalogue';
import {readSession} from '../../../functions/data/sessions';
import {UPLOAD_PIECE_BYTES} from '../../../src/domain/mediaFile';
import {
  createPractitioner,
  firestore,
  getSeededSession,
  replaceSessions,
  buildSession,
  restoreSeed,
} from '../../support';
import {
  getButton,
  getVisibleText,
  openFromLibrary,
  signIn,
} from '../../support/app/page';
import {pressPlay} from '../../support/player/page';
import {
  answerDialog,
  chooseFile,
  expectScreen,
  getField,
  getLink,
  openAdmin,
} from './page';

function readSampleMedia(slug: string) {
  return readFileSync(
    path.join(CATALOGUE_DIRECTORY, getSeededSession(slug).mediaUrl),
  );
}

/** Appends an MP4 `free` box, which players skip, so that the file takes two pieces. */
function padToTwoPieces(mp4: Buffer) {
  const box = Buffer.alloc(UPLOAD_PIECE_BYTES);
  box.writeUInt32BE(box.length);
  box.write('free', 4);
  return Buffer.concat([mp4, box]);
}

function readOpenSession(page) {
  return readSession(firestore, page.url().split('/').at(-1));
}

test.afterEach(() => restoreSeed());

test('@admin the instructor uploads and publishes a session with chapters, and a practitioner plays it', async ({
  page,
}) => {
  const title = 'Uploaded meditation';
  const content = padToTwoPieces(readSampleMedia('meditation-5'));
  const captionText =
    '\ufeff1\r\n00:01:00,000 --> 00:01:30,000\r\nSoften the jaw.\r\n';
  await page.route('**/pieces/1?*', route => route.abort(), {times: 1});

  await test.step('fill in the form, with one piece failing', async () => {
    await openAdmin(page, '/sessions/new');
    await chooseFile(page, 'Upload a recording', 'Take 2.M4A', content);
    await getField(page, 'Title').fill(title);
    await getField(page, 'Meditation').check();
    await getField(page, /^Chapter list/).fill(
      '0:00 - Arriving\n\n1:00 – Kneeling\n0:04:00 Stillness\n',
    );
    await getField(
      page.getByRole('group', {name: 'Kneeling'}),
      'Knees',
    ).check();
    await getField(
      page.getByRole('group', {name: 'Stillness'}),
      'Closing rest',
    ).check();
    await chooseFile(
      page,
      'Add captions',
      'Take 2.SRT',
      Buffer.from(captionText, 'utf16le'),
    );
    await expect(getField(page, 'Length')).toHaveValue('5:00');
    await getButton(page, 'Save draft').click();
  });

  await test.step('preview the draft and publish it', async () => {
    await getButton(page, 'Go to 1:00, Kneeling').click();
    await expect(page.getByText('Soften the jaw.')).toBeVisible();
    await getButton(page, 'Publish').click();
    await expect(getButton(page, 'Unpublish')).toBeVisible();
    expect(await readOpenSession(page)).toMatchObject({
      mediaType: 'audio',
      mediaBytes: content.length,
      chapters: [
        {startSec: 0, title: 'Arriving'},
        {startSec: 60, title: 'Kneeling', loads: ['knees']},
        {startSec: 240, title: 'Stillness', kind: 'rest'},
      ],
    });
  });

  await test.step('play it in the app', async () => {
    await signIn(page, await createPractitioner());
    await openFromLibrary(page, {category: 'meditation', title});
    await expect(getVisibleText(page, 'Kneeling')).toBeVisible();
    await pressPlay(page);
  });
});

test('@admin a paused video upload resumes from the piece that failed', async ({
  page,
}) => {
  const sentPieces: string[] = [];
  await page.route('**/pieces/*', route => {
    sentPieces.push(path.basename(new URL(route.request().url()).pathname));
    // A 4xx is not retried, which spares the test the back-off.
    return sentPieces.length === 2
      ? route.fulfill({status: 400})
      : route.continue();
  });
  await openAdmin(page, '/sessions/new');
  await getField(page, 'Audio').check();
  await chooseFile(
    page,
    'Upload a recording',
    'IMG_0042.MP4',
    padToTwoPieces(readSampleMedia('hard-day-back')),
  );
  await expect(getButton(page, 'Save draft')).toBeDisabled();

  await getButton(page, 'Resume upload').click();
  await expect(getField(page, 'Video')).toBeChecked();
  expect(sentPieces).toEqual(['0', '1', '1']);
});

test('@admin the length of a linked recording is read from it', async ({
  page,
}) => {
  const mediaUrl = 'https://example.com/practice.m4a';
  await page.route(mediaUrl, route =>
    route.fulfill({
      body: readSampleMedia('meditation-5'),
      contentType: 'audio/mp4',
    }),
  );
  await openAdmin(page, '/sessions/new');
  await getField(page, 'Recording link').fill(mediaUrl);
  await getField(page, 'Title').fill('Linked');
  await expect(getField(page, 'Length')).toHaveValue('5:00');
  await getButton(page, 'Save draft').click();

  await expectScreen(page, 'Linked');
  expect(await readOpenSession(page)).toMatchObject({
    mediaUrl,
    durationSec: 300,
  });
});

test('@admin a failed save keeps the form, and the next changes only what was edited', async ({
  page,
}) => {
  const session = getSeededSession('hard-day-back');
  await openAdmin(page, `/sessions/${session.id}/edit`);
  await getField(page, 'Title').fill('Renamed');
  await page.context().setOffline(true);
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText("Couldn't save");

  await page.context().setOffline(false);
  await getButton(page, 'Save changes').click();
  await expectScreen(page, 'Renamed');
  expect(await readOpenSession(page)).toEqual({...session, title: 'Renamed'});
});

test('@admin a title containing markup shows as text', async ({page}) => {
  const title = '<img src=x><b>Rest</b> &amp; </script>';
  await openAdmin(page, '/sessions/new');
  await getField(page, 'Title').fill(title);
  await getField(page, 'Guided circle').check();
  await getButton(page, 'Save draft').click();
  await expectScreen(page, title);

  await getLink(page, 'All sessions').click();
  await expect(page.getByRole('link', {name: title})).toBeVisible();
});

test('@admin deleting a session asks first', async ({page}) => {
  const session = buildSession({mediaUrl: '', published: false});
  await replaceSessions([session]);
  await openAdmin(page, `/sessions/${session.id}`);
  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Keep it');
  expect(await readOpenSession(page)).toEqual(session);

  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete');
  await expect(page.getByText('No sessions yet')).toBeVisible();
});
