import { DAY, type Center, type Role } from '@outgate/domain';
import type { YardHost } from './host.ts';
import { playScenario, playYardEvents, assign, type Crew } from './playScenario.ts';
import { SAMPLE_CENTERS, SAMPLE_PEOPLE } from './roster.ts';
import { scenariosOf, type Scenario } from './scenarios.ts';

const TRIPS_AT_ONCE = 6;

const hireEveryone = async (host: YardHost, centers: Center[]) => {
  const staff = await Promise.all(
    SAMPLE_PEOPLE.map(async ({ address, name, role, centers: codes }) => {
      const theirs = centers.filter(({ code }) => codes.includes(code));
      const calls = await host.addPerson({ external_subject: address, name, role }, theirs);
      return { role, codes, calls };
    }),
  );
  return (role: Role, { code }: Center) => {
    const person = staff.find((each) => each.role === role && each.codes.includes(code));
    if (!person) throw new Error(`The roster has nobody for ${role} in ${code}`);
    return person.calls;
  };
};

const workThrough = async (crew: Crew, scenarios: Scenario[], now: number) => {
  const waiting = scenarios.values();
  const lane = async () => {
    for (const scenario of waiting) {
      await playScenario(crew, scenario, await assign(crew, scenario), now);
    }
  };
  const lanes = Array.from({ length: TRIPS_AT_ONCE }, lane);
  // A failure is reported only once nothing is still writing.
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
};

/**
 * A small center with a month of history and a large one in mid-shift, with their people and docks.
 * Given `only`, the other center gets no trips.
 */
export const makeSampleYard = async (host: YardHost, now: number, only?: Center['code']) => {
  const sites = [];
  for (const sample of SAMPLE_CENTERS) {
    const { code, name, timezone } = sample;
    const center = await host.addCenter({ code, name, timezone });
    const labels = Array.from({ length: sample.docks }, (_, index) => `D${index + 1}`);
    sites.push({ sample, center, docks: await host.addDocks(center, labels) });
  }
  const personFor = await hireEveryone(
    host,
    sites.map(({ center }) => center),
  );

  for (const { sample, center, docks } of sites) {
    if (only && only !== center.code) continue;
    const crew = {
      host,
      center,
      docks,
      traffic: personFor('traffic', center),
      operations: personFor('operations', center),
      supervisor: personFor('supervisor', center),
    };
    if (sample.plansAhead) {
      await crew.supervisor(now - 3 * DAY).setThreshold({
        center_id: center.id,
        status: 'assigned',
        max_minutes: null,
      });
    }
    await workThrough(crew, scenariosOf(sample, now), now);
    await playYardEvents(crew, now);
  }
};
