import { APP_DISCLAIMER } from '@/core/disclaimer';

export type LegalSection = { heading: string; text: string };

export const termsSections: LegalSection[] = [
  { heading: 'A reference tool', text: APP_DISCLAIMER },
  {
    heading: 'Directives and figures',
    text: 'Data can be incomplete, late or wrong, and is provided without warranty. Directives are matched automatically, so a list can miss one or include one that doesn’t apply. A scan can misread a tail number. Plan flights from the aircraft’s own handbook.',
  },
  {
    heading: 'Reports',
    text: 'A report holds what you entered and each directive as you saved it. It is not a logbook entry or a finding that an aircraft is airworthy. Reports aren’t stored on the server, so export the ones you need to keep.',
  },
  {
    heading: 'Radar',
    text: 'Traffic comes from ground receivers over the internet. It is delayed and leaves aircraft out. Never use it for navigation, separation or collision avoidance.',
  },
  {
    heading: 'Classifieds and messages',
    text: 'Sellers write their own listings. Tailscope only checks a listed tail number against the FAA registry. It doesn’t verify sellers or ownership and is not a party to any sale. Market values are asking prices, not appraisals. List only aircraft you may sell, with photos you may use, and don’t post anything false, abusive or unlawful. A reported listing can be hidden or removed.',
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
    text: 'Tailscope contains no advertising or analytics. Lookups, scans, directives and radar work without an account, and the server keeps no history of your searches. It uses your network address to limit abuse and doesn’t save it.',
  },
  {
    heading: 'Your account',
    text: 'The server stores your email address, your display name, when you joined and accepted the disclaimer, your active sign-ins, and any Pro access added to your account. Other users see your display name, never your address.',
  },
  {
    heading: 'Email',
    text: 'Tailscope emails you sign-in codes and, if you sell, the first message from each buyer. These pass through its mail provider.',
  },
  {
    heading: 'Listings',
    text: 'Anyone can see a published listing with your display name, even after you mark it sold, and its asking price counts toward market values. Location and camera details are removed from its photos.',
  },
  {
    heading: 'Messages',
    text: 'The server stores your messages, which ones you’ve read, who you’ve blocked and any abuse you report. Messages aren’t end-to-end encrypted, and a moderator can read them. Your first message about a listing is also emailed to the seller, with your display name.',
  },
  {
    heading: 'Location',
    text: 'While Radar is open, your position goes to the server, rounded to about 3 miles. It is not saved or logged. The traffic provider is asked only about the wider area.',
  },
  {
    heading: 'Camera and photos',
    text: 'A photo you scan goes to the server to be read and is not stored there. Tailscope sees only the photos you take or choose.',
  },
  {
    heading: 'Purchases',
    text: 'Your app store handles payment. The server checks the receipt, doesn’t keep it and never sees your payment details.',
  },
  {
    heading: 'On this device',
    text: 'Saved aircraft and listings, reports, equipment choices, recent lookups, radar settings, drafts and unsent messages are kept on this device, even after you sign out or delete your account. Removing the app removes them. Sign out first, because an iPhone can remember your sign-in. Your notes and compliance entries in a report are never sent to Tailscope.',
  },
  {
    heading: 'Deleting your account',
    text: 'Delete account, in Profile, removes your profile, listings, photos, abuse reports and conversations from the server at once. The other person loses the conversation too. Emails already sent and earlier server backups can still contain them.',
  },
];
