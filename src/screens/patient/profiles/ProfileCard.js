import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import ProfileAvatar from '../../../components/profiles/ProfileAvatar';
import { selectUnsentEdit } from '../../../redux/selectors/profiles';
import { formatCalendarDate } from '../../../utils/dates';
import { formatFullName } from '../../../utils/names';

const SyncBadge = ({ edit }) => {
  const { t } = useTranslation('profiles');

  return edit.error ? (
    <Badge tone="danger" icon="alert-circle" label={t('rejected.title')} />
  ) : (
    <Badge tone="warning" icon="cloud-upload-outline" label={t('waiting')} />
  );
};

const ProfileCard = ({ profile }) => {
  const { t } = useTranslation('profiles');
  const navigation = useNavigation();
  const edit = useSelector(state => selectUnsentEdit(state, profile.id));
  const relationship = t(
    profile.relationship === 'self'
      ? 'me'
      : `relationship.${profile.relationship}`,
  );

  return (
    <Card
      onPress={() =>
        navigation.navigate('ProfileForm', { profileId: profile.id })
      }
    >
      <ListRow
        leading={<ProfileAvatar profile={profile} />}
        title={formatFullName(profile)}
        subtitle={`${relationship} · ${formatCalendarDate(profile.birthDate)}`}
        isClamped
        trailing={edit && <SyncBadge edit={edit} />}
        accessory={<Icon name="chevron-right" size={22} color="textMuted" />}
      />
    </Card>
  );
};

export default ProfileCard;
