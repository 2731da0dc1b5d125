export const APP_DISCLAIMER =
  'Tailscope is a reference tool. It does not replace official FAA records, manufacturer documents or the aircraft’s logbooks. Verify what you see here before you fly, sign or buy.';

export const DIRECTIVE_DISCLAIMER =
  'Information only — verify against official records and logbooks';
