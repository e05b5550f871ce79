import { useTranslation } from 'react-i18next';

import { useCountStaffThreadsQuery } from '../api/messaging';
import StaffThreadListScreen from '../screens/staff/messaging/StaffThreadListScreen';
import AgendaScreen from '../screens/staff/agenda/AgendaScreen';
import { useCountStaffReservationsQuery } from '../api/reservations';
import StaffInboxScreen from '../screens/staff/prescriptions/StaffInboxScreen';
import StaffPharmacyScreen from '../screens/staff/pharmacy/StaffPharmacyScreen';
import StaffReservationListScreen from '../screens/staff/reservations/StaffReservationListScreen';
import ScreenTabs from './ScreenTabs';
import useNotificationPress from './useNotificationPress';
import { useCountStaffPrescriptionsQuery } from '../api/staffPrescriptions';

const StaffTabs = () => {
  const { t } = useTranslation();
  const { data: prescriptionCounts } = useCountStaffPrescriptionsQuery();
  const { data: threadCounts } = useCountStaffThreadsQuery();
  const { data: reservationCounts } = useCountStaffReservationsQuery();
  useNotificationPress();

  return (
    <ScreenTabs
      tabs={[
        {
          name: 'StaffInbox',
          component: StaffInboxScreen,
          title: t('staffPrescriptions:inbox.title'),
          icon: 'inbox-arrow-down-outline',
          selectedIcon: 'inbox-arrow-down',
          tabBarBadge: prescriptionCounts?.sent,
        },
        {
          name: 'Agenda',
          component: AgendaScreen,
          title: t('agenda:title'),
          icon: 'calendar-month-outline',
          selectedIcon: 'calendar-month',
        },
        {
          name: 'StaffReservations',
          component: StaffReservationListScreen,
          title: t('reservations:title'),
          icon: 'shopping-outline',
          selectedIcon: 'shopping',
          tabBarBadge: reservationCounts?.requested,
        },
        {
          name: 'StaffMessages',
          component: StaffThreadListScreen,
          title: t('messaging:title'),
          icon: 'message-text-outline',
          selectedIcon: 'message-text',
          tabBarBadge: threadCounts?.needsReply,
        },
        {
          name: 'StaffPharmacy',
          component: StaffPharmacyScreen,
          title: t('pharmacies:staff.title'),
          icon: 'storefront-outline',
          selectedIcon: 'storefront',
        },
      ]}
    />
  );
};

export default StaffTabs;
