/** The server's limits. limits.test.ts compares them with server/openapi.json. */
export const listingLimits = {
  minYear: 1903,
  minPriceUsd: 1,
  maxPriceUsd: 100_000_000,
  maxTimeHr: 200_000,
  maxLineLength: 80,
  minDescriptionLength: 20,
  maxDescriptionLength: 5_000,
  maxPhotoCount: 10,
  maxCommentLength: 500,
  maxSummaryCount: 100,
} as const;
