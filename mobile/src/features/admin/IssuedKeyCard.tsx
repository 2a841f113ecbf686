import type { IssuedKey } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Field } from '../../components/form/Field';
import { InputBox } from '../../components/InputBox';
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
    <Field label="Token">
      {/* An input, so that a keyboard can copy it. Android cannot select from a read-only one. */}
      <InputBox
        aria-label="Token"
        value={token}
        multiline
        autoFocus
        selectTextOnFocus
        inputMode="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
    </Field>
    <Card>
      <Facts
        facts={[
          { label: 'Name', value: key.name },
          { label: 'Access', value: ACCESS_NAMES[key.access] },
          { label: 'Center id', value: key.center_id, wide: true },
        ]}
      />
    </Card>
  </>
);
