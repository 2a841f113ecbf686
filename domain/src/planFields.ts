import { dayAndClockText } from './timeText.ts';

export interface PlanField {
  /** Decides how it is checked, typed in and read from a list. A `reference` is like `R-204`. */
  type: 'name' | 'plate' | 'reference' | 'phone' | 'time' | 'note';
  /** A plate or a time always is. */
  required: boolean;
  /** In the form, errors, edit lines and the import. */
  label: string;
  /** Above its value on screens and PDFs, if not the label. */
  shortLabel?: string;
  /** Its column in the report's CSV, if not the label. */
  csvTitle?: string;
  /** What an imported list may call it, in lower case and without accents. Surest line first. */
  headings: readonly string[];
  /** How many columns of a list it may be gathered from, if more than one. */
  mostColumns?: number;
}

export const STORE_HEADINGS = 'store, tienda, sucursal, loja';

const FIELDS = {
  destination: {
    type: 'name',
    required: true,
    label: 'Destination',
    headings: [
      'destination, destino, dest',
      'ship to, deliver to, destination city, ciudad destino, cidade destino, lugar entrega',
      'consignee, destinatario, customer, cliente',
      STORE_HEADINGS,
      'city, ciudad, cidade',
    ],
  },
  carrier: {
    type: 'name',
    required: true,
    label: 'Carrier',
    headings: [
      'carrier, transportista, transportadora, transportador, linea transportista, linea transporte',
      'haulier, trucking company, empresa transporte, empresa transportista, fletera, linea',
      'transporte',
      'scac, carrier scac',
    ],
  },
  unit_plate: {
    type: 'plate',
    required: true,
    label: 'Plate',
    csvTitle: 'Unit plate',
    headings: [
      'tractor plate, truck plate, placa tractor, placa tracto, placa camion, placa cavalo, patente tracto, patente camion',
      'unit plate, vehicle plate, placa unidad, placa vehiculo, placa veiculo',
      'plate, license plate, licence plate, registration, placa, patente, matricula',
    ],
  },
  trailer_no: {
    type: 'reference',
    required: false,
    label: 'Trailer number',
    shortLabel: 'Trailer',
    headings: [
      'trailer, remolque, caja, rampla, semirremolque, carreta, reboque',
      'trailer plate, placa caja, placa remolque, patente rampla, placa carreta, placa reboque',
    ],
    mostColumns: 2,
  },
  driver_name: {
    type: 'name',
    required: true,
    label: 'Driver name',
    shortLabel: 'Driver',
    csvTitle: 'Driver',
    headings: ['driver, chofer, conductor, piloto, motorista, condutor', 'operador'],
  },
  driver_phone: {
    type: 'phone',
    required: false,
    label: 'Driver phone',
    headings: [
      'driver phone, driver mobile, driver cell, driver cell phone, telefone motorista, celular motorista',
      'telefono chofer, telefono operador, telefono conductor, tel chofer, tel operador',
      'celular chofer, celular operador, celular conductor, cel chofer, cel operador',
    ],
  },
  planned_load_at: {
    type: 'time',
    required: true,
    label: 'Planned loading time',
    shortLabel: 'Planned loading',
    csvTitle: 'Planned loading at',
    // Too many to list: the import knows them by their words.
    headings: [],
    mostColumns: 2,
  },
  notes: {
    type: 'note',
    required: false,
    label: 'Notes',
    headings: [
      'notes, note, notas, nota, observaciones, observacion, observacoes, observacao, obs',
      'comments, comment, comentarios, remarks, instructions, special instructions, instrucciones',
    ],
    mostColumns: Infinity,
  },
} as const satisfies Record<string, PlanField>;

export type PlanKey = keyof typeof FIELDS;

/** What Traffic types in and may edit, in the form's order. Each is a column of `trips`. */
export const PLAN_FIELDS: Record<PlanKey, PlanField> = FIELDS;

export const PLAN_KEYS = Object.keys(FIELDS) as PlanKey[];

export type RequiredPlanKey = {
  [Key in PlanKey]: (typeof FIELDS)[Key]['required'] extends true ? Key : never;
}[PlanKey];

export type TripPlan = { [Key in PlanKey]: Key extends RequiredPlanKey ? string : string | null };

/** A plan as it is entered, which may leave out its optional fields. */
export type PlanEntry = Pick<TripPlan, RequiredPlanKey> & Partial<TripPlan>;

/** An object with a value for each plan field. */
export const mapPlanFields = <Value>(valueOf: (field: PlanField, key: PlanKey) => Value) =>
  Object.fromEntries(PLAN_KEYS.map((key) => [key, valueOf(FIELDS[key], key)])) as Record<
    PlanKey,
    Value
  >;

/** The plan fields alone, with null for each that is left out. */
export const planOf = (entry: PlanEntry) =>
  mapPlanFields((_, key) => entry[key] ?? null) as TripPlan;

/**
 * Each plan field as people read it. A layout names those that it places by hand and takes the rest
 * together, so that a new field shows without being named.
 */
export const planFacts = (plan: TripPlan, timezone: string) =>
  mapPlanFields(({ type, label, shortLabel = label }, key) => {
    const value = plan[key];
    return {
      label: shortLabel,
      value: value && type === 'time' ? dayAndClockText(value, timezone) : value,
    };
  });
