import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CountBadge from '../../../components/CountBadge';
import { spacing } from '../../../styles/metrics';
import { formatDay, formatTime } from '../../../utils/dates';
import ClampedText from '../../../components/ClampedText';
import useFontScale from '../../../hooks/useFontScale';

/** `ownSideName` starts the preview when the last message is from the reader's side. */
const ThreadCard = ({
  thread: { preview, unreadCount, lastMessageAt },
  leading,
  title,
  ownSideName,
  badge,
  onPress,
}) => {
  const { t } = useTranslation('messaging');
  const { isLargeText } = useFontScale();
  const time = isToday(lastMessageAt)
    ? formatTime(lastMessageAt)
    : formatDay(lastMessageAt);
  const text = preview ?? t('photo');
  const summary = ownSideName
    ? t('list.ownPreview', { name: ownSideName, text })
    : text;
  const isUnread = unreadCount > 0;

  return (
    <Card
      accessibilityLabel={[
        title,
        isUnread && t('unreadCount', { count: unreadCount }),
        summary,
        time,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      {!isLargeText && leading}
      <View style={styles.content}>
        <View style={!isLargeText && styles.titleRow}>
          <ClampedText variant="bodyStrong" style={!isLargeText && styles.text}>
            {title}
          </ClampedText>
          <AppText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primaryText' : 'textMuted'}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.row}>
          <ClampedText
            variant={isUnread ? 'secondaryStrong' : 'secondary'}
            color={isUnread ? 'text' : 'textMuted'}
            style={styles.text}
          >
            {summary}
          </ClampedText>
          <CountBadge count={unreadCount} />
        </View>
        {badge}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  text: { flex: 1 },
});

export default ThreadCard;
