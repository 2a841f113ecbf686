import {
  HOUR,
  MINUTE,
  STEPS,
  hasReached,
  instantAt,
  type Center,
  type Instant,
  type Step,
  type Trip,
  type TripStatus,
} from '@outgate/domain';
import type { NewBilling, NewTrip } from '@outgate/domain/schemas';
import type { Upload, YardApi } from '@outgate/mobile/src/api/Api.ts';

interface StepDetails {
  /** How long ago the last step happened. */
  minutesAgo?: number;
  /** The time between one step and the next. */
  stepMinutes?: number;
  /** Left out, it is the center's first dock, which is added if there is none. */
  dock_id?: string;
  seal_no?: string;
  /** The seal at departure, where it is not the one from loading end. */
  outgoingSeal?: string;
  pallet_count?: number;
  billing?: Partial<NewBilling>;
}

export interface WantedTrip extends StepDetails, Partial<NewTrip> {
  status?: TripStatus;
}

interface TripMakerDependencies {
  now: () => number;
  newId: () => string;
  /** Uploaded for each departure. */
  photo: Upload;
}

const PLAN = {
  destination: 'Saltillo',
  carrier: 'Fletes del Norte',
  driver_name: 'Raúl Cantú',
};

const stepsBetween = (from: TripStatus, to: TripStatus) =>
  STEPS.filter((step) => hasReached(to, step.to) && !hasReached(from, step.to));

/** Makes trips in any status for tests, through the ordinary calls of any `YardApi`. */
export const tripMaker = (yard: YardApi, { now, newId, photo }: TripMakerDependencies) => {
  let made = 0;

  const anyDock = async ({ center_id }: Trip) => {
    const docks = (await yard.docks(center_id)).filter((dock) => dock.active);
    return (docks[0] ?? (await yard.addDocks({ center_id, labels: ['D1'] }))[0])?.id;
  };

  const fieldsFor = async (step: Step, trip: Trip, details: StepDetails) => {
    const { dock_id, pallet_count = 22, seal_no = 'S-1001', outgoingSeal = seal_no } = details;
    if (step.key === 'loading_start') return { dock_id: dock_id ?? (await anyDock(trip)) };
    if (step.key === 'loading_end') return { pallet_count, seal_no };
    if (step.key !== 'departure') return {};
    const { path } = await yard.uploadPhoto({ id: newId(), trip_id: trip.id, file: photo });
    return { seal_no: outgoingSeal, photo_paths: [path] };
  };

  const take = async (step: Step, trip: Trip, at: Instant, details: StepDetails) =>
    step.key === 'billing'
      ? yard.recordBilling(trip.id, {
          document_no: `F-${trip.code}`,
          amount_minor: 125_000,
          currency: 'MXN',
          document_date: at.slice(0, 10),
          occurred_at: at,
          ...details.billing,
        })
      : yard.recordEvent({
          id: newId(),
          trip_id: trip.id,
          type_key: step.key,
          trip_version: trip.version,
          captured_at: at,
          ...(await fieldsFor(step, trip, details)),
        });

  const timeOfStep = (stepsLeft: number, { minutesAgo = 0, stepMinutes = 10 }: StepDetails) =>
    instantAt(now() - (minutesAgo + stepsLeft * stepMinutes) * MINUTE);

  /** Takes a trip on to a later status, or cancels it. No step is dated before the one it follows. */
  const advanceTrip = async (trip: Trip, status: TripStatus, details: StepDetails = {}) => {
    if (status === 'cancelled') return (await yard.cancelTrip(trip.id, 'Order withdrawn')).trip;
    const steps = stepsBetween(trip.status, status);
    for (const [index, step] of steps.entries()) {
      const at = timeOfStep(steps.length - 1 - index, details);
      ({ trip } = await take(step, trip, at < trip.status_since ? trip.status_since : at, details));
    }
    return trip;
  };

  /** A trip and every step up to its status, which must all fit in the last 24 hours. */
  const makeTrip = async (center: Pick<Center, 'id'>, wanted: WantedTrip = {}) => {
    const { status = 'assigned' } = wanted;
    const { trip } = await yard.createTrip({
      ...PLAN,
      center_id: center.id,
      unit_plate: `NLE-${200 + ++made}`,
      planned_load_at: instantAt(now() + HOUR),
      assigned_at: timeOfStep(stepsBetween('assigned', status).length, wanted),
      ...wanted,
    });
    return advanceTrip(trip, status, wanted);
  };

  return { makeTrip, advanceTrip };
};
