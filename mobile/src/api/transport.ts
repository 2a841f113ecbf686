import {
  REFUSAL_CODES,
  Refusal,
  SERVER_TIME_HEADER,
  refusalCodeFor,
  type FieldProblems,
} from '@outgate/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Contact, Download } from './Api';
import { Unreachable } from './Unreachable';

const TIMEOUT_MS = 15_000;
/** With up to five seconds of waiting on the server for each try, about a minute in all. */
const BUSY_PAUSES_MS = [1000, 2000, 4000, 8000, 15_000];

interface Envelope {
  data?: unknown;
  error?: { code: string; message: string; fields?: FieldProblems };
}

/** Guest Wi-Fi and proxies answer with their own pages, under any status. Those parse to `{}`. */
const envelopeOf = (text: string): Envelope => {
  try {
    return (JSON.parse(text) as Envelope | null) ?? {};
  } catch {
    return {};
  }
};

const fileIn = ({ data, headers, status }: AxiosResponse<ArrayBuffer>): Envelope => {
  const bytes = new Uint8Array(data);
  const name = /filename="(.+?)"/.exec(String(headers['content-disposition']))?.[1];
  if (!name || status !== 200) return envelopeOf(new TextDecoder().decode(bytes));
  return { data: { name, mime: headers['content-type'], bytes } };
};

/**
 * A newer server may send a code that this app lacks, which then goes by its HTTP status. The time
 * header tells such a reply from a proxy's own JSON, which must not end a session or fail an event.
 */
const refusalIn = (error: Envelope['error'], { status, headers }: AxiosResponse) => {
  if (!error) return undefined;
  const known = REFUSAL_CODES.find((code) => code === error.code);
  if (!known && !headers[SERVER_TIME_HEADER]) return undefined;
  return new Refusal(known ?? refusalCodeFor(status), error.message, error.fields);
};

/** For the heavy calls that someone waits on. The queue and the stream retry by themselves. */
export const retryWhileBusy = async <Result>(call: () => Promise<Result>) => {
  for (const ms of BUSY_PAUSES_MS) {
    try {
      return await call();
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'too_many_requests')) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, ms));
  }
  return call();
};

/** Turns HTTP replies into data, a `Refusal` or `Unreachable`, and reports each contact. */
export const createTransport = (serverUrl: string, report: (contact: Contact) => void) => {
  const http = axios.create({
    baseURL: `${serverUrl}/api/v1`,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    // We use no cookies, and in a browser each call would wait while axios looked for one.
    withXSRFToken: false,
  });

  const unreachable = () => {
    report({ reached: false });
    return new Unreachable();
  };
  http.interceptors.response.use(undefined, () => Promise.reject(unreachable()));

  const exchange = async <Body>(
    config: AxiosRequestConfig,
    token: string | undefined,
    open: (response: AxiosResponse<Body>) => Envelope,
  ) => {
    const sentAt = Date.now();
    const headers = { ...config.headers, ...(token && bearer(token)) };
    const response = await http.request<Body>({ ...config, headers });
    const { data, error } = open(response);
    const refusal = refusalIn(error, response);
    // A cached reply may carry the time at which it was first sent.
    const serverTime = response.headers.etag ? 0 : Number(response.headers[SERVER_TIME_HEADER]);
    if (!refusal && (data === undefined || response.status >= 300)) throw unreachable();

    report({
      reached: true,
      clock: serverTime ? { serverTime, roundTrip: Date.now() - sentAt } : undefined,
      endedToken: refusal?.code === 'unauthorized' ? token : undefined,
    });
    if (refusal) throw refusal;
    return data;
  };

  /** A download times out only when no bytes arrive, so a large file may take any time. */
  const download = (config: AxiosRequestConfig, token: string) => {
    const stall = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const onDownloadProgress = () => {
      clearTimeout(timer);
      timer = setTimeout(() => stall.abort(), TIMEOUT_MS);
    };
    onDownloadProgress();
    const patiently = { timeout: 0, signal: stall.signal, onDownloadProgress };
    const reply = exchange({ ...config, ...patiently, responseType: 'arraybuffer' }, token, fileIn);
    return reply.finally(() => clearTimeout(timer)) as Promise<Download>;
  };

  return {
    urlOf: (url: string, params: object) => http.getUri({ url, params }),
    reportSilence: () => report({ reached: false }),

    json: <Data>(config: AxiosRequestConfig, token?: string) =>
      exchange<string>({ ...config, responseType: 'text' }, token, ({ data }) =>
        envelopeOf(data),
      ) as Promise<Data>,

    file: (config: AxiosRequestConfig, token: string) =>
      retryWhileBusy(() => download(config, token)),
  };
};

export type Transport = ReturnType<typeof createTransport>;

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });
