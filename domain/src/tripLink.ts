export const APP_SCHEME = 'outgate';

/** What a trip's QR code holds. */
export const tripLink = (centerCode: string, tripCode: string) =>
  `${APP_SCHEME}://trip/${encodeURIComponent(centerCode)}/${encodeURIComponent(tripCode)}`;
