import {
  buildDraftValues,
  buildListingDetail,
  buildListingPhoto,
  LISTING_ID,
} from '@test/fixtures/listings';
import { createFakeImageFiles } from '@test/imageFiles';
import { mockServer } from '@test/mockServer';

import { listingFormSchema } from './form';
import { publishListing, uploadListing } from './publishing';

function buildDevicePhoto(id) {
  return { id, thumbnailUrl: null };
}

/** Returns the requests after the first: the id of an uploaded photo, or the body of an update. */
async function recordUpload({ photos, uploadedIds, onProgress = () => {} }) {
  const listing = buildListingDetail({ photos: uploadedIds.map(buildListingPhoto) });
  mockServer.onAny().reply(200, listing);
  await uploadListing(LISTING_ID, listingFormSchema.parse(buildDraftValues({ photos })), {
    imageFiles: createFakeImageFiles(),
    onProgress,
  });
  return mockServer.history
    .slice(1)
    .map(({ method, url, data }) => (method === 'put' ? url.split('/').at(-1) : JSON.parse(data)));
}

test('a resumed upload sends only the missing photos', async () => {
  const requests = await recordUpload({
    photos: ['a', 'b'].map(buildDevicePhoto),
    uploadedIds: ['a'],
  });

  expect(requests).toMatchObject(['b', { photoIds: ['a', 'b'], priceUsd: 85_000 }]);
});

test('progress is reported for each photo', async () => {
  const onProgress = jest.fn();

  await recordUpload({ photos: ['a', 'b'].map(buildDevicePhoto), uploadedIds: [], onProgress });
  mockServer.history.put[1].onUploadProgress({ progress: 0.5 });

  expect(onProgress).toHaveBeenNthCalledWith(1, { photoNumber: 1, photoCount: 2, fraction: 0 });
  expect(onProgress).toHaveBeenLastCalledWith({ photoNumber: 2, photoCount: 2, fraction: 0.75 });
});

test('replacing all ten photos never exceeds the limit or leaves none', async () => {
  const uploadedIds = [...'0123456789'];

  const requests = await recordUpload({ photos: [buildDevicePhoto('a')], uploadedIds });

  expect(requests).toMatchObject([{ photoIds: uploadedIds.slice(1) }, 'a', { photoIds: ['a'] }]);
});

test('a photo that was deleted from another device is omitted', async () => {
  const photos = ['a', 'b'].map(buildListingPhoto);

  expect(await recordUpload({ photos, uploadedIds: ['b'] })).toMatchObject([{ photoIds: ['b'] }]);
});

test('publishing changes to a sold listing does not relist it', async () => {
  expect(await publishListing(buildListingDetail({ state: 'sold' }))).toBe('Listing published');
  expect(mockServer.history.patch).toEqual([]);
});
