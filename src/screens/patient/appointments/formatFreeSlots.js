import i18n from '../../../i18n';

export const formatFreeSlots = count =>
  count > 0
    ? i18n.t('appointments:slots.freeCount', { count })
    : i18n.t('appointments:slots.full');
