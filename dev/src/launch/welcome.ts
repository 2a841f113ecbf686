import { ROLE_NAMES } from '@outgate/domain';
import { SAMPLE_PEOPLE } from '../sampleYard/roster.ts';
import type { Addresses } from './addresses.ts';

export const addressLine = (name: string, address: string) => `  ${name.padEnd(10)}${address}`;

export const appLines = ({ web, lan, expoGo }: Addresses) => [
  addressLine('Outgate', web),
  ...(lan ? [addressLine('Expo Go', expoGo)] : []),
];

/** A line for each of the sample people among these addresses. */
export const peopleLines = (addresses: string[]) =>
  SAMPLE_PEOPLE.filter(({ address }) => addresses.includes(address)).map(
    ({ address, role, name, centers }) =>
      `  ${address.padEnd(28)}${ROLE_NAMES[role].padEnd(12)}${name.padEnd(14)}${centers.join(', ')}`,
  );

export const printWelcome = (...paragraphs: (string | string[])[]) => {
  const all = [...paragraphs, 'It reloads when a file changes. Ctrl-C stops it.'];
  console.log(`\n${all.map((lines) => [lines].flat().join('\n')).join('\n\n')}\n`);
};
