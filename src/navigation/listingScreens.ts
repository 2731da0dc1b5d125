import { ListingDetailScreen } from '@/screens/listings/detail/ListingDetailScreen';
import { ListingEditorScreen } from '@/screens/listings/editor/ListingEditorScreen';
import { MyListingsScreen } from '@/screens/listings/own/MyListingsScreen';

export const listingScreens = {
  ListingDetail: {
    screen: ListingDetailScreen,
    linking: 'listings/:listingId',
    options: { title: 'Listing' },
  },
  ListingEditor: { screen: ListingEditorScreen, linking: 'listing-editor' },
  MyListings: {
    screen: MyListingsScreen,
    linking: 'my-listings',
    options: { title: 'My Listings' },
  },
};
