import {
  PLAN_FIELDS,
  PLAN_KEYS,
  STORE_HEADINGS,
  type ImportField,
  type PlanField,
} from '@outgate/domain';
import { foldText } from './cells.ts';

export interface HeadingSense {
  field: ImportField;
  /** Of several columns that could hold a field, the one with the lowest rank does. */
  rank: number;
}

const bestRanked = <Column extends { rank?: number }>(candidates: Column[]) => {
  const best = Math.min(...candidates.map(({ rank = Infinity }) => rank));
  return candidates.filter(({ rank }) => rank === best);
};

/** The best-ranked columns. If more are tied than the field takes, none: the person must choose. */
export const likeliest = <Column extends { rank?: number }>(candidates: Column[], most = 1) => {
  const best = bestRanked(candidates);
  return best.length <= most ? best : [];
};

const list = (text: string) => text.split(', ');

const LINKS = list('de, del, do, da, el, la, of, the, y, e, and, at, em, s, local');
const NUMBER = list('#, n, no, nr, nro, num, numero, number, id');
const NAME = list('name, full, nombre, nome, completo');

const EXTRAS_BY_TYPE: Partial<Record<PlanField['type'], string[]>> = {
  name: NAME,
  plate: ['#'],
  phone: ['#'],
  reference: ['#', '1', '2'],
};

/** Each field's headings, surest first, and the words that may be added to any of them. */
const HEADINGS: { field: ImportField; extras: string[]; tiers: readonly string[] }[] = [
  {
    field: 'code',
    extras: [...NAME, ...list('#, code, codigo, cod, folio')],
    tiers: [
      'trip, trip code, viaje, viagem',
      'code, codigo, folio, load, shipment, embarque, # carga, romaneio',
      'reference, referencia, ref',
    ],
  },
  { field: 'timezone', extras: [], tiers: ['time zone, zona horaria, fuso horario'] },
  ...PLAN_KEYS.map((field) => {
    const { type, headings } = PLAN_FIELDS[field];
    return { field, extras: EXTRAS_BY_TYPE[type] ?? [], tiers: headings };
  }),
];

// Headings for the planned time are too many to list, but all are made of these words.
const LOADING = list(
  'loading, load, pickup, pick, up, carga, cargue, carregamento, embarque, coleta',
);
const PLANNED = list(
  'planned, scheduled, appointment, appt, cita, programada, programado, planeada, prevista, previsto, agendamento, agendada, agendado',
);
const CALENDAR = list('date, time, datetime, day, fecha, hora, dia, data, horario');
const TIME_TIERS = [LOADING, PLANNED, CALENDAR];
/** The rank of a heading like "Date" or "Time", which does not say of what. */
export const GENERAL_TIME_RANK = TIME_TIERS.indexOf(CALENDAR);
const MAYBE_WHEN = list('loading, pickup, carregamento, coleta');

// Only plate headings may be plural: "Cajas" means a count of boxes, not trailers.
const keyOf = (words: string[]) => words.join('').replace(/(placa|plate)s/, '$1');

const KNOWN = HEADINGS.map(({ tiers, ...known }) => ({
  ...known,
  tiers: tiers.map((tier) => list(tier).map((heading) => keyOf(heading.split(' ')))),
}));

const wordsOf = (heading: string) =>
  (foldText(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/\p{L}+|\d+|#/gu) ?? [])
    .filter((word) => !LINKS.includes(word))
    .map((word) => (NUMBER.includes(word) ? '#' : word));

const senseOfWords = (words: string[]): HeadingSense | undefined => {
  for (const { field, extras, tiers } of KNOWN) {
    const keys = [keyOf(words), keyOf(words.filter((word) => !extras.includes(word)))];
    const rank = tiers.findIndex((tier) => keys.some((key) => tier.includes(key)));
    if (rank >= 0) return { field, rank };
  }
  const ranks = words.map((word) => TIME_TIERS.findIndex((tier) => tier.includes(word)));
  const saysWhen = !ranks.includes(-1) && words.some((word) => !LOADING.includes(word));
  if (saysWhen) return { field: 'planned_load_at', rank: Math.min(...ranks) };
  return MAYBE_WHEN.includes(keyOf(words))
    ? { field: 'planned_load_at', rank: TIME_TIERS.length }
    : undefined;
};

const OTHER_MOMENT =
  /^(deliver|unload|entrega|descarg|eta$|crea[tdc]|cria[dc]|modifi|updated|expir|vencim|vigencia)/;

/** Whether a heading says that its dates or times are of something else than the loading. */
export const namesOtherMoment = (heading: string) =>
  wordsOf(heading).some((word) => OTHER_MOMENT.test(word));

export const namesStore = (heading: string) =>
  wordsOf(heading).some((word) => list(STORE_HEADINGS).includes(word));

const LONGEST_HEADING = 80;

/** Like "(dd/mm/yyyy)" or "(optional)". Other words in brackets change what a heading means. */
const HINT = /[([](dd|mm|yy|aa|hh|24|utc|gmt|op[ct]ional|requ|obl?r?igat).*/is;

/** What a heading names, in English, Spanish or Portuguese. */
export const senseOf = (heading: string): HeadingSense | undefined =>
  heading.length > LONGEST_HEADING
    ? undefined
    : (senseOfWords(wordsOf(heading)) ?? senseOfWords(wordsOf(heading.replace(HINT, ''))));
