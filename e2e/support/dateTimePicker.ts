import type { Page } from '@playwright/test';

/** Sets the DateTimeField named `label` to the wall-clock text `value`. */
export async function pickDateTime(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: label }).click();
  const dialog = page.getByRole('dialog');
  await dialog.locator('input').fill(value);
  await dialog.getByRole('button', { name: 'Done' }).click();
}
