import { accountEventTags } from '../../api/account';
import { messagingEventTags } from '../../api/messaging';
import { notificationEventTags } from '../../api/notifications';
import { adviceEventTags } from '../../api/advice';
import { appointmentEventTags } from '../../api/appointments';
import { healthRecordEventTags } from '../../api/healthRecords';
import { loyaltyEventTags } from '../../api/loyalty';
import { pharmacyEventTags } from '../../api/pharmacies';
import { prescriptionEventTags } from '../../api/prescriptions';
import { productEventTags } from '../../api/products';
import { profileEventTags } from '../../api/profiles';
import { sharingEventTags } from '../../api/sharing';
import { reservationEventTags } from '../../api/reservations';

/** Maps each socket event type to a function from the event to the cache tags that it outdates. */
export const EVENT_TAGS = {
  ...accountEventTags,
  ...adviceEventTags,
  ...appointmentEventTags,
  ...healthRecordEventTags,
  ...loyaltyEventTags,
  ...messagingEventTags,
  ...notificationEventTags,
  ...pharmacyEventTags,
  ...prescriptionEventTags,
  ...productEventTags,
  ...profileEventTags,
  ...reservationEventTags,
  ...sharingEventTags,
};
