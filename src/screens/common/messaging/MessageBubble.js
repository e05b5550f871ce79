import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import createThemedStyles from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/metrics';
import { formatDay, formatTime } from '../../../utils/dates';
import FailedMessageActions from './FailedMessageActions';
import MessageImage from './MessageImage';
import ReferenceCard from './ReferenceCard';

const MessageBubble = ({ message, threadId }) => {
  const {
    authorName,
    createdAt,
    fileName,
    hasImage,
    isOwn,
    reference,
    startsDay,
    status,
    text,
  } = message;
  const { t } = useTranslation('messaging');
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {startsDay && (
        <AppText
          variant="captionStrong"
          color="textMuted"
          align="center"
          style={styles.day}
        >
          {formatDay(createdAt)}
        </AppText>
      )}
      <View
        testID="message"
        style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
      >
        {authorName && (
          <AppText variant="captionStrong" color="primaryText">
            {t('thread.author', { name: authorName })}
          </AppText>
        )}
        {reference && <ReferenceCard reference={reference} />}
        {(hasImage || fileName) && (
          <MessageImage message={message} threadId={threadId} />
        )}
        {text && <AppText selectable>{text}</AppText>}
        <AppText
          variant="caption"
          color={status === 'failed' ? 'danger' : 'textMuted'}
          align={isOwn ? 'right' : 'left'}
        >
          {isOwn
            ? `${formatTime(createdAt)} · ${t(`status.${status}`)}`
            : formatTime(createdAt)}
        </AppText>
      </View>
      {status === 'failed' && <FailedMessageActions message={message} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.xs },
  day: { paddingVertical: spacing.sm, textTransform: 'capitalize' },
  bubble: {
    maxWidth: '82%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: spacing.lg,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryBackdrop,
  },
  otherBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
}));

export default MessageBubble;
