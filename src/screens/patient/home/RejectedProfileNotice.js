import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import { selectRejectedEdits } from '../../../redux/selectors/profiles';

const RejectedProfileNotice = () => {
  const { t } = useTranslation('profiles');
  const navigation = useNavigation();
  const edit = useSelector(selectRejectedEdits).at(-1);
  if (!edit) {
    return null;
  }

  const { profileId, fields } = edit.payload;
  return (
    <Banner
      tone="danger"
      message={t('rejected.notice', { name: fields.firstName })}
      action={{
        label: t('rejected.review'),
        onPress: () => navigation.navigate('ProfileForm', { profileId }),
      }}
    />
  );
};

export default RejectedProfileNotice;
