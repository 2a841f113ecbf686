import { zodResolver } from '@hookform/resolvers/zod';
import {
  centerChanges,
  ROLE_NAMES,
  ROLES,
  supervisesAllOf,
  tidyEmail,
  type AddedPerson,
  type Role,
  type User,
} from '@outgate/domain';
import { newUserSchema, type NewUser } from '@outgate/domain/schemas';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { useSaveAndLeave } from '../../components/form/useSaveAndLeave';
import { Screen } from '../../components/Screen';
import { useYard } from '../../data/cache/useYard';
import { useDraftState } from '../../hooks/useDraft';
import { useAdminAction, type Announcement } from './adminQueries';
import { CentersField } from './CentersField';
import { changesTo } from './changesTo';
import { PersonAccess } from './PersonAccess';
import { useFollowStored } from './useFollowStored';

const ROLE_CHOICES = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));

const ROLE_HINTS: Record<Role, string> = {
  traffic: 'Creates, bills and cancels trips, and reads reports.',
  operations: 'Records arrival, loading and departure at the gate and docks.',
  supervisor: 'Can do everything, Admin included.',
};

const outcomeOf = ({ name, active, added, invited }: AddedPerson): Announcement => {
  if (!active) return [`${name} is here, but deactivated`, 'Restore them to let them sign in.'];
  if (!added) return [`${name} was already here`, 'Nothing changed, and no mail was sent.'];
  if (!invited) return [`${name} added, but no mail has gone`, 'Tell them where to sign in.'];
  return `${name} added`;
};

interface PersonFormProps {
  /** With none, adds a person. */
  person?: User;
  onDone: () => void;
}

/** Adds a person, or edits one and their access. */
export const PersonForm = ({ person, onDone }: PersonFormProps) => {
  const { api, center, user } = useYard();
  const [opened, setOpened] = useDraftState('opened', person);
  const form = useForm<NewUser>({
    resolver: zodResolver(newUserSchema),
    defaultValues: opened ?? {
      external_subject: '',
      name: '',
      role: 'operations',
      center_ids: [center.id],
    },
  });
  const editable = !person || supervisesAllOf(user, person);

  const edit = async (before: User, { name, role, center_ids }: NewUser) => {
    const saved = await api.editUser(before.id, {
      ...changesTo(before, { name, role }),
      ...centerChanges(before.center_ids, center_ids),
    });
    return `${saved.name} saved`;
  };
  const saving = useAdminAction(
    (fields: NewUser) => (opened ? edit(opened, fields) : api.addUser(fields).then(outcomeOf)),
    (outcome) => outcome,
  );
  const { footer } = useSaveAndLeave(person ? 'Save' : 'Add and invite', { form, saving }, onDone);
  useFollowStored(form, person, setOpened);

  return (
    <Screen
      title={person?.name ?? 'Add person'}
      subtitle={person?.external_subject ?? center.name}
      footer={editable && footer}
    >
      {person?.active === false && (
        <Banner icon="ban" message={`${person.name} is deactivated and cannot sign in.`} />
      )}
      {!person && (
        <TextField
          control={form.control}
          name="external_subject"
          label="Work email"
          required
          inputMode="email"
          autoCapitalize="none"
          tidy={tidyEmail}
          hint="They get a mail that says where to sign in."
        />
      )}
      {editable ? (
        <PersonFields control={form.control} />
      ) : (
        <Banner
          message={`${person.name} also works in a center that you do not supervise, so you can only remove them from yours.`}
        />
      )}
      {person && <PersonAccess person={person} onRemoved={onDone} />}
    </Screen>
  );
};

const PersonFields = ({ control }: { control: Control<NewUser> }) => {
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <TextField control={control} name="name" label="Name" required autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="role"
        label="Role"
        required
        options={ROLE_CHOICES}
        hint={ROLE_HINTS[role]}
      />
      <CentersField control={control} />
    </>
  );
};
