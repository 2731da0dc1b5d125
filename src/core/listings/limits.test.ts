import { listingLimits } from './limits';
import openApi from '../../../server/openapi.json';

test('the limits equal the server’s', () => {
  const { ListingCreate, ListingUpdate, ListingAbuseReportCreate } = openApi.components.schemas;
  const { year, priceUsd, totalTimeHr, make, description } = ListingCreate.properties;

  expect(listingLimits).toEqual({
    minYear: year.minimum,
    minPriceUsd: priceUsd.minimum,
    maxPriceUsd: priceUsd.maximum,
    maxTimeHr: totalTimeHr.maximum,
    maxLineLength: make.maxLength,
    minDescriptionLength: description.minLength,
    maxDescriptionLength: description.maxLength,
    maxPhotoCount: ListingUpdate.properties.photoIds.anyOf[0].maxItems,
    maxCommentLength: ListingAbuseReportCreate.properties.comment.maxLength,
    maxSummaryCount: openApi.paths['/listings/summaries'].get.parameters[0].schema.maxItems,
  });
});
