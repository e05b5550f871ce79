import { useTranslation } from 'react-i18next';

import { formatShortName } from '../../utils/profiles';
import ChipGroup from '../ChipGroup';

/** Selects a profile id. With `includesEveryone`, a first chip selects null. */
const ProfileChips = ({
  profiles,
  value,
  onChange,
  includesEveryone = false,
}) => {
  const { t } = useTranslation('profiles');
  const options = profiles.map(profile => ({
    value: profile.id,
    label: formatShortName(profile),
  }));

  return (
    <ChipGroup
      options={
        includesEveryone
          ? [{ value: null, label: t('everyone') }, ...options]
          : options
      }
      value={value}
      onChange={onChange}
    />
  );
};

export default ProfileChips;
