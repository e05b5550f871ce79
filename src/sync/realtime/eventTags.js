import { notificationEventTags } from '../../api/notifications';
import { adviceEventTags } from '../../api/advice';
import { loyaltyEventTags } from '../../api/loyalty';
import { pharmacyEventTags } from '../../api/pharmacies';
import { prescriptionEventTags } from '../../api/prescriptions';
import { productEventTags } from '../../api/products';
import { profileEventTags } from '../../api/profiles';
import { reservationEventTags } from '../../api/reservations';

/** Maps each socket event type to a function from the event to the cache tags that it outdates. */
export const EVENT_TAGS = {
  ...notificationEventTags,
  ...adviceEventTags,
  ...loyaltyEventTags,
  ...pharmacyEventTags,
  ...prescriptionEventTags,
  ...productEventTags,
  ...profileEventTags,
  ...reservationEventTags,
};
