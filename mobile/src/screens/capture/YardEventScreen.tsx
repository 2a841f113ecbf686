import { Blank } from '../../components/Blank';
import { Screen } from '../../components/Screen';

/** One event with no trip. */
export const YardEventScreen = () => (
  <Screen title="Event">
    <Blank
      icon="search-outline"
      title="Event not found"
      message="The link may be wrong, or for a center that you do not work in."
    />
  </Screen>
);
