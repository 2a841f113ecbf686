import { requireFreePorts } from './launch/addresses.ts';
import { startBundler } from './launch/bundler.ts';
import { launch } from './launch/launch.ts';
import { appLines, printWelcome } from './launch/welcome.ts';

await launch(async (addresses) => {
  const { host, listenOn, ports } = addresses;
  await requireFreePorts([ports.app], listenOn);
  await startBundler(addresses, {
    EXPO_PUBLIC_PERSON_PICKER: `http://${host}:${ports.app}/pick-person.html`,
  });
  printWelcome(
    appLines(addresses),
    'There is no server: the sample yard is in the app’s memory, and a reload starts it afresh.',
  );
});
