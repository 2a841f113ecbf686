import type { Day } from './model.ts';

export interface Report {
  center_id: string;
  from: Day;
  to: Day;
}
