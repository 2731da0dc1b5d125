import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { shrinkToJpeg } from '@/core/images';
import { getDraftId, listingDraftStore } from '@/db/listingDrafts';
import { testUser } from '@test/fixtures/accounts';
import { buildAircraftDetail, buildRegistrationDetail } from '@test/fixtures/aircraft';
import { buildDraftValues, buildListingDetail, LISTING_ID } from '@test/fixtures/listings';
import { mockServer } from '@test/mockServer';
import { pressBackButton, pressButton } from '@test/pressButton';
import { renderApp, setOnline } from '@test/renderApp';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('@/core/images', () => ({ shrinkToJpeg: jest.fn(async (uri) => uri) }));

const draftId = getDraftId(testUser.id);

async function renderEditor(path = 'listing-editor') {
  const { user, services } = await renderApp({ path, isSignedIn: true });
  await screen.findByLabelText('Make');
  return { user, storedImages: services.imageFiles.sourceUrisByName };
}

async function renderStoredDraft(overrides = {}) {
  const values = buildDraftValues(overrides);
  await listingDraftStore.saveRecord(draftId, { listingId: LISTING_ID, values });
  const editor = await renderEditor();
  for (const { id } of values.photos) editor.storedImages.set(`${id}.jpg`, 'picked');
  return editor;
}

async function pickPhotos(user, uris) {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: uris.map((uri) => ({ uri })) });
  await pressButton(user, 'Add photos');
}

function getAircraftFields() {
  return ['Make', 'Model', 'Year'].map((label) => screen.getByLabelText(label).props.value);
}

beforeEach(() => {
  const registration = buildRegistrationDetail({ year: 1978 });
  mockServer.onGet('/aircraft/N12345').reply(200, buildAircraftDetail({ registration }));
  mockServer.onGet('/me/listings').reply(200, []);
  mockServer.onPost('/listings').reply(201, buildListingDetail({ state: 'draft', photos: [] }));
  mockServer.onPatch().reply(200, buildListingDetail({ state: 'draft' }));
});

test('acceptance check 9: publishing without a photo is blocked', async () => {
  const { user } = await renderStoredDraft({ photos: [] });

  await pressButton(user, 'Publish');

  expect(await screen.findByText('Add at least one photo')).toBeVisible();
  expect(mockServer.history.post).toEqual([]);
});

test('publishing leads to My Listings and deletes the draft with its photos', async () => {
  mockServer.onPut().reply(200);
  const { user, storedImages } = await renderStoredDraft();

  await pressButton(user, 'Publish');

  expect(await screen.findByRole('button', { name: 'New listing' })).toBeVisible();
  expect(JSON.parse(mockServer.history.patch.at(-1).data)).toEqual({ state: 'active' });
  expect(await listingDraftStore.getRecord(draftId)).toBeNull();
  expect(storedImages.size).toBe(0);
});

test('a retry after a failed upload sends the same ids', async () => {
  mockServer.onPut().networkErrorOnce().onPut().reply(200);
  const { user } = await renderStoredDraft();
  await pressButton(user, 'Publish');
  await screen.findByText(/Can’t reach Tailscope/);

  await pressButton(user, 'Publish');

  await screen.findByText('Listing published');
  const photoUrl = `/listings/${LISTING_ID}/photos/photo-1`;
  expect(mockServer.history.put.map(({ url }) => url)).toEqual([photoUrl, photoUrl]);
});

test('a lost reply to the publication leaves no draft that could overwrite the listing', async () => {
  mockServer.onPut().reply(200);
  mockServer
    .onPatch()
    .reply(({ data }) =>
      JSON.parse(data).state ? [504] : [200, buildListingDetail({ state: 'draft' })],
    );
  const { user } = await renderStoredDraft();

  await pressButton(user, 'Publish');

  expect(
    await screen.findByText(/Saved in My Listings, but it may not be published/),
  ).toBeVisible();
  expect(await screen.findByRole('button', { name: 'New listing' })).toBeVisible();
  expect(await listingDraftStore.getRecord(draftId)).toBeNull();
});

test('leaving during an upload aborts it and keeps the draft', async () => {
  mockServer.onPut().reply(() => new Promise(() => {}));
  const { user } = await renderStoredDraft();
  await pressButton(user, 'Publish');
  await waitFor(() => expect(mockServer.history.put).toHaveLength(1));

  await pressBackButton();

  await waitFor(() => expect(screen.queryByLabelText('Make')).toBeNull());
  expect(mockServer.history.put[0].signal.aborted).toBe(true);
  expect(await listingDraftStore.getRecord(draftId)).not.toBeNull();
});

test('leaving while photos are converted stores only those in the draft', async () => {
  const conversion = Promise.withResolvers();
  shrinkToJpeg.mockResolvedValueOnce('first').mockReturnValueOnce(conversion.promise);
  const { user, storedImages } = await renderEditor();
  await pickPhotos(user, ['first', 'second', 'third']);
  await screen.findByText('Draft saved on this device');

  await pressBackButton();
  await act(async () => conversion.resolve('second'));

  expect([...storedImages.values()]).toEqual(['first']);
  expect((await listingDraftStore.getRecord(draftId)).values.photos).toHaveLength(1);
});

test('typed text and photos are stored offline and restored after a restart', async () => {
  const { user } = await renderEditor();
  await setOnline(false);
  await pickPhotos(user, ['first']);
  await user.paste(screen.getByLabelText('Asking price'), '$85,000');
  await screen.findByText('Draft saved on this device');

  await screen.unmount();
  await renderEditor();

  expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('$85,000');
  expect(screen.getByText('1 of 10')).toBeVisible();
});

test('another user’s draft is not shown', async () => {
  const draft = { listingId: LISTING_ID, values: buildDraftValues() };
  await listingDraftStore.saveRecord(getDraftId(testUser.id + 1), draft);

  await renderEditor();

  expect(getAircraftFields()).toEqual(['', '', '']);
});

test('discarding deletes the draft with its photos', async () => {
  const { user, storedImages } = await renderStoredDraft();

  await pressButton(user, 'Discard');

  await waitFor(() => expect(storedImages.size).toBe(0));
  expect(await listingDraftStore.getRecord(draftId)).toBeNull();
});

test('photos can be reordered and removed', async () => {
  const { user, storedImages } = await renderEditor();
  await pickPhotos(user, ['first', 'second', 'third']);

  await pressButton(user, 'Move photo 3 earlier');
  await pressButton(user, 'Remove photo 1');

  await waitFor(() => expect(storedImages.size).toBe(2));
  const { photos } = (await listingDraftStore.getRecord(draftId)).values;
  expect(photos.map(({ id }) => storedImages.get(`${id}.jpg`))).toEqual(['third', 'second']);
});

test('an eleventh photo is refused', async () => {
  const { user, storedImages } = await renderEditor();

  await pickPhotos(user, [...'abcdefghijk']);

  expect(await screen.findByText('A listing can have at most 10 photos.')).toBeVisible();
  expect(storedImages.size).toBe(10);
});

test('an unreadable photo is reported and the others are kept', async () => {
  shrinkToJpeg.mockRejectedValueOnce(new Error('Unsupported format'));
  const { user, storedImages } = await renderEditor();

  await pickPhotos(user, ['unreadable', 'readable']);

  expect(await screen.findByText('1 photo couldn’t be read or saved.')).toBeVisible();
  expect([...storedImages.values()]).toEqual(['readable']);
});

test('a tail number replaces what a shorter one filled in', async () => {
  mockServer
    .onGet('/aircraft/N123')
    .reply(200, buildAircraftDetail({ make: 'Piper', model: 'J3' }));
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Tail number (optional)'), 'n123');
  await screen.findByDisplayValue('Piper');

  await user.paste(screen.getByLabelText('Tail number (optional)'), 'n-12345');

  await waitFor(() => expect(getAircraftFields()).toEqual(['Cessna', '172N', '1978']));
});

test('a tail number replaces typed text only on request', async () => {
  const { user } = await renderStoredDraft({ tailNumber: 'N12345', model: '172M', year: '' });
  await waitFor(() => expect(getAircraftFields()).toEqual(['Cessna', '172M', '1978']));

  await pressButton(user, 'Use');

  expect(getAircraftFields()).toEqual(['Cessna', '172N', '1978']);
});

test('an edit sends the change and uploads no existing photo', async () => {
  mockServer.onGet(`/listings/${LISTING_ID}`).reply(200, buildListingDetail());
  mockServer.onPost('/listings').reply(201, buildListingDetail());
  const { user } = await renderEditor(`listing-editor?listingId=${LISTING_ID}`);
  await user.paste(screen.getByLabelText('Asking price'), '91,500');

  await pressButton(user, 'Publish changes');

  await screen.findByText('Listing published');
  expect(JSON.parse(mockServer.history.patch[0].data)).toMatchObject({
    priceUsd: 91_500,
    photoIds: ['photo-1', 'photo-2'],
  });
  expect(mockServer.history.put).toEqual([]);
});
