import TodayScreen from '../../screens/patient/doses/TodayScreen';
import HealthRecordFormScreen from '../../screens/patient/health/HealthRecordFormScreen';
import AccessLogScreen from '../../screens/patient/sharing/AccessLogScreen';
import ConsentHistoryScreen from '../../screens/patient/sharing/ConsentHistoryScreen';
import SharingScreen from '../../screens/patient/sharing/SharingScreen';

export const healthRoutes = {
  patient: {
    AccessLog: AccessLogScreen,
    ConsentHistory: ConsentHistoryScreen,
    HealthRecordForm: HealthRecordFormScreen,
    Sharing: SharingScreen,
    Today: TodayScreen,
  },
  notifications: {
    dose_reminder: () => ({ name: 'Today' }),
  },
};
