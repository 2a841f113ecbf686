import { Refusal } from '@outgate/domain';
import type { YardApi } from '@outgate/mobile/src/api/Api.ts';
import { identify } from './access.ts';
import type { Answers, Asking, Requests } from './answers.ts';
import type { Call } from './faults.ts';
import { peopleAnswers } from './peopleAnswers.ts';
import { copyOf } from './records.ts';
import { reportAnswers } from './reportAnswers.ts';
import { setupAnswers } from './setupAnswers.ts';
import { tripReads } from './tripReads.ts';
import { tripWrites } from './tripWrites.ts';

/** Carries a call to its work, and the reply back. */
export type Line = <Reply>(call: Call, work: () => Reply) => Promise<Reply>;

const needsServer = (what: string) => () => {
  throw new Refusal('conflict', `${what} needs the real server: start it with npm run dev`);
};

const answers: Answers = {
  ...peopleAnswers,
  ...reportAnswers,
  ...setupAnswers,
  ...tripReads,
  ...tripWrites,
  importTrips: needsServer('Importing'),
  gatePass: needsServer('A gate pass'),
  gatePasses: needsServer('A gate pass'),
  tripRecordPdf: needsServer('A trip record'),
};

/** The calls of one session, each sent down `line`. */
export const yardApi = (
  session: Omit<Asking, 'caller'>,
  line: Line,
  whoAsks = () => identify(session.records, session.token),
): YardApi => {
  const { records, streams, token } = session;

  const request =
    (name: keyof Requests) =>
    (...given: unknown[]) => {
      const args = given.map(copyOf);
      const answer = answers[name] as (asking: Asking, ...args: unknown[]) => unknown;
      return line({ name, args, token }, () => answer({ ...session, caller: whoAsks() }, ...args));
    };
  const names = Object.keys(answers) as (keyof Requests)[];

  return {
    ...(Object.fromEntries(names.map((name) => [name, request(name)])) as Requests),
    watch: (centerId, watcher) => streams.open({ token, centerId, watcher }),
    photoSource: (path) => ({ uri: records.photos.get(path)?.uri ?? path }),
  };
};
