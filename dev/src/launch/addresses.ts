import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { freePort } from '../freePort.ts';

/** Something for the developer to put right. Its message is all that they need to see. */
export class LaunchProblem extends Error {}

const OPTIONS = {
  port: { type: 'string', default: process.env.PORT || '8081' },
  lan: { type: 'boolean', default: false },
} as const;

const USAGE = `
  --port 8081  The app's port. The server and the mailbox take the next two.
  --lan        Opens the app and the server to the local network, for Expo Go.`;

const readOptions = () => {
  try {
    return parseArgs({ options: OPTIONS }).values;
  } catch (error) {
    throw new LaunchProblem(`${(error as Error).message}\n${USAGE}`);
  }
};

const lanAddress = () => {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  if (!address) throw new LaunchProblem('--lan needs a network, and this computer is on none.');
  return address;
};

/** Where everything is to listen, from the command line. */
export const readAddresses = () => {
  const { lan, ...options } = readOptions();
  const port = Number(options.port);
  if (!Number.isInteger(port) || port < 1024 || port > 65_533) {
    throw new LaunchProblem(`The port must be a number from 1024 to 65533.\n${USAGE}`);
  }
  const host = lan ? lanAddress() : '127.0.0.1';
  return {
    lan,
    /** How this computer is reached, and what it listens on. */
    host,
    listenOn: lan ? '0.0.0.0' : '127.0.0.1',
    ports: { app: port, server: port + 1, mailbox: port + 2 },
    // Browsers allow the camera over plain HTTP only on localhost, so this stays there with --lan.
    web: `http://localhost:${port}`,
    expoGo: `exp://${host}:${port}`,
  };
};

export type Addresses = ReturnType<typeof readAddresses>;

export const requireFreePorts = async (ports: number[], host: string) => {
  for (const port of ports) {
    await freePort(port, host).catch(() => {
      const command = `npm run ${process.env.npm_lifecycle_event ?? 'dev'} -- --port ${port + 100}`;
      throw new LaunchProblem(
        `Port ${port} is in use. Free it, or move to others:\n\n  ${command}\n`,
      );
    });
  }
};
