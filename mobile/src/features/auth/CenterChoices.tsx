import type { Center } from '@outgate/domain';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { ListGroup, ListRow } from '../../components/ListRow';
import { chooseCenter } from '../../store/signedIn';
import { FORM_WOULD_BE_LOST, useUnsavedForms } from '../../store/unsavedForms';

interface CenterChoicesProps {
  centers: Center[];
}

/** Centers to work in. Tapping one opens its Board. */
export const CenterChoices = ({ centers }: CenterChoicesProps) => {
  const hasUnsavedForm = useUnsavedForms(Boolean);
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
          message={FORM_WOULD_BE_LOST}
          confirmLabel="Switch center"
          cancelLabel="Stay here"
          danger
          onConfirm={() => chooseCenter(wanted.id)}
          onClose={() => setWanted(undefined)}
        />
      )}
    </>
  );
};
