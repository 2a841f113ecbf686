import { eventName, mayRecord, type Role } from '@outgate/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../components/Banner';
import { Dialog } from '../components/Dialog';
import { useBoardTrip } from '../data/cache/useBoard';
import { dropDrafts, useDrafts, type Draft } from '../store/drafts';
import { centerOf, chooseCenter, useSession } from '../store/signedIn';
import { tabsFor } from './tabs';

const FORM_NAMES: Record<string, string> = {
  NewTrip: 'New trip',
  EditTrip: 'Edit',
  EventForm: 'Event',
  YardEventForm: 'Event with no trip',
  Billing: 'Billing',
  CorrectBilling: 'Billing correction',
  TripImport: 'Import',
  AdminThresholds: 'Change of thresholds',
  AdminPerson: 'Change to People',
};

const paramsOf = ({ screen }: Draft): { tripId?: string; typeKey?: string } => screen.params;

/** The first tab in which a role can open a draft's form, if any. */
const tabFor = (role: Role, draft: Draft) => {
  const { typeKey } = paramsOf(draft);
  if (typeKey && !mayRecord(role, typeKey)) return undefined;
  return tabsFor(role).find(({ screens }) =>
    screens.some(({ name }) => name === draft.screen.name),
  );
};

/** Tells a person of their latest draft, and leads back to it. */
export const DraftBanner = () => {
  const { user } = useSession();
  const draft = useDrafts((drafts) => drafts.find(({ ownerId }) => ownerId === user.id));
  return draft && <KeptDraft draft={draft} />;
};

const KeptDraft = ({ draft }: { draft: Draft }) => {
  const session = useSession();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const { tripId, typeKey } = paramsOf(draft);
  const code = useBoardTrip(tripId)?.code;
  const name = typeKey ? eventName(typeKey) : (FORM_NAMES[draft.screen.name] ?? 'A form');

  const wayBack = () => {
    const center = session.centers.find(({ id }) => id === draft.centerId);
    const tab = tabFor(session.user.role, draft);
    if (!center || !tab) {
      return { message: 'Your access changed. What you entered is kept for a day.' };
    }
    if (center !== centerOf(session)) {
      const action = { label: 'Switch center', onPress: () => chooseCenter(center.id) };
      return { message: `What you entered is kept in ${center.name}.`, action };
    }
    const { name: screen, params } = draft.screen;
    const open = CommonActions.navigate(tab.name, { screen, params, initial: false });
    const action = { label: 'Continue', onPress: () => navigation.dispatch(open) };
    return { message: 'What you entered is kept.', action };
  };

  const discard = () => {
    setAsking(false);
    dropDrafts((other) => other === draft);
  };

  return (
    <>
      <Banner
        icon="document-text"
        title={`${name}${code ? ` for ${code}` : ''} is not saved`}
        {...wayBack()}
        dismiss={{ label: 'Discard the unsaved form', onPress: () => setAsking(true) }}
      />
      <Dialog
        visible={asking}
        title="Discard the unsaved form?"
        message="What you entered there will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        danger
        onConfirm={discard}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
