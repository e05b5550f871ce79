import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import createThemedStyles from '../../styles/createThemedStyles';
import { durations, spacing } from '../../styles/metrics';
import { formatDayAndTime, formatTime } from '../../utils/dates';
import { NOTICE_ICONS } from '../../utils/prescriptions';
import AppText from '../AppText';
import Icon from '../Icon';
import useFontScale from '../../hooks/useFontScale';
import { typography } from '../../styles/typography';

const MARKER_SIZE = 24;
const MARKER_ICONS = {
  completed: 'check',
  current: 'circle-medium',
  rejected: 'close',
  cancelled: 'close',
};

const TimelineStep = ({ step: { status, state, createdAt }, isLast }) => {
  const { t } = useTranslation('prescriptions');
  const styles = useStyles();
  const { fontScale } = useFontScale();
  const markerOffset = (typography.body.lineHeight * (fontScale - 1)) / 2;
  const isFuture = state === 'future';

  return (
    <View role="listitem" accessible style={styles.row}>
      <View style={[styles.track, { top: markerOffset }]}>
        <Animated.View
          key={state}
          entering={ZoomIn.duration(durations.medium)}
          style={[styles.marker, styles[state]]}
        >
          {!isFuture && (
            <Icon
              name={
                state === 'notice' ? NOTICE_ICONS[status] : MARKER_ICONS[state]
              }
              size={state === 'current' ? 24 : 16}
              color="surface"
            />
          )}
        </Animated.View>
        {!isLast && (
          <View
            style={[
              styles.connector,
              state === 'completed' && styles.completed,
            ]}
          />
        )}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <AppText
          variant={isFuture ? 'body' : 'bodyStrong'}
          color={isFuture ? 'textMuted' : 'text'}
        >
          {t(`timeline.${status}`)}
        </AppText>
        {createdAt && (
          <AppText variant="secondary" color="textMuted">
            {isToday(createdAt)
              ? formatTime(createdAt)
              : formatDayAndTime(createdAt)}
          </AppText>
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
  },
  completed: { backgroundColor: colors.success },
  current: {
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 4px ${colors.primaryTint}`,
  },
  notice: { backgroundColor: colors.warning },
  rejected: { backgroundColor: colors.danger },
  cancelled: { backgroundColor: colors.textMuted },
  future: { borderWidth: 2, borderColor: colors.border },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  spacedTexts: { paddingBottom: spacing.xl },
}));

export default TimelineStep;
