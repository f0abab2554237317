import {expect, test} from '@playwright/test';
import {getSeededSession, restoreSeed, writeSession} from '../../support';
import {getButton} from '../../support/app/page';
import {answerDialog, getField, getLink, openAdmin} from './page';

test.afterAll(() => restoreSeed());

test('@admin a step is added, reordered, edited and removed', async ({
  page,
}) => {
  const first = getSeededSession('meditation-5').title;
  const second = getSeededSession('meditation-10').title;
  const added = await writeSession({title: 'Added'});
  const replacement = await writeSession({title: 'Replacement'});
  const expectSteps = (titles: string[]) =>
    expect(
      page
        .getByRole('region', {name: 'Presence'})
        .getByRole('heading', {level: 3}),
    ).toHaveText(titles.map((title, index) => `${index + 1}. ${title}`));

  await openAdmin(page, '/journey');
  await getLink(page, 'Add step to Presence').click();
  await getField(page, 'Session').selectOption(added.id);
  await getButton(page, 'Save step').click();
  await expectSteps([first, second, 'Added']);

  await getButton(page, 'Move Added up').click();
  await expectSteps([first, 'Added', second]);

  await getLink(page, 'Edit Added').click();
  await getField(page, 'Session').selectOption(replacement.id);
  await getButton(page, 'Save step').click();
  await expectSteps([first, 'Replacement', second]);

  await getButton(page, 'Remove Replacement').click();
  await answerDialog(page, 'Remove');
  await expectSteps([first, second]);
});
