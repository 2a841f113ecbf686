import { AdminDocksScreen } from '../screens/admin/AdminDocksScreen';
import { AdminEventTypesScreen } from '../screens/admin/AdminEventTypesScreen';
import { AdminKeysScreen } from '../screens/admin/AdminKeysScreen';
import { AdminLogScreen } from '../screens/admin/AdminLogScreen';
import { AdminPeopleScreen } from '../screens/admin/AdminPeopleScreen';
import { AdminPersonScreen } from '../screens/admin/AdminPersonScreen';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { AdminThresholdsScreen } from '../screens/admin/AdminThresholdsScreen';
import { CenterPickerScreen } from '../screens/auth/CenterPickerScreen';
import { DocksScreen } from '../screens/board/DocksScreen';
import { WallScreen } from '../screens/board/WallScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { EventFormScreen } from '../screens/capture/EventFormScreen';
import { YardEventFormScreen } from '../screens/capture/YardEventFormScreen';
import { YardEventScreen } from '../screens/capture/YardEventScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ProfileScreen } from '../screens/more/ProfileScreen';
import { SyncQueueScreen } from '../screens/more/SyncQueueScreen';
import { EventLogScreen } from '../screens/reports/EventLogScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { BillingScreen } from '../screens/trips/BillingScreen';
import { CorrectBillingScreen } from '../screens/trips/CorrectBillingScreen';
import { EditTripScreen } from '../screens/trips/EditTripScreen';
import { NewTripScreen } from '../screens/trips/NewTripScreen';
import { TripDetailScreen } from '../screens/trips/TripDetailScreen';
import { TripImportScreen } from '../screens/trips/TripImportScreen';
import { TripListScreen } from '../screens/trips/TripListScreen';

export { SetupPrompts } from '../features/admin/SetupPrompts';

/** Every signed-in screen but Board. A browser fetches these as one file, once Board is up. */
export const lazyScreens = {
  CenterPicker: CenterPickerScreen,
  Docks: DocksScreen,
  Wall: WallScreen,
  TripList: TripListScreen,
  TripImport: TripImportScreen,
  TripDetail: TripDetailScreen,
  NewTrip: NewTripScreen,
  EditTrip: EditTripScreen,
  Billing: BillingScreen,
  CorrectBilling: CorrectBillingScreen,
  Capture: CaptureScreen,
  EventForm: EventFormScreen,
  YardEvent: YardEventScreen,
  YardEventForm: YardEventFormScreen,
  Reports: ReportsScreen,
  EventLog: EventLogScreen,
  More: MoreScreen,
  Profile: ProfileScreen,
  SyncQueue: SyncQueueScreen,
  Admin: AdminScreen,
  AdminDocks: AdminDocksScreen,
  AdminEventTypes: AdminEventTypesScreen,
  AdminThresholds: AdminThresholdsScreen,
  AdminPeople: AdminPeopleScreen,
  AdminPerson: AdminPersonScreen,
  AdminKeys: AdminKeysScreen,
  AdminLog: AdminLogScreen,
};
