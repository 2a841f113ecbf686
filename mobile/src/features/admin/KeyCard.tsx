import {
  dayAndClockText,
  dayText,
  keyState,
  keyWorks,
  localDay,
  type ApiKey,
  type Instant,
} from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Facts } from '../../components/Facts';
import { IconTile } from '../../components/IconTile';
import { RowWordsBeside } from '../../components/RowWords';
import { useYard } from '../../data/cache/useYard';
import { themedStyles } from '../../theme/themedStyles';
import { useAdminAction } from './adminQueries';
import { ACCESS_NAMES } from './keyAccess';

const END_LABELS = {
  active: 'Expires',
  expiring: 'Expires soon',
  expired: 'Expired',
  revoked: 'Revoked',
};

interface KeyCardProps {
  apiKey: ApiKey;
  now: Instant;
}

/** A key with its last use and its end, and the way to revoke it. */
export const KeyCard = ({ apiKey, now }: KeyCardProps) => {
  const styles = useStyles();
  const { timezone } = useYard().center;
  const state = keyState(apiKey, now);
  const [revoking, setRevoking] = useState(false);
  const { name, access, last_used_at, expires_at, revoked_at } = apiKey;
  const works = keyWorks(apiKey, now);

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.head}>
        <IconTile
          icon={access === 'board' ? 'tv-outline' : 'key-outline'}
          tone={works ? 'accent' : 'neutral'}
          size={36}
        />
        <RowWordsBeside title={name} detail={ACCESS_NAMES[access]}>
          {works && (
            <Button
              label="Revoke"
              aria-label={`Revoke ${name}`}
              variant="bare"
              tone="bad"
              size="small"
              onPress={() => setRevoking(true)}
            />
          )}
        </RowWordsBeside>
      </View>
      <Facts
        facts={[
          {
            label: 'Last used',
            value: last_used_at ? dayAndClockText(last_used_at, timezone) : 'Never',
          },
          {
            label: END_LABELS[state],
            value: dayText(localDay(revoked_at ?? expires_at, timezone)),
            tone: state === 'expiring' ? 'bad' : undefined,
          },
        ]}
      />
      {revoking && <RevokeDialog apiKey={apiKey} onClose={() => setRevoking(false)} />}
    </Card>
  );
};

const RevokeDialog = ({ apiKey, onClose }: { apiKey: ApiKey; onClose: () => void }) => {
  const revoke = useAdminAction(useYard().api.revokeKey, () => 'Key revoked');
  return (
    <Dialog
      title="Revoke this key?"
      message={`${apiKey.name} stops working at once, for good. What it recorded stays.`}
      confirmLabel="Revoke key"
      danger
      busy={revoke.isPending}
      error={revoke.error?.message}
      onConfirm={() => revoke.mutate(apiKey.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

const useStyles = themedStyles(({ space }) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
