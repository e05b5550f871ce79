import { messagingEventTags } from '../../api/messaging';
import { notificationEventTags } from '../../api/notifications';
import { adviceEventTags } from '../../api/advice';
import { appointmentEventTags } from '../../api/appointments';
import { healthRecordEventTags } from '../../api/healthRecords';
import { pharmacyEventTags } from '../../api/pharmacies';
import { prescriptionEventTags } from '../../api/prescriptions';
import { profileEventTags } from '../../api/profiles';
import { sharingEventTags } from '../../api/sharing';

/** Maps each socket event type to a function from the event to the cache tags that it outdates. */
export const EVENT_TAGS = {
  ...messagingEventTags,
  ...notificationEventTags,
  ...adviceEventTags,
  ...appointmentEventTags,
  ...healthRecordEventTags,
  ...pharmacyEventTags,
  ...prescriptionEventTags,
  ...profileEventTags,
  ...sharingEventTags,
};
