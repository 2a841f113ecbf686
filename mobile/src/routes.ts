import type { Day, TripStatus } from '@outgate/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** `range` is a preset's key, and stands in place of the dates. */
export type ReportParams = Partial<
  Record<'center' | 'range' | 'from' | 'to' | 'carrier' | 'stage' | 'type', string>
>;

/**
 * Every signed-in screen and what it takes. Params are also its address, so any of them may arrive
 * as text that somebody typed.
 */
export type ScreenParams = {
  CenterPicker: undefined;
  Board: { show?: 'overdue' | 'late' | 'flagged' | 'inside'; status?: TripStatus } | undefined;
  /** `center` is a center's code. */
  Wall: { center?: string } | undefined;
  Docks: { show?: string } | undefined;
  TripList: { q?: string; status?: TripStatus; flagged?: 'true'; from?: Day; to?: Day } | undefined;
  TripImport: undefined;
  Capture: undefined;
  Reports: ReportParams | undefined;
  EventLog: ReportParams | undefined;
  More: undefined;
  Profile: undefined;
  SyncQueue: undefined;
  Admin: undefined;
  AdminDocks: undefined;
  AdminEventTypes: undefined;
  AdminThresholds: undefined;
  AdminPeople: undefined;
  /** With no `userId`, adds a person. */
  AdminPerson: { userId?: string } | undefined;
  AdminKeys: undefined;
  AdminLog: undefined;

  // In every tab's stack, so that Back returns to where the trip was opened from.
  TripDetail: { tripId: string };
  /** It starts from the trip `copyOf`, or from the visitor whose entry is `entryId`. */
  NewTrip: { copyOf?: string; entryId?: string } | undefined;
  EditTrip: { tripId: string };
  /** With no `typeKey`, the form for "other" events. It starts with `seal` and `time` filled in. */
  EventForm: { tripId: string; typeKey?: string; seal?: string; time?: string };
  Billing: { tripId: string };
  CorrectBilling: { tripId: string };
  /** An event with no trip, such as a visitor's entry. It may still be queued. */
  YardEvent: { eventId: string };
  /** With no `visitor`, the form for an "other" event with no trip. */
  YardEventForm: { visitor?: 'entry' | 'exit'; plate?: string; driver?: string } | undefined;
};

export type ScreenName = keyof ScreenParams;

export type TabName = 'BoardTab' | 'TripsTab' | 'CaptureTab' | 'ReportsTab' | 'MoreTab';

export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams> | undefined>;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  ScreenParams & TabParams,
  Name
>;

/** Navigates within the current tab's stack, or to another tab by its name. */
export const useYardNavigation = () =>
  useNavigation<NativeStackNavigationProp<ScreenParams & TabParams>>();

/** Opens the Sync queue from any tab, with More beneath it. */
export const useOpenSyncQueue = () => {
  const navigation = useYardNavigation();
  return () => navigation.navigate('MoreTab', { screen: 'SyncQueue', initial: false });
};
