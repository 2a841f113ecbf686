import type { IssuedKey } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { ACCESS_NAMES } from './keyAccess';

interface IssuedKeyCardProps {
  issued: IssuedKey;
}

/** What a program needs of a key that has just been made. */
export const IssuedKeyCard = ({ issued: { key, token } }: IssuedKeyCardProps) => (
  <>
    <Banner
      icon="key"
      title="Copy the token now"
      message="It is shown only this once. Keep it like a password: anyone who has it can act as this key."
    />
    <Card>
      <Facts
        facts={[
          { label: 'Name', value: key.name },
          { label: 'Access', value: ACCESS_NAMES[key.access] },
          { label: 'Token', value: token, wide: true, tone: 'accent' },
          { label: 'Center id', value: key.center_id, wide: true },
        ]}
      />
    </Card>
  </>
);
