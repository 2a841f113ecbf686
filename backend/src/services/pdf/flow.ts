import {
  drawRule,
  heightOf,
  COLORS,
  PAGE,
  write,
  writeLabel,
  type TextStyle,
  type PdfDocument,
} from './document.ts';

/** The column in which a record flows down its pages, from `doc.y`. */
export const COLUMN = { x: 44, width: PAGE.width - 88 };

/** Starts a new page, unless this much still fits on the current one. */
export const makeRoom = (doc: PdfDocument, height: number) => {
  if (doc.y + height > doc.page.maxY()) doc.addPage();
  return doc.y;
};

export const startSection = (doc: PdfDocument, title: string) => {
  doc.y += 14;
  const y = makeRoom(doc, 80);
  write(doc, title, { size: 12, font: 'heavy' }, { ...COLUMN, y });
  drawRule(doc, { ...COLUMN, y: y + 20 });
  doc.y = y + 30;
};

export interface Fact {
  label: string;
  value: string | number | null | undefined;
  color?: string;
  /** A secondary line beneath the value. */
  detail?: string;
}

const GUTTER = 12;

/** A row of labelled values, in columns of equal width. */
export const drawFacts = (doc: PdfDocument, facts: Fact[]) => {
  const width = (COLUMN.width + GUTTER) / facts.length - GUTTER;
  const style: TextStyle = { size: 10.5, font: 'bold' };
  const textOf = ({ value }: Fact) => String(value ?? '—');
  const tallest = Math.max(...facts.map((fact) => heightOf(doc, textOf(fact), style, width)));
  // One long text may run on to the next page. Columns side by side may not.
  const y = makeRoom(doc, 36 + (facts.length > 1 ? tallest : 0));

  const ends = facts.map((fact, index) => {
    const column = { x: COLUMN.x + index * (width + GUTTER), width };
    writeLabel(doc, fact.label, { ...column, y });
    const end = write(doc, textOf(fact), { ...style, color: fact.color }, { ...column, y: y + 11 });
    return fact.detail
      ? write(
          doc,
          fact.detail,
          { size: 8, color: fact.color ?? COLORS.second },
          { ...column, y: end + 1 },
        )
      : end;
  });
  doc.y = Math.max(...ends) + 11;
};
