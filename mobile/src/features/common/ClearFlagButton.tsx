import { can, type Flag } from '@outgate/domain';
import { reasonSchema } from '@outgate/domain/schemas';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useYard } from '../../data/cache/useYard';
import { ReasonDialog, type ReasonDialogProps } from './ReasonDialog';

interface ClearFlagButtonProps extends Pick<ReasonDialogProps, 'send'> {
  flag: Flag;
}

/** Lets Traffic or a supervisor clear a flag that the server holds, with a reason. */
export const ClearFlagButton = ({ flag: { title }, send }: ClearFlagButtonProps) => {
  const { user } = useYard();
  const [asking, setAsking] = useState(false);
  if (!can(user.role, 'clearFlags')) return null;

  return (
    <>
      <Button
        label="Clear flag"
        aria-label={`Clear flag: ${title}`}
        icon="checkmark"
        variant="outline"
        size="small"
        onPress={() => setAsking(true)}
        style={styles.button}
      />
      {asking && (
        <ReasonDialog
          title={`Clear “${title}”?`}
          message="Say how it was dealt with. The event stays on record, with your reason."
          confirmLabel="Clear flag"
          cancelLabel="Keep flag"
          schema={reasonSchema}
          what="Clearing a flag"
          send={send}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ button: { alignSelf: 'flex-end' } });
