import type { ComponentProps } from 'react';
import { PlanAheadOffer } from './PlanAhead';
import { SetupChecklist } from './SetupChecklist';

/** What Board asks a supervisor to set up. */
export const SetupPrompts = (offer: ComponentProps<typeof PlanAheadOffer>) => (
  <>
    <SetupChecklist />
    <PlanAheadOffer {...offer} />
  </>
);
