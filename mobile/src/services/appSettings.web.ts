/** No page may open a browser's settings, so this gives directions instead. */
export const openAppSettings = async (): Promise<string | undefined> =>
  'Open this site’s settings from the icon beside the address, and set Camera to Allow. ' +
  'If Outgate is on your home screen, look under the browser in the phone’s Settings.';
