import { STATUS_NAMES, differences, fieldValueText } from '@outgate/domain';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Txt } from '../../../components/Txt';
import { useYard } from '../../yard/useYard';
import { FieldChangeLine } from '../FieldChangeLine';
import type { EditConflict } from './useTripEdit';
import { planOf } from './useTripForm';

interface ConflictDialogProps extends EditConflict {
  onSave: () => void;
  onClose: () => void;
}

/** Shows what others did to a trip while its form was open, before this person saves over it. */
export const ConflictDialog = ({ seen, latest, mine, onSave, onClose }: ConflictDialogProps) => {
  const { timezone } = useYard().center;
  const since = latest.changes.filter(({ revision }) => revision > seen.revision);
  const editors = [...new Set(since.map((change) => change.made_by_name))];
  const news = [
    editors.length > 0 && `${editors.join(' and ')} edited it while you had it open.`,
    latest.trip.status !== seen.status && `It is now ${STATUS_NAMES[latest.trip.status]}.`,
    'Your changes are still in the form, and are not saved yet.',
  ];

  return (
    <Dialog
      title="This trip has changed"
      message={news.filter(Boolean).join(' ')}
      confirmLabel="Save my changes"
      cancelLabel="Keep editing"
      onConfirm={() => {
        onClose();
        onSave();
      }}
      onClose={onClose}
    >
      {differences(seen, planOf(latest.trip)).map((theirs) => {
        const clash = mine.find(({ field, to }) => field === theirs.field && to !== theirs.to);
        return (
          <Card key={theirs.field} variant="quiet">
            <FieldChangeLine {...theirs} />
            {clash && (
              <Txt variant="smallBold" tone="accent">
                Yours will replace it: {fieldValueText(clash.field, clash.to, timezone)}
              </Txt>
            )}
          </Card>
        );
      })}
    </Dialog>
  );
};
