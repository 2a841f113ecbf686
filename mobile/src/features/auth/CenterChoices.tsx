import type { Center } from '@outgate/domain';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { ListGroup, ListRow } from '../../components/ListRow';
import { centerOf, chooseCenter, useSession } from '../../store/signedIn';
import { useUnsavedForms } from '../../store/unsavedForms';

interface CenterChoicesProps {
  centers: Center[];
}

/** Centers to work in. Tapping one opens its Board. */
export const CenterChoices = ({ centers }: CenterChoicesProps) => {
  const isSwitching = centerOf(useSession()) !== undefined;
  const hasUnsavedForm = useUnsavedForms(Boolean) && isSwitching;
  const [wanted, setWanted] = useState<Center>();
  return (
    <>
      <ListGroup>
        {centers.map((center) => (
          <ListRow
            key={center.id}
            icon="business-outline"
            title={center.name}
            detail={center.code}
            onPress={() => (hasUnsavedForm ? setWanted(center) : chooseCenter(center.id))}
          />
        ))}
      </ListGroup>
      {wanted && (
        <Dialog
          title="Leave without saving?"
          message="A form is not saved. It is kept for a day, in the center where you began it."
          confirmLabel="Switch center"
          cancelLabel="Stay here"
          onConfirm={() => chooseCenter(wanted.id)}
          onClose={() => setWanted(undefined)}
        />
      )}
    </>
  );
};
