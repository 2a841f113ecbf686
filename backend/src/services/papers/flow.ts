import {
  drawRule,
  heightOf,
  INK,
  PAGE,
  write,
  writeLabel,
  type Lettering,
  type Paper,
} from './paper.ts';

/** The column in which a record flows down its pages, from `paper.y`. */
export const COLUMN = { x: 44, width: PAGE.width - 88 };

/** Starts a new page, unless this much still fits on the current one. */
export const makeRoom = (paper: Paper, height: number) => {
  if (paper.y + height > paper.page.maxY()) paper.addPage();
  return paper.y;
};

export const startSection = (paper: Paper, title: string) => {
  paper.y += 14;
  const y = makeRoom(paper, 80);
  write(paper, title, { size: 12, font: 'heavy' }, { ...COLUMN, y });
  drawRule(paper, { ...COLUMN, y: y + 20 });
  paper.y = y + 30;
};

export interface Fact {
  label: string;
  value: string | number | null | undefined;
  ink?: string;
  /** A quieter line beneath. */
  detail?: string;
}

const GUTTER = 12;

/** A row of labelled values, in columns of equal width. */
export const drawFacts = (paper: Paper, facts: Fact[]) => {
  const width = (COLUMN.width + GUTTER) / facts.length - GUTTER;
  const lettering: Lettering = { size: 10.5, font: 'bold' };
  const textOf = ({ value }: Fact) => String(value ?? '—');
  const tallest = Math.max(...facts.map((fact) => heightOf(paper, textOf(fact), lettering, width)));
  // One long text may run on to the next page. Columns side by side may not.
  const y = makeRoom(paper, 36 + (facts.length > 1 ? tallest : 0));

  const ends = facts.map((fact, index) => {
    const column = { x: COLUMN.x + index * (width + GUTTER), width };
    writeLabel(paper, fact.label, { ...column, y });
    const end = write(
      paper,
      textOf(fact),
      { ...lettering, ink: fact.ink },
      { ...column, y: y + 11 },
    );
    return fact.detail
      ? write(
          paper,
          fact.detail,
          { size: 8, ink: fact.ink ?? INK.second },
          { ...column, y: end + 1 },
        )
      : end;
  });
  paper.y = Math.max(...ends) + 11;
};
