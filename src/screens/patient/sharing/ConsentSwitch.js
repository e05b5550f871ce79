import { useTranslation } from 'react-i18next';

import { useSaveConsentMutation } from '../../../api/sharing';
import SwitchRow from '../../../components/form/SwitchRow';
import { formatCalendarDate, getCalendarDate } from '../../../utils/dates';
import { isConnectionError } from '../../../utils/errors';
import { HEALTH_CATEGORIES } from '../../../utils/healthRecords';
import { showErrorToast } from '../../../utils/toasts';

/** Moves only once the server has the change, so it never shows a revocation that did not happen. */
const ConsentSwitch = ({ pharmacyId, category, grant }) => {
  const { t } = useTranslation('sharing');
  const [saveConsent, { isLoading }] = useSaveConsentMutation();
  const { icon, tone } = HEALTH_CATEGORIES[category];
  const statusText = grant
    ? t('sharedSince', {
        date: formatCalendarDate(getCalendarDate(grant.updatedAt)),
      })
    : t('notShared');

  const changeConsent = async granted => {
    const { error } = await saveConsent({
      body: { pharmacyId, category, granted },
    });
    if (error) {
      showErrorToast(isConnectionError(error) ? t('needsConnection') : error);
    }
  };

  return (
    <SwitchRow
      icon={icon}
      tone={tone}
      title={t(`categories.${category}`)}
      subtitle={isLoading ? t('saving') : statusText}
      value={Boolean(grant)}
      disabled={isLoading}
      onChange={changeConsent}
    />
  );
};

export default ConsentSwitch;
