from dev.samples.listings import load_sample_listings
from dev.samples.registry import load_sample_registry


def test_samples_load_once_as_marked_and_resolved_listings_with_photos(client, session, settings):
    load_sample_registry(session, settings)
    for _ in range(2):
        load_sample_listings(session, settings)
    session.commit()

    listings = client.get("/listings", params={"limit": 100}).json()["items"]

    assert len(listings) == 25
    for listing in listings:
        assert listing["isSample"]
        assert listing["modelId"] is not None
        assert client.get(listing["thumbnailUrl"]).status_code == 200
