import { APP_DISCLAIMER } from '@/core/disclaimer';

export type LegalSection = { heading: string; text: string };

export const termsSections: LegalSection[] = [
  { heading: 'A reference tool', text: APP_DISCLAIMER },
  {
    heading: 'Directives and figures',
    text: 'Data can be incomplete, late or wrong, and is provided without warranty. A directive list or report is not a finding that an aircraft is airworthy. Plan flights from the aircraft’s own handbook.',
  },
  {
    heading: 'Radar',
    text: 'Traffic comes from ground receivers over the internet. It is delayed and leaves aircraft out. Never use it for navigation, separation or collision avoidance.',
  },
  {
    heading: 'Classifieds and messages',
    text: 'Sellers write their own listings. Tailscope doesn’t check them and is not a party to any sale. Market values are asking prices, not appraisals. List only aircraft you may sell, with photos you may use, and don’t post anything false, abusive or unlawful. A reported listing can be hidden or removed.',
  },
  {
    heading: 'Tailscope Pro',
    text: 'Where subscriptions are sold, your app store bills them monthly or yearly and renews them until you cancel there. Each store account gets one 7-day trial, which becomes a paid subscription unless you cancel first. After Pro ends, saved reports stay readable but can’t be edited or exported.',
  },
  {
    heading: 'Your account',
    text: 'You can delete your account in Profile at any time. That doesn’t cancel a store subscription.',
  },
];

export const privacySections: LegalSection[] = [
  {
    heading: 'No ads, no tracking',
    text: 'Tailscope contains no advertising or analytics. Lookups, directives and radar work without an account, and the server keeps no history of your searches.',
  },
  {
    heading: 'Your account',
    text: 'The server stores your email address, your display name, when you joined and accepted the disclaimer, and any Pro access added to your account. Other users see your display name, never your address.',
  },
  {
    heading: 'Listings and messages',
    text: 'Published listings are public. Location and camera details are removed from their photos. Messages and the abuse reports you file are stored on the server, where a moderator can read them.',
  },
  {
    heading: 'Location',
    text: 'While Radar is open, your approximate position goes to the server, which asks a traffic feed for the surrounding area. It is not saved or logged.',
  },
  {
    heading: 'Camera',
    text: 'A photo you scan goes to the server to be read and is not stored there.',
  },
  {
    heading: 'Purchases',
    text: 'Your app store handles payment. The server checks the receipt and never sees your payment details.',
  },
  {
    heading: 'On this device',
    text: 'Saved aircraft, saved listings, directive reports and recent lookups are kept on this device until you delete them or remove the app.',
  },
  {
    heading: 'Deleting your account',
    text: 'Delete account, in Profile, removes your profile, listings, photos and messages from the server at once. Server backups made before then can still contain them.',
  },
];
