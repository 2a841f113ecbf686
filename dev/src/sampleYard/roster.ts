import { naturalOrder, type Role } from '@outgate/domain';

export const SAMPLE_CENTERS = [
  {
    code: 'MTY',
    name: 'Monterrey',
    timezone: 'America/Monterrey',
    docks: 12,
    tripsADay: 9,
    plansAhead: false,
  },
  {
    code: 'GDL',
    name: 'Guadalajara',
    timezone: 'America/Mexico_City',
    docks: 40,
    tripsADay: 250,
    plansAhead: true,
  },
];

export type SampleCenter = (typeof SAMPLE_CENTERS)[number];

export const SAMPLE_PEOPLE: { address: string; name: string; role: Role; centers: string[] }[] = [
  {
    address: 'supervisor@example.com',
    name: 'Sofía Leal',
    role: 'supervisor',
    centers: ['MTY', 'GDL'],
  },
  { address: 'traffic@example.com', name: 'Teresa Garza', role: 'traffic', centers: ['MTY'] },
  { address: 'operations@example.com', name: 'Omar Salinas', role: 'operations', centers: ['MTY'] },
  { address: 'traffic.gdl@example.com', name: 'Tomás Orozco', role: 'traffic', centers: ['GDL'] },
  {
    address: 'operations.gdl@example.com',
    name: 'Olivia Ruiz',
    role: 'operations',
    centers: ['GDL'],
  },
];

/** `tardiness` is how many minutes past the planned time its units tend to arrive. */
const CARRIERS = [
  {
    carrier: 'Fletes del Norte',
    tardiness: -18,
    drivers: [
      'Raúl Cantú',
      'Mario Treviño',
      'Elena Ríos',
      'Hugo Peña',
      'Saúl Ibarra',
      'Beto Lozano',
    ],
  },
  {
    carrier: 'Transportes Muñoz',
    tardiness: -8,
    drivers: ['José Ángel Mata', 'Lucía Herrera', 'Iván Zúñiga', 'Pablo Acosta', 'Nora Chapa'],
  },
  {
    carrier: 'Carga Sierra Madre',
    tardiness: 10,
    drivers: ['Ernesto Valdés', 'Martín Ochoa', 'Rosa Medina', 'Félix Duarte'],
  },
  {
    carrier: 'Rápidos del Bajío',
    tardiness: -25,
    drivers: ['Andrés Quiroga', 'Diana Robles', 'César Núñez', 'Joel Arriaga'],
  },
  {
    carrier: 'Logística Tres Ríos',
    tardiness: 0,
    drivers: ['Ramón Espinoza', 'Gael Montes', 'Irma Villarreal', 'Tadeo Luna'],
  },
];

const words = (text: string) => text.split(', ');

/** Counts round and round a list. */
export const nth = <Item>(items: readonly Item[], index: number) =>
  items[Math.floor(index) % items.length] as Item;

/** Each driver keeps to one unit, so that the trip form has regulars to suggest. */
const unitFor = (
  driver: { carrier: string; tardiness: number; driver_name: string },
  index: number,
) => ({
  ...driver,
  unit_plate: `${12 + ((index * 37) % 87)}-A${'BFKMRTX'.charAt(index % 7)}-${1 + (index % 9)}${'CHJPW'.charAt(index % 5)}`,
  trailer_no: `R-${5304 + index * 17}`,
  // No Mexican line has a zero after its area code, so a call reaches nobody.
  driver_phone: `33 0155 ${1000 + index * 13}`,
});

export type Unit = ReturnType<typeof unitFor>;

/** In order of name, which mixes the carriers. */
export const SMALL_FLEET = CARRIERS.flatMap(({ drivers, ...carrier }) =>
  drivers.map((driver_name) => ({ ...carrier, driver_name })),
)
  .sort((a, b) => naturalOrder(a.driver_name, b.driver_name))
  .map(unitFor);

const THIRTY_CARRIERS = [
  ...CARRIERS.map(({ carrier }) => carrier),
  ...words('Autolíneas, Fletes, Transportes, Express, Carga').flatMap((kind) =>
    words('de Occidente, Los Altos, del Pacífico, Chapala, Agave Azul').map(
      (name) => `${kind} ${name}`,
    ),
  ),
].map((carrier, index) => ({ carrier, tardiness: nth(CARRIERS, index * 3).tardiness }));

const GIVEN_NAMES = words(
  'Adán, Berta, Ciro, Dalia, Efraín, Fabián, Gloria, Héctor, Isidro, Jimena, Lauro, Marisol, Noé, Octavio, Paloma, Rubén, Simón, Tania, Ulises, Vicente, Ximena, Yahir, Zenón',
);
const SURNAMES = words(
  'Aceves, Barba, Casillas, Dávalos, Estrada, Franco, Gálvez, Huerta, Íñiguez, Jáuregui, Lomelí, Macías, Navarro, Orendáin, Padilla, Quezada, Rentería, Sahagún, Tapia, Uribe, Vázquez, Yáñez, Zepeda, Anaya, Becerra, Cuevas, Durán, Fregoso, Godínez',
);

/** Enough for two days' trips, so that no unit is on two open ones. */
export const LARGE_FLEET = Array.from({ length: 600 }, (_, index) => ({
  ...nth(THIRTY_CARRIERS, index / 5 + (index % 5) * 7),
  driver_name: `${nth(GIVEN_NAMES, index)} ${nth(SURNAMES, index)}`,
})).map((driver, index) => unitFor(driver, SMALL_FLEET.length + index));

/** `rate` is the freight for one pallet, in whole units of the currency. */
export const ROUTES = [
  { destination: 'Saltillo', rate: 340, currency: 'MXN' },
  { destination: 'Torreón', rate: 690, currency: 'MXN' },
  { destination: 'San Luis Potosí', rate: 880, currency: 'MXN' },
  { destination: 'Querétaro', rate: 1120, currency: 'MXN' },
  { destination: 'León', rate: 1050, currency: 'MXN' },
  { destination: 'Ciudad de México', rate: 1390, currency: 'MXN' },
  { destination: 'Chihuahua', rate: 1270, currency: 'MXN' },
  { destination: 'Laredo, TX', rate: 46, currency: 'USD' },
] as const;

export type Route = (typeof ROUTES)[number];
