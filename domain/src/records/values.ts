import * as z from 'zod';

export const id = z.guid();
export const text = z.string();
export const instant = z.iso.datetime();
export const day = z.iso.date();
