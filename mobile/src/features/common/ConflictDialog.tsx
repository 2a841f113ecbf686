import { fieldValueText, type FieldChange, type TripChange } from '@outgate/domain';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { FieldChangeLine } from './FieldChangeLine';

/** What others did while a form was open. */
export interface EditConflict {
  /** Their edits or corrections. */
  changes: TripChange[];
  /** A sentence on whatever else happened. */
  news: string | false;
  theirs: FieldChange[];
  mine: FieldChange[];
}

interface ConflictDialogProps {
  title: string;
  conflict: EditConflict;
  onSave: () => void;
  onClose: () => void;
}

/** Shows what others did to a trip or its billing, before this person saves over it. */
export const ConflictDialog = ({ title, conflict, onSave, onClose }: ConflictDialogProps) => {
  const { timezone } = useYard().center;
  const editors = [...new Set(conflict.changes.map((change) => change.made_by_name))];
  const news = [
    editors.length > 0 && `${editors.join(' and ')} edited it while you had it open.`,
    conflict.news,
    'Your changes are still in the form, and are not saved yet.',
  ];

  return (
    <Dialog
      title={title}
      message={news.filter(Boolean).join(' ')}
      confirmLabel="Save my changes"
      cancelLabel="Keep editing"
      onConfirm={() => {
        onClose();
        onSave();
      }}
      onClose={onClose}
    >
      {conflict.theirs.map((theirs) => {
        const clash = conflict.mine.find(
          ({ field, to }) => field === theirs.field && to !== theirs.to,
        );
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
