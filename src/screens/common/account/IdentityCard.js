import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ProfileAvatar from '../../../components/profiles/ProfileAvatar';
import { selectSelfProfile } from '../../../redux/selectors/profiles';
import { spacing } from '../../../styles/metrics';
import { formatFullName } from '../../../utils/names';
import ClampedText from '../../../components/ClampedText';
import useFontScale from '../../../hooks/useFontScale';

const IdentityCard = ({ user }) => {
  const person = useSelector(selectSelfProfile) ?? user;
  const { isLargeText } = useFontScale();
  const name = formatFullName(person);

  return (
    <Card accessible style={!isLargeText && styles.card}>
      <ProfileAvatar profile={person} size={60} />
      <View style={styles.texts}>
        {name ? <ClampedText variant="title">{name}</ClampedText> : null}
        <AppText
          variant={name ? 'secondary' : 'bodyStrong'}
          color={name ? 'textMuted' : 'text'}
        >
          {user.email}
        </AppText>
        {user.pharmacyName ? (
          <Badge
            tone="primary"
            icon="storefront-outline"
            label={user.pharmacyName}
            style={styles.badge}
          />
        ) : null}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  badge: { marginTop: spacing.sm },
});

export default IdentityCard;
