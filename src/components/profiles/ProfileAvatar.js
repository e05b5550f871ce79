import Avatar from '../Avatar';

const ProfileAvatar = ({ profile, size }) => (
  <Avatar
    firstName={profile.firstName}
    lastName={profile.lastName}
    colorKey={profile.firstName}
    size={size}
  />
);

export default ProfileAvatar;
