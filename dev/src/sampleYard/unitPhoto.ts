import sharp from 'sharp';
import { unitDrawing, type UnitLook } from './unitDrawing.ts';

const ANY_UNIT: UnitLook = {
  carrier: 'Fletes del Norte',
  unit_plate: 'NLE-201',
  seal_no: 'S-1001',
};

const taken = new Map<string, Promise<Buffer<ArrayBuffer>>>();

/** The drawing of a unit as a JPEG file, which is what a camera would give. */
export const unitPhoto = (look = ANY_UNIT) => {
  const drawing = unitDrawing(look);
  const photo = taken.get(drawing) ?? sharp(Buffer.from(drawing)).jpeg().toBuffer();
  taken.set(drawing, photo);
  return photo;
};
