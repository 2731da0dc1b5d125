export async function openSegment(page, name) {
  await page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();
}

/** Opens a segment, and then its picker or checklist. */
export async function openChoices(page, segmentName) {
  await openSegment(page, segmentName);
  await page.getByRole('button', { name: /^(Choose|Change)/ }).click();
}

export async function checkCategories(page, names) {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}
