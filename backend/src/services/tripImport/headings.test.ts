import { expect, test } from 'vitest';
import { senseOf } from './headings.ts';

const HEADINGS = {
  code: 'code|Folio|FOLIO DE VIAJE|No. de Viaje|Embarque|Load Name|Load #|Shipment ID|tripCode|TRIPCODE|Nº da Carga',
  destination:
    'Destino|Ship-To|Cliente|Nombre del cliente|Ciudad|Tienda|Sucursal|Cidade de Destino',
  carrier: 'Carrier name|Línea|LINEA TRANSPORTISTA|Transporte|Transportadora|Fletera|SCAC',
  unit_plate:
    'unit_plate|Plate No.|Placa|Placas del Tractor|Placas (tracto)|Patente|Matrícula|Placa do Cavalo',
  trailer_no:
    'trailer_no|Trailer #|Remolque|Placas Caja|Placas (caja)|Placas Remolque|Rampla|Placa da Carreta',
  driver_name: 'Driver’s name|Chofer*|Conductor|Piloto|Motorista|Nombre Operador',
  driver_phone: 'driver_phone|Driver’s phone number|Teléfono del chofer|Cel. Operador',
  planned_load_at:
    'planned_load_at|Planned loading time|Fecha y Hora|Appointment|Appt.|Cita de Carga|Fecha (dd/mm/aaaa)|Data/Hora do Carregamento',
  timezone: 'Time zone|Zona horaria|Fuso horário',
  notes: 'Notes|Comments|Observaciones|Observações|Obs.',
};

test.each(Object.entries(HEADINGS))('headings for %s', (field, listed) => {
  const headings = listed.split('|');
  expect(headings.filter((heading) => senseOf(heading)?.field === field)).toEqual(headings);
});

test.each([
  '',
  '#',
  'No.',
  'Unidad',
  'No. Económico',
  'Cajas',
  'Carga',
  'Driver ID',
  'Teléfono',
  'Customer phone',
  'No. Cliente',
  'Zip code',
  'Appt #',
  'Cita de Descarga',
  'Delivery date',
  'Loading (min)',
  'Fecha (entrega)',
])('“%s” is none of our fields', (heading) => {
  expect(senseOf(heading)).toBeUndefined();
});
