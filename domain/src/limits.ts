const KB = 1024;
const MB = 1024 * KB;

export const LIMITS = {
  nameLength: 200,
  noteLength: 2000,
  pallets: 9999,
  checklistPoints: 30,
  photosPerEvent: 3,
  photoLongEdge: 1600,
  photoBytes: 10 * MB,
  photoPixels: 50_000_000,
  photoSide: 30_000,
  /** A camera's photo takes far less, and a usual progressive JPEG of 50 megapixels just fits. */
  photoDecodingBytes: 150_000_000,
  jsonBytes: 64 * KB,
  importBytes: 2 * MB,
  importRows: 2000,
  importColumns: 200,
  passesPerPdf: 5000,
  /** Far more than a browser's tabs: a stream whose signal was lost lingers for some minutes. */
  streamsPerSession: 50,
  streamsPerServer: 2500,
  pageRows: 200,
  reportDays: 366,
  docksPerRun: 200,
  /** The longest threshold or free time: 30 days. */
  minutes: 43_200,
} as const;
