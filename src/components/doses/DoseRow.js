import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import useAdapters from '../../hooks/useAdapters';
import { selectProfile } from '../../redux/selectors/profiles';
import { spacing } from '../../styles/metrics';
import { logDose } from '../../sync/doseLogs';
import Badge from '../Badge';
import Button from '../Button';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import ProfileAvatar from '../profiles/ProfileAvatar';

const STATUS_APPEARANCE = {
  taken: { tone: 'success', icon: 'check-circle' },
  skipped: { tone: 'neutral', icon: 'minus-circle-outline' },
};

/** A compact row shows the dose's time in place of its dosage, and cannot skip it. */
const DoseRow = ({ dose, isCompact = false }) => {
  const { treatment, time, status } = dose;
  const { t } = useTranslation('doses');
  const { haptics } = useAdapters();
  const dispatch = useDispatch();
  const profile = useSelector(state =>
    selectProfile(state, treatment.profileId),
  );
  const formatSubtitle = detail =>
    [profile?.firstName, detail].filter(Boolean).join(' · ');
  const formatActionLabel = action =>
    `${t(action)}, ${treatment.name}, ${formatSubtitle(time)}`;

  const setStatus = nextStatus => {
    haptics.notifyImpact();
    dispatch(logDose(dose, nextStatus));
  };

  return (
    <ListRow
      leading={profile && <ProfileAvatar profile={profile} />}
      title={treatment.name}
      subtitle={formatSubtitle(isCompact ? time : treatment.dosage)}
      trailing={
        <View aria-live="polite" style={styles.actions}>
          {status === 'pending' ? (
            <>
              <Button
                size="compact"
                variant="tinted"
                icon="check"
                label={t('take')}
                accessibilityLabel={formatActionLabel('take')}
                onPress={() => setStatus('taken')}
              />
              {!isCompact && (
                <Button
                  size="compact"
                  variant="text"
                  label={t('skip')}
                  accessibilityLabel={formatActionLabel('skip')}
                  onPress={() => setStatus('skipped')}
                />
              )}
            </>
          ) : (
            <>
              <Badge
                {...STATUS_APPEARANCE[status]}
                label={t(`statuses.${status}`)}
              />
              <IconButton
                icon="undo-variant"
                color="textMuted"
                label={formatActionLabel('undo')}
                onPress={() => setStatus('pending')}
              />
            </>
          )}
        </View>
      }
      style={styles.row}
    />
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
});

export default DoseRow;
