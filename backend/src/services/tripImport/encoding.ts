import { CODE_PAGES, LIMITS, type CodePage, type EncodingDoubt } from '@outgate/domain';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

/** The encodings to detect. With more, a short list's few accents would often be misdetected. */
const ENCODINGS = {
  includeEncodings: ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252', 'cp850'],
  maxBytes: LIMITS.importBytes,
};

const WORD_BEYOND_ASCII = /[A-Za-z]{0,12}[\x80-\xFF][A-Za-z\x80-\xFF]{0,12}/;

/** Spells the first word that is not ASCII in each code page, so that a person can tell them apart. */
const doubtAbout = (bytes: Buffer, read_as: CodePage): EncodingDoubt | null => {
  const word = WORD_BEYOND_ASCII.exec(bytes.toString('latin1'))?.[0];
  if (!word) return null;
  const spelled = CODE_PAGES.map((page) => [page, iconv.decode(Buffer.from(word, 'latin1'), page)]);
  return { read_as, spellings: Object.fromEntries(spelled) as EncodingDoubt['spellings'] };
};

/** A list's text. `chosen` takes the place of a detected code page, and never of Unicode. */
export const decodeList = (bytes: Buffer, chosen?: CodePage) => {
  const detected = chardet.detect(bytes, ENCODINGS).encoding?.toLowerCase() ?? 'utf-8';
  const guess = CODE_PAGES.find((page) => page === detected);
  const page = guess && (chosen ?? guess);
  return {
    text: iconv.decode(bytes, page ?? detected),
    doubt: page ? doubtAbout(bytes, page) : null,
  };
};
