import type { Center } from '@outgate/domain';
import { ListGroup, ListRow } from '../../components/ListRow';
import { chooseCenter } from '../../store/signedIn';

interface CenterChoicesProps {
  centers: Center[];
}

/** Centers to work in. Tapping one opens its Board. */
export const CenterChoices = ({ centers }: CenterChoicesProps) => (
  <ListGroup>
    {centers.map(({ id, name, code }) => (
      <ListRow
        key={id}
        icon="business-outline"
        title={name}
        detail={code}
        onPress={() => chooseCenter(id)}
      />
    ))}
  </ListGroup>
);
