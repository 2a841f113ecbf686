import { keyWorks, type IssuedKey } from '@outgate/domain';
import { useState } from 'react';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useLeaveQuestion } from '../../components/useLeaveGuard';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { useKeys } from '../../features/admin/adminQueries';
import { ExpiringKeysBanner } from '../../features/admin/ExpiringKeysBanner';
import { IssuedKeyCard } from '../../features/admin/IssuedKeyCard';
import { KeyCard } from '../../features/admin/KeyCard';
import { NewKeyDialog } from '../../features/admin/NewKeyDialog';
import { QueryFallback } from '../../features/admin/QueryFallback';

/** The keys of the center's programs and wall screens. A new key's token takes the list's place. */
export const AdminKeysScreen = () => {
  const { center } = useYard();
  const keys = useKeys();
  const now = useNow();
  const [adding, setAdding] = useState(false);
  const [issued, setIssued] = useState<IssuedKey | null>(null);
  const leaving = useLeaveQuestion(issued !== null, {
    title: 'Have you copied the token?',
    message: 'It is not shown again once you leave.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  });

  if (issued) {
    return (
      <Screen
        // Keyed, or the focus would go back to the footer, where one more Enter loses the token.
        key="issued"
        title="Your new key"
        subtitle={center.name}
        footer={<Button label="I have copied it" onPress={() => setIssued(null)} />}
      >
        <IssuedKeyCard issued={issued} />
        {leaving.dialog}
      </Screen>
    );
  }
  if (!keys.data) return <QueryFallback title="Keys" read={keys} />;

  const groups = [
    { title: 'Active', members: keys.data.filter((key) => keyWorks(key, now)) },
    { title: 'Revoked or expired', members: keys.data.filter((key) => !keyWorks(key, now)) },
  ].filter(({ members }) => members.length > 0);

  return (
    <Screen
      title="Keys"
      subtitle={center.name}
      footer={<Button label="New key" icon="add" onPress={() => setAdding(true)} />}
    >
      <ExpiringKeysBanner />
      {groups.map(({ title, members }) => (
        <Section key={title} title={title}>
          {members.map((key) => (
            <KeyCard key={key.id} apiKey={key} now={now} />
          ))}
        </Section>
      ))}
      {groups.length === 0 && (
        <Blank
          icon="key-outline"
          title="No keys yet"
          message="A key lets another program import trips or follow them. For a wall screen, sign in on its browser and choose “Use as a wall screen” in More."
        />
      )}
      {adding && <NewKeyDialog onMade={setIssued} onClose={() => setAdding(false)} />}
    </Screen>
  );
};
