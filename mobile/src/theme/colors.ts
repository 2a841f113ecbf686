/** Many of these pass WCAG AA narrowly: contrast.test.ts holds every pair in use. */
export const lightColors = {
  accent: '#635BFF',
  onAccent: '#FFFFFF',
  onBad: '#FFFFFF',
  canvas: '#FFFFFF',
  card: '#FFFFFF',
  panel: '#F5F3FF',
  hairline: '#D9DDF0',
  fieldEdge: '#8690CA',
  switchOff: '#8E93A1',
  lateEdge: '#C27803',
  scrim: 'rgba(11, 11, 18, 0.55)',
  shadow: 'rgba(17, 24, 39, 0.06)',
  // For what looks the same in both themes: QR codes, the viewfinder, a photo's backdrop.
  black: '#000000',
  white: '#FFFFFF',
};

export const darkColors: typeof lightColors = {
  ...lightColors,
  accent: '#6B5CFF',
  onBad: '#0B0B12',
  canvas: '#0B0B12',
  card: '#141625',
  panel: '#1B1E31',
  hairline: '#343A55',
  fieldEdge: '#586390',
  switchOff: '#63677C',
  lateEdge: '#FBBF24',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const lightText = { main: '#111827', second: '#4B5563', faint: '#656D7C' };

export const darkText: typeof lightText = { main: '#F2F3F8', second: '#A7ADC6', faint: '#9095AC' };

/** Each tone has a text colour (`ink`) and an opaque background (`wash`). Amber means only late. */
export const lightTones = {
  accent: { ink: '#5A51FF', wash: '#F3EEFF' },
  neutral: { ink: '#4B5563', wash: '#F1F1F3' },
  good: { ink: '#0A7C57', wash: '#ECFDF5' },
  bad: { ink: '#DA1212', wash: '#FEF2F2' },
  late: { ink: '#92400E', wash: '#FEF3C7' },
  note: { ink: '#0F63EF', wash: '#EFF6FF' },
  assigned: { ink: '#4B5563', wash: '#F1F1F3' },
  arrived: { ink: '#0E7490', wash: '#ECF4F6' },
  loading: { ink: '#1D4ED8', wash: '#EDF1FC' },
  loaded: { ink: '#6D28D9', wash: '#F3EEFC' },
  billed: { ink: '#BE185D', wash: '#FAEDF2' },
  departed: { ink: '#047857', wash: '#EBF4F2' },
  cancelled: { ink: '#B91C1C', wash: '#F9EDED' },
};

export const darkTones: typeof lightTones = {
  accent: { ink: '#9286FF', wash: '#26204A' },
  neutral: { ink: '#A7ADC6', wash: '#202232' },
  good: { ink: '#34D399', wash: '#0F2E22' },
  bad: { ink: '#F87171', wash: '#3A1216' },
  late: { ink: '#FBBF24', wash: '#3A2B0B' },
  note: { ink: '#60A5FA', wash: '#10233D' },
  assigned: { ink: '#A7ADC6', wash: '#202232' },
  arrived: { ink: '#22D3EE', wash: '#152535' },
  loading: { ink: '#60A5FA', wash: '#1A2136' },
  loaded: { ink: '#A78BFA', wash: '#201F36' },
  billed: { ink: '#F472B6', wash: '#261D31' },
  departed: { ink: '#34D399', wash: '#17252E' },
  cancelled: { ink: '#F87171', wash: '#261D2B' },
};

/** The illustration's shades, from the sky to the nearest things: the yard by day and by night. */
export const lightScene = {
  sky: '#E9E4FF',
  cloud: '#FFFFFF',
  far: '#DDD7FE',
  wall: '#C7BFFC',
  trim: '#A79DF8',
  deep: '#4338CA',
  tyre: '#211C5A',
  trailer: '#FFFFFF',
  glass: '#F5F3FF',
};

export const darkScene: typeof lightScene = {
  sky: '#191540',
  cloud: '#2A2560',
  far: '#1D1A42',
  wall: '#2B2663',
  trim: '#433C91',
  deep: '#4338CA',
  tyre: '#0E0C26',
  trailer: '#D5D0FA',
  glass: '#EDEAFF',
};
