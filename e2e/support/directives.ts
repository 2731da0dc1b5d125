export function getKeywordField(page) {
  return page.getByRole('textbox', { name: 'Directive number or keyword' });
}

/** A row's accessible name starts with its number. */
export function getDirectiveRow(page, number) {
  return page.getByRole('button', { name: new RegExp(`^${number}`) });
}

export async function openTabWithSavedAircraft(page, tailNumber) {
  await page.goto(`/aircraft/${tailNumber}`);
  await page.getByRole('button', { name: /^Save/ }).click();
  await page.waitForFunction((key) => key in localStorage, `savedAircraft/${tailNumber}`);
  await page.goto('/directives');
}
