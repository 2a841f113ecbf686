import {
  DEFAULT_THRESHOLDS,
  MINUTE,
  OPEN_STATUSES,
  STARTER_EVENT_TYPES,
  STEPS,
  instantAt,
} from '../src/index.ts';
import { applyCommand, openTrip } from '../src/server.ts';

/** 10:00 in Monterrey. */
const START = Date.parse('2027-01-07T16:00:00Z');

export const minute = (count) => instantAt(START + count * MINUTE);

export const traffic = { id: 'tere', name: 'Tere', role: 'traffic' };
export const agent = { id: 'omar', name: 'Omar', role: 'operations' };
export const otherAgent = { id: 'olga', name: 'Olga', role: 'operations' };
export const supervisor = { id: 'sara', name: 'Sara', role: 'supervisor' };

export const BILLING_FIELDS = {
  document_no: 'F-1',
  amount_minor: 125000,
  currency: 'MXN',
  document_date: '2027-01-07',
};

const GOOD_FIELDS = {
  dock_assigned: { dock_id: 'D2' },
  loading_start: { dock_id: 'D1' },
  loading_end: { pallet_count: 20, seal_no: 'S-100' },
  departure: { seal_no: 'S-100', photo_paths: ['gate.jpg'] },
  seal_replaced: { seal_no: 'S-200', note: 'Opened by customs' },
};

/** A trip assigned at minute 0, with a clock that the test moves. */
export const tripUnderTest = () => {
  const active = { active: true, deactivated_at: null };
  const yard = {
    now: minute(0),
    timezone: 'America/Monterrey',
    docks: ['D1', 'D2'].map((label) => ({ id: label, label, ...active })),
    event_types: STARTER_EVENT_TYPES.map((type) => ({
      ...type,
      ...active,
      photo_required_at: null,
    })),
    thresholds: OPEN_STATUSES.map((status) => ({
      status,
      max_minutes: DEFAULT_THRESHOLDS[status],
    })),
  };
  const opening = {
    id: 'trip',
    event_id: 'assignment',
    center_id: 'center',
    code: 'MTY-1001',
    destination: 'Saltillo',
    carrier: 'Norte',
    unit_plate: 'ABC-123',
    driver_name: 'Luis',
    planned_load_at: minute(60),
  };

  const it = {
    yard,
    record: openTrip(opening, { ...yard, actor: traffic }).record,
    get trip() {
      return it.record.trip;
    },
    at: (minutes) => {
      yard.now = minute(minutes);
      return it;
    },
    apply: (kind, input, actor = supervisor) => {
      const outcome = applyCommand(it.record, { kind, input }, { ...yard, actor });
      it.record = outcome.record;
      return outcome;
    },
    /** Records an event, or the billing, with good fields unless told otherwise. */
    add: (type_key, fields = {}, actor = supervisor) => {
      const id = `event-${it.trip.revision}`;
      if (type_key === 'billing') {
        return it.apply('recordBilling', { id, ...BILLING_FIELDS, ...fields }, actor).event;
      }
      const entry = { id, type_key, trip_version: it.trip.version, ...GOOD_FIELDS[type_key] };
      return it.apply('recordEvent', { ...entry, ...fields }, actor).event;
    },
    void: ({ id }, actor = supervisor) => it.apply('voidEvent', { id, reason: 'Mistake' }, actor),
    cancel: (actor = supervisor) => it.apply('cancelTrip', { reason: 'No stock' }, actor),
    reach: (status) => {
      for (const step of STEPS) {
        if (it.trip.status !== status && it.trip.status === step.from) it.add(step.key);
      }
      return it;
    },
  };
  return it;
};

export const refusalOf = (action) => {
  try {
    action();
  } catch ({ code, message }) {
    return `${code}: ${message}`;
  }
  return 'accepted';
};
