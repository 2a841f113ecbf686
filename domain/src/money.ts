import { countText } from './text.ts';

export const CURRENCIES = [
  'MXN',
  'USD',
  'CAD',
  'EUR',
  'GBP',
  'BRL',
  'COP',
  'PEN',
  'GTQ',
  'INR',
] as const;

export type Currency = (typeof CURRENCIES)[number];

export const DEFAULT_CURRENCY: Currency = 'MXN';

/** `125000` as `1,250.00`. Every listed currency has two decimals. */
export const amountText = (minor: number) => {
  const cents = minor % 100;
  return `${countText((minor - cents) / 100)}.${String(cents).padStart(2, '0')}`;
};

export const moneyText = (minor: number, currency: Currency) => `${amountText(minor)} ${currency}`;

/** Why an amount in minor units cannot be billed, if it cannot. */
export const amountProblem = (minor: number) => {
  if (minor <= 0) return 'Amount must be above 0';
  if (minor > Number.MAX_SAFE_INTEGER) {
    return `Amount can be at most ${amountText(Number.MAX_SAFE_INTEGER)}`;
  }
  return Number.isInteger(minor) ? undefined : 'Amount must be a whole number of cents';
};

/** What may stand beside an amount in each currency, besides its code. */
const SIGNS: Record<Currency, string[]> = {
  MXN: ['$', 'MX$', 'MEX$', 'M.N.', 'MN'],
  USD: ['$', 'US$'],
  CAD: ['$', 'C$', 'CA$'],
  EUR: ['€'],
  GBP: ['£'],
  BRL: ['R$'],
  COP: ['$', 'COL$'],
  PEN: ['S/', 'S/.'],
  GTQ: ['Q', 'Q.'],
  INR: ['₹', 'RS', 'RS.'],
};

const signsOf = (currency: Currency) => [currency, ...SIGNS[currency]];

const SIGNS_LONGEST_FIRST = CURRENCIES.flatMap(signsOf).sort((a, b) => b.length - a.length);

/** Takes the signs and codes off both ends of an amount, each once. */
const splitSigns = (typed: string, signs: string[] = []): { text: string; signs: string[] } => {
  const text = typed.trim().toUpperCase();
  const sign = SIGNS_LONGEST_FIRST.find((each) => text.startsWith(each) || text.endsWith(each));
  if (!sign || signs.includes(sign)) return { text, signs };
  const rest = text.startsWith(sign) ? text.slice(sign.length) : text.slice(0, -sign.length);
  return splitSigns(rest, [...signs, sign]);
};

// Each captures the whole part and the decimals.
const AMOUNT_SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1250.00 or 1250,00
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250.00
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d{0,2}))?$/, // 1,25,000.00, as in India
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.250,00
  /^([1-9]\d{0,2}(?:[\s'’´]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 250,00 or 1'250.00
  /^([1-9]\d{0,2}['’´]\d{3},\d{3})(?:\.(\d{0,2}))?$/, // 1'250,000.00, as in Mexico
  /^([1-9]\d{0,2}['’´]\d{3}\.\d{3})(?:,(\d{0,2}))?$/, // 1'250.000,00, as in Colombia
];
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}\.\d{3}$/;

export type AmountReading = { minor: number; problem?: never } | { minor?: never; problem: string };

/**
 * Reads an amount as people type it, with no floating-point step. Given a currency, it refuses the
 * sign or code of any other.
 */
export const readAmount = (typed: string, currency?: Currency): AmountReading => {
  const { text, signs } = splitSigns(typed);
  if (!text) return { problem: 'Amount is required' };
  const foreign = currency && signs.find((sign) => !signsOf(currency).includes(sign));
  if (foreign) {
    return { problem: `Amount is in ${foreign}, but the currency chosen is ${currency}` };
  }
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    const choices = `${text.replace('.', '')} or ${text.slice(0, -1)}`;
    return { problem: `${text} is ambiguous. Type ${choices}` };
  }
  const sign = text.startsWith('-') ? -1 : 1;
  const match = AMOUNT_SPELLINGS.map((spelling) => spelling.exec(text.replace(/^-/, ''))).find(
    Boolean,
  );
  if (!match) return { problem: 'Amount must be a number with at most 2 decimals, like 1250.00' };
  const [, whole = '', decimals = ''] = match;
  const minor = sign * Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  const problem = amountProblem(minor);
  return problem ? { problem } : { minor };
};
