export async function enterQuery(page, queryText) {
  await page.getByLabel('Search aircraft').fill(queryText);
}

/** Searches from a newly loaded Search tab and opens the result that matches `resultName`. */
export async function openSearchResult(page, queryText, resultName) {
  await page.goto('/search');
  await enterQuery(page, queryText);
  await page
    .getByRole('heading', { name: /^(Models|Registrations)$/ })
    .first()
    .waitFor();
  await page.getByRole('button', { name: resultName }).first().click();
}
