import type { PreviewApp } from './PreviewApp';

export async function openSettings({ page, t }: PreviewApp) {
  await page.getByRole('button', { name: t('settings:title') }).click();
}

/** From Settings, confirms the deletion and waits for Vehicle setup. */
export async function deleteAllData({ page, t }: PreviewApp) {
  const name = t('settings:deletion.label');
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page
    .getByRole('heading', { name: t('vehicles:setup.question') })
    .waitFor();
}
