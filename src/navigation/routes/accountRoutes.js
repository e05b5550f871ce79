import LegalTextScreen from '../../screens/auth/LegalTextScreen';
import AccountScreen from '../../screens/common/account/AccountScreen';
import ChangePasswordScreen from '../../screens/common/account/ChangePasswordScreen';
import DeleteAccountScreen from '../../screens/common/account/DeleteAccountScreen';
import DevicesScreen from '../../screens/common/account/DevicesScreen';
import ExportDataScreen from '../../screens/common/account/ExportDataScreen';
import NotificationSettingsScreen from '../../screens/common/notifications/NotificationSettingsScreen';
import NotificationsScreen from '../../screens/common/notifications/NotificationsScreen';
import ProfileFormScreen from '../../screens/patient/profiles/ProfileFormScreen';
import ProfilesScreen from '../../screens/patient/profiles/ProfilesScreen';

const commonRoutes = {
  Account: AccountScreen,
  ChangePassword: ChangePasswordScreen,
  Devices: DevicesScreen,
  ExportData: ExportDataScreen,
  // React Navigation would keep a route open across a sign-out if both stacks had its name.
  LegalDocument: LegalTextScreen,
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
};

export const accountRoutes = {
  patient: {
    ...commonRoutes,
    DeleteAccount: DeleteAccountScreen,
    ProfileForm: ProfileFormScreen,
    Profiles: ProfilesScreen,
  },
  staff: commonRoutes,
};
