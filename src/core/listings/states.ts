import type { ListingSummary, ListingUpdate } from '../api/generated';

export type ListingState = ListingSummary['state'];
export type SellerState = NonNullable<ListingUpdate['state']>;

type StateChange = { label: string; nextState: SellerState; confirmation: string };

/** The changes that a seller can make from each state. */
export const stateChanges: Record<ListingState, StateChange[]> = {
  draft: [{ label: 'Publish', nextState: 'active', confirmation: 'Listing published' }],
  active: [
    { label: 'Mark sold', nextState: 'sold', confirmation: 'Marked as sold' },
    { label: 'Unpublish', nextState: 'draft', confirmation: 'Listing unpublished' },
  ],
  sold: [{ label: 'Relist', nextState: 'active', confirmation: 'Listed for sale again' }],
  hidden: [],
  removed: [],
};

export function isPublic(state: ListingState): boolean {
  return state === 'active' || state === 'sold';
}

export function isModerated(state: ListingState): boolean {
  return state === 'hidden' || state === 'removed';
}
