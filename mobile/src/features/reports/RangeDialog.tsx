import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, type Period } from '@outgate/domain';
import { reportRangeSchema, type ReportRange } from '@outgate/domain/schemas';
import { useForm } from 'react-hook-form';
import { Dialog } from '../../components/Dialog';
import { DateField } from '../../components/form/DateField';

interface RangeDialogProps {
  range: ReportRange;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

/** Asks for a first and a last day. */
export const RangeDialog = ({ range, onChoose, onClose }: RangeDialogProps) => {
  const { control, handleSubmit } = useForm({
    defaultValues: range,
    resolver: zodResolver(reportRangeSchema),
  });
  return (
    <Dialog
      title="Choose dates"
      message={`Up to ${LIMITS.reportDays} days, both ends included.`}
      confirmLabel="Run report"
      onConfirm={handleSubmit(onChoose)}
      onClose={onClose}
    >
      <DateField control={control} name="from" label="From" required />
      <DateField control={control} name="to" label="To" required />
    </Dialog>
  );
};
