import { needsStillHereCheck, type UnitInside, type YardSetup } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { useInside } from '../../data/cache/useInside';
import { useNow } from '../../data/cache/useNow';
import { useYardSetup } from '../../data/cache/useYardSetup';
import { useQuickSave } from './useQuickSave';

interface StillHereBannerProps {
  /** The id of a cancelled trip, or of a visitor's entry. */
  unitId: string;
}

/** Asks about a unit whose exit may have been missed. */
export const StillHereBanner = ({ unitId }: StillHereBannerProps) => {
  const unit = useInside().units.find(({ id }) => id === unitId);
  const setup = useYardSetup().data;
  const inDoubt = useNow((now) => unit && needsStillHereCheck(unit, now));
  return inDoubt && unit && setup && <Question unit={unit} setup={setup} />;
};

const Question = ({ unit, setup }: { unit: UnitInside; setup: YardSetup }) => {
  const save = useQuickSave(setup);
  const { trip = null, unit_plate } = unit;
  const confirm = () => save(trip, 'yard:present', trip ? {} : { seen: { unit_plate } });
  return (
    <Banner
      icon="help-circle"
      title="Still here?"
      message="Nobody has recorded it for over 24 hours. If it has gone, record its exit."
      action={{ label: 'Yes, it is here', onPress: confirm }}
    />
  );
};
