import type { User } from '@outgate/domain';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useYard } from '../../data/cache/useYard';
import { accessSteps, type AccessStep } from './accessSteps';
import { useAdminAction } from './adminQueries';

interface PersonAccessProps {
  person: User;
  onRemoved: () => void;
}

/** What can be done about a person's access. Each step says what will follow before it is taken. */
export const PersonAccess = ({ person, onRemoved }: PersonAccessProps) => {
  const steps = accessSteps(useYard(), person);
  const [asked, setAsked] = useState<AccessStep | null>(null);
  const take = useAdminAction(
    ({ run, done }: AccessStep) => run().then(() => done),
    (done) => done,
  );

  const close = () => {
    setAsked(null);
    take.reset();
  };

  const confirm = (step: AccessStep) =>
    take.mutate(step, {
      onSuccess: () => {
        close();
        if (step.removes) onRemoved();
      },
    });

  return (
    <Section title="Access">
      <ListGroup>
        {steps.map((step) => (
          <ListRow
            key={step.title}
            title={step.title}
            detail={step.detail}
            icon={step.icon}
            danger={step.danger}
            onPress={() => setAsked(step)}
          />
        ))}
      </ListGroup>
      {asked && (
        <Dialog
          title={`${asked.title}?`}
          message={asked.consequence}
          confirmLabel={asked.confirmLabel}
          danger={asked.danger}
          busy={take.isPending}
          error={take.error?.message}
          onConfirm={() => confirm(asked)}
          onClose={close}
        />
      )}
    </Section>
  );
};
