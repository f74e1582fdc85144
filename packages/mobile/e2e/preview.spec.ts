import { expect, test } from './support/fixtures';
import { createTranslate } from './support/translate';

test('a wide window shows a 390x844 phone beside the developer panel', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('What do you drive?')).toBeVisible();
  await expect(page.getByLabel('Developer panel')).toBeVisible();
  expect(await phone.locator('html').boundingBox()).toMatchObject({
    width: 390,
    height: 844,
  });
});

test('the developer panel restarts the app in Italian', async ({
  app,
  page,
}) => {
  await app.launch();

  await app.panel.getByLabel('Language').selectOption('Italiano');

  const question = createTranslate('it')('vehicles:setup.question');
  await expect(page.getByText(question)).toBeVisible();
});
