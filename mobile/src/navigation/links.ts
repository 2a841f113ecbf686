import { APP_SCHEME } from '@outgate/domain';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { TabParams } from '../routes';
import type { Tab } from './tabs';

/**
 * A trip's QR code, read by the phone's own camera app, searches for that trip. Another center's
 * keeps its prefix, so that it cannot find a trip with the same code here.
 */
const asSearch = (path: string, centerCode: string) =>
  path
    .replace(`trip/${encodeURIComponent(centerCode)}/`, 'trip/')
    .replace(/^\/?trip\//, 'trips?q=');

/** Gives each screen an address. One that the role may not open leads to Board. */
export const linksFor = (tabs: Tab[], centerCode: string): LinkingOptions<TabParams> => ({
  prefixes: [`${APP_SCHEME}://`],
  config: {
    screens: Object.fromEntries(
      tabs.map(({ name, path, screens }) => [
        name,
        {
          path,
          initialRouteName: screens[0].name,
          screens: Object.fromEntries(screens.map((screen) => [screen.name, screen.path])),
        },
      ]),
    ),
  },
  // The usual start has no path, so it skips compiling the route patterns.
  getStateFromPath: (path, config) =>
    path === '/' ? undefined : getStateFromPath(asSearch(path, centerCode), config),
});
