import type { SearchedField, TripMatch } from '@outgate/domain';
import { IconLine } from '../../common/IconLine';

const NAMES: Record<SearchedField, string> = {
  code: 'code',
  unit_plate: 'plate',
  trailer_no: 'trailer',
  carrier: 'carrier',
  driver_name: 'driver',
  destination: 'destination',
  document_no: 'document number',
  seal_no: 'seal',
};

interface MatchedFieldsProps {
  trip: TripMatch;
}

/** Why a search found this trip. */
export const MatchedFields = ({ trip: { matched = [] } }: MatchedFieldsProps) =>
  matched.length > 0 && (
    <IconLine
      icon="search-outline"
      tone="main"
      variant="captionStrong"
      lines={3}
      text={`Matches ${matched.map((field) => NAMES[field]).join(', ')}`}
    />
  );
