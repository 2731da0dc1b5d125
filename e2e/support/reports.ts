import { becomePaid } from './account';
import { expect } from './test';

export async function buildReport(page, tailNumber = 'N12345') {
  await becomePaid(page);
  await page.goto(`/aircraft/${tailNumber}/directives`);
  await page.getByRole('button', { name: 'Build report' }).click();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
}

/** Fills the text fields that the keys of `valuesByLabel` name. */
export async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export async function submitReportForm(page) {
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
}

export async function openFirstOpenItem(page) {
  await page
    .getByRole('button', { name: /^\d+-\d+-\d+( ?R\d+)? Open/ })
    .first()
    .click();
}

export async function swipeRowLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 170, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
