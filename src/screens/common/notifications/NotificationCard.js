import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii } from '../../../styles/metrics';
import { notificationPressed } from '../../../sync/notifications';
import { formatDayAndTime } from '../../../utils/dates';
import { CATEGORY_APPEARANCE } from './categoryAppearance';
import useFontScale from '../../../hooks/useFontScale';

const NotificationCard = ({ notification }) => {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { isLargeText } = useFontScale();
  const dispatch = useDispatch();
  const { category, text, isRead } = notification;
  const { icon, tone } = CATEGORY_APPEARANCE[category];
  const time = formatDayAndTime(notification.createdAt);

  return (
    <Card
      accessibilityLabel={t(isRead ? 'readLabel' : 'unreadLabel', {
        text,
        time,
      })}
      onPress={() => dispatch(notificationPressed(notification))}
      style={styles.card}
    >
      {!isLargeText && (
        <IconTile icon={icon} tone={isRead ? 'neutral' : tone} />
      )}
      <View style={styles.texts}>
        <AppText variant={isRead ? 'body' : 'bodyStrong'}>{text}</AppText>
        <AppText variant="secondary" color="textMuted">
          {t(`categories.${category}.title`)} · {time}
        </AppText>
      </View>
      {!isRead && <View style={styles.unreadDot} />}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

export default NotificationCard;
