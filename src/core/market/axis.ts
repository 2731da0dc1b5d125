const MAX_TICK_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];
const PADDING_SHARE = 0.12;
/** Gives equal prices an axis, with ticks far enough apart to have distinct compact labels. */
const MIN_PADDING_SHARE_OF_PRICE = 0.05;

export type PriceAxis = { minUsd: number; maxUsd: number; ticksUsd: number[] };

/** Returns a linear axis that contains `pricesUsd`, with two to four ticks at round prices. */
export function createPriceAxis(pricesUsd: number[]): PriceAxis {
  const lowestUsd = Math.min(...pricesUsd);
  const highestUsd = Math.max(...pricesUsd);
  const paddingUsd = Math.max(
    (highestUsd - lowestUsd) * PADDING_SHARE,
    highestUsd * MIN_PADDING_SHARE_OF_PRICE,
  );
  const minUsd = lowestUsd - paddingUsd;
  const maxUsd = highestUsd + paddingUsd;

  const minStepUsd = (maxUsd - minUsd) / MAX_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStepUsd));
  const stepsUsd = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  const stepUsd = Math.min(...stepsUsd.filter((step) => step > minStepUsd));
  const firstTickUsd = Math.ceil(minUsd / stepUsd) * stepUsd;
  const ticksUsd = Array.from(
    { length: MAX_TICK_COUNT },
    (_, index) => firstTickUsd + index * stepUsd,
  );
  return { minUsd, maxUsd, ticksUsd: ticksUsd.filter((tickUsd) => tickUsd <= maxUsd) };
}

/** Returns 0 at the start of the axis and 100 at its end. */
export function getAxisPercent({ minUsd, maxUsd }: PriceAxis, priceUsd: number): number {
  return ((priceUsd - minUsd) / (maxUsd - minUsd)) * 100;
}
