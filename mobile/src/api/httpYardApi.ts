import type { AxiosRequestConfig } from 'axios';
import type { Upload, YardApi } from './Api';
import { watchStream } from './liveStream';
import { inStreamSlot } from './streamSlot';
import { bearer, retryWhileBusy, type Transport } from './transport';

/** On a weak signal a photo needs longer than other calls get. */
const PHOTO_TIMEOUT_MS = 120_000;

const formWith = (fields: Record<string, string>, file: Upload) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', file as Blob);
  return form;
};

/** The calls of one session, each as its method and path under `/api/v1`. */
export const httpYardApi = (transport: Transport, token: string): YardApi => {
  const headers = bearer(token);

  const call = <Data>(method: string, url: string, config?: AxiosRequestConfig) =>
    transport.json<Data>({ method, url, ...config }, token);
  const get = <Data>(url: string, params?: object) => call<Data>('GET', url, { params });
  const post = <Data>(url: string, data: object) => call<Data>('POST', url, { data });
  const patch = <Data>(url: string, data: object) => call<Data>('PATCH', url, { data });
  const remove = async (url: string) => void (await call('DELETE', url));
  const itemsOf = async <Item>(reply: Promise<{ items: Item[] }>) => (await reply).items;
  const upload = <Data>(url: string, data: FormData, config: AxiosRequestConfig) =>
    call<Data>('POST', url, {
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      ...config,
    });
  const download = (url: string, params?: object) => transport.file({ url, params }, token);

  return {
    me: () => get('/me'),
    timeZones: () => get('/time-zones'),
    closeSession: () => remove('/auth/session'),

    board: (center) => get('/board', { center }),
    watch: (center, watcher) =>
      inStreamSlot(() =>
        watchStream(
          transport.urlOf('/stream', { center }),
          headers,
          watcher,
          transport.reportSilence,
        ),
      ),
    searchTrips: (search) => get('/trips', search),
    tripRecord: (id) => get(`/trips/${encodeURIComponent(id)}`),
    tripSuggestions: (center) => itemsOf(get('/trips/suggestions', { center })),
    createTrip: (trip) => post('/trips', trip),
    editTrip: (id, edit) => patch(`/trips/${id}`, edit),
    cancelTrip: (id, reason, still_here) => post(`/trips/${id}/cancel`, { reason, still_here }),
    recordBilling: (id, billing) => post(`/trips/${id}/billing`, billing),
    correctBilling: (id, correction) => patch(`/trips/${id}/billing`, correction),

    recordEvent: (event) => post('/events', event),
    voidEvent: (id, reason) => post(`/events/${id}/void`, { reason }),
    clearFlag: (id, reason) => post(`/events/${id}/clear-flag`, { reason }),
    yardEvent: (id) => get(`/yard-events/${encodeURIComponent(id)}`),
    recordYardEvent: (event) => post('/yard-events', event),
    voidYardEvent: (id, reason) => post(`/events/${id}/void`, { reason }),
    clearYardEventFlag: (id, reason) => post(`/events/${id}/clear-flag`, { reason }),
    uploadPhoto: ({ file, ...fields }) =>
      upload('/photos', formWith(fields, file), { timeout: PHOTO_TIMEOUT_MS }),
    photoSource: (path, size) => ({ uri: transport.urlOf(`/photos/${path}`, { size }), headers }),

    importTrips: ({ centerId: center, commit, answers, file }) =>
      retryWhileBusy(() =>
        upload('/trips/import', formWith({ answers: JSON.stringify(answers) }, file), {
          params: { center, commit },
        }),
      ),
    gatePass: (id) => download(`/trips/${id}/pass.pdf`),
    gatePasses: (center, day) => download('/trips/passes.pdf', { center, day }),
    tripRecordPdf: (id, options) => download(`/trips/${id}/record.pdf`, options),
    report: (query) => get('/reports', query),
    reportCsv: (range) => download('/reports/trips.csv', range),
    eventLog: (query) => get('/events', query),
    eventLogCsv: (range) => download('/events.csv', range),

    docks: (center) => itemsOf(get('/docks', { center })),
    addDocks: (run) => itemsOf(post('/docks/run', run)),
    editDock: (id, edit) => patch(`/docks/${id}`, edit),
    eventTypes: (center) => itemsOf(get('/event-types', { center })),
    addEventType: (type) => post('/event-types', type),
    editEventType: (id, edit) => patch(`/event-types/${id}`, edit),
    thresholds: (center) => itemsOf(get('/thresholds', { center })),
    setThreshold: (threshold) => call('PUT', '/thresholds', { data: threshold }),
    editCenter: (id, edit) => patch(`/centers/${id}`, edit),
    users: (center) => itemsOf(get('/users', { center })),
    addUser: (user) => post('/users', user),
    editUser: (id, edit) => patch(`/users/${id}`, edit),
    endSessions: (id) => remove(`/users/${id}/sessions`),
    clearSignInLimits: (id) => remove(`/users/${id}/sign-in-limits`),
    keys: (center) => itemsOf(get('/keys', { center })),
    addKey: (key) => post('/keys', key),
    revokeKey: (id) => remove(`/keys/${id}`),
    adminLog: (query) => get('/admin-log', query),
  };
};
