import { FIELD_NAMES, fieldValueText, type FieldChange } from '@outgate/domain';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';

/** One changed field, before and after. */
export const FieldChangeLine = ({ field, from, to }: FieldChange) => {
  const { timezone } = useYard().center;
  return (
    <Txt variant="small" tone="second" selectable>
      {FIELD_NAMES[field]}: {fieldValueText(field, from, timezone)} →{' '}
      <Txt variant="smallBold">{fieldValueText(field, to, timezone)}</Txt>
    </Txt>
  );
};
