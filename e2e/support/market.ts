/** No sample listing and no other spec uses this model. */
export const superCub = { make: 'Piper', model: 'PA-18-150', year: 1975 };

export function getMarketValuePath(subject) {
  return `/market-value?${new URLSearchParams(subject)}`;
}

export async function publishSuperCubs(seller, pricesUsd) {
  for (const priceUsd of pricesUsd) await seller.publishListing({ ...superCub, priceUsd });
}
