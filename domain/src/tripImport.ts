/** What the person has said about a file that could be read more than one way. */
export interface ImportAnswers {
  date_order?: 'day_first' | 'month_first';
}

export interface ImportReading {
  rows: { line: number; outcome: 'new' | 'exists' | 'invalid'; problem?: string }[];
}
