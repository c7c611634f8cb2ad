// The owner's published pages. The app links to each one that is set. See docs/release.md.
export const LEGAL_PAGES = [
  { label: 'Privacy policy', url: null },
  { label: 'Terms of use', url: null },
];
export const SUPPORT_PAGE = { label: 'Support', url: null };

export const APP_STORE_SUBSCRIPTIONS = 'https://apps.apple.com/account/subscriptions';
export const PLAY_SUBSCRIPTIONS = 'https://play.google.com/store/account/subscriptions';
