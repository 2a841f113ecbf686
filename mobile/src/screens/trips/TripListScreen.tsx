import { STATUS_NAMES, TRIP_STATUSES, can, type TripStatus } from '@outgate/domain';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipRow, type Chip } from '../../components/ChipRow';
import { Screen } from '../../components/Screen';
import { CompactText } from '../../components/Txt';
import { useRefresh } from '../../components/useRefresh';
import { useYard } from '../../data/cache/useYard';
import { DayPassesButton } from '../../features/pdf/DayPassesDialog';
import { DayFilter } from '../../features/trips/list/DayFilter';
import { NO_FILTERS, readFilters } from '../../features/trips/list/tripFilters';
import { TripResults } from '../../features/trips/list/TripResults';
import { TripSearchBox } from '../../features/trips/list/TripSearchBox';
import { useTripSearch } from '../../features/trips/list/useTripSearch';
import { useTextScale } from '../../hooks/useTextScale';
import { useWideScreen } from '../../hooks/useWideScreen';
import type { ScreenProps } from '../../routes';
import { themedStyles } from '../../theme/themedStyles';

type Choice = TripStatus | 'flagged' | undefined;

const CHOICES: Chip<Choice>[] = [
  { value: undefined, label: 'All' },
  { value: 'flagged', label: 'Flagged', icon: 'flag-outline' },
  ...TRIP_STATUSES.map((status) => ({ value: status, label: STATUS_NAMES[status] })),
];

/** Every trip of the center. The filters live in the address, so they survive Back and a reload. */
export const TripListScreen = ({ navigation, route: { params } }: ScreenProps<'TripList'>) => {
  const styles = useStyles();
  const wide = useWideScreen();
  // Its icons and a few letters. With any less, the dates go beneath it.
  const searchWidth = 80 + 70 * useTextScale();
  const { user, center } = useYard();
  const filters = readFilters(params);
  const search = useTripSearch(filters);
  const refresh = useRefresh(search.reload);
  const plans = can(user.role, 'planTrips');
  const filtered = Object.values(filters).some(Boolean);

  const newTrip = plans && (
    <Button
      label="New trip"
      icon="add"
      size={wide ? 'small' : 'large'}
      onPress={() => navigation.navigate('NewTrip')}
      style={!wide && styles.floating}
    />
  );

  return (
    <Screen
      title="Trips"
      subtitle={center.name}
      wide={wide}
      scroll={false}
      actions={
        <>
          {plans && (
            <Button
              label="Import"
              variant="bare"
              size="small"
              onPress={() => navigation.navigate('TripImport')}
            />
          )}
          <DayPassesButton day={filters.from} />
          {wide && newTrip}
        </>
      }
    >
      <CompactText>
        <View style={styles.filters}>
          <View style={styles.searchRow}>
            <View style={[styles.search, { flexBasis: searchWidth }]}>
              <TripSearchBox search={params?.q} onSearch={(q) => navigation.setParams({ q })} />
            </View>
            <DayFilter {...filters} onChange={(days) => navigation.setParams(days)} />
          </View>
          <ChipRow<Choice>
            label="Show"
            options={CHOICES}
            value={filters.flagged ? 'flagged' : filters.status}
            onChange={(choice) =>
              navigation.setParams(
                choice === 'flagged'
                  ? { flagged: 'true', status: undefined }
                  : { flagged: undefined, status: choice },
              )
            }
          />
        </View>
      </CompactText>
      <TripResults
        // Another search starts from the top.
        key={JSON.stringify(filters)}
        search={search}
        refreshControl={refresh.pull}
        onShowFrom={(from) => navigation.setParams({ from })}
        onClearFilters={filtered ? () => navigation.setParams(NO_FILTERS) : undefined}
      />
      {!wide && newTrip}
    </Screen>
  );
};

const useStyles = themedStyles(({ shadow, space }) => ({
  filters: { gap: space.md, paddingHorizontal: space.lg, paddingTop: 2, paddingBottom: space.md },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, maxWidth: 720 },
  search: { flexGrow: 1 },
  floating: { position: 'absolute', right: space.lg, bottom: space.lg, boxShadow: shadow },
}));
