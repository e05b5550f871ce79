import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import useAdapters from '../../hooks/useAdapters';
import { selectProfile } from '../../redux/selectors/profiles';
import { spacing } from '../../styles/metrics';
import { logDose } from '../../sync/doseLogs';
import Badge from '../Badge';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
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

  const renderAction = (action, nextStatus, buttonProps) => (
    <Button
      size="compact"
      label={t(action)}
      accessibilityLabel={formatActionLabel(action)}
      onPress={() => setStatus(nextStatus)}
      {...buttonProps}
    />
  );
  const takeButton = renderAction('take', 'taken', {
    variant: 'tinted',
    icon: 'check',
  });

  const renderTrailing = () => {
    if (status === 'pending') {
      return isCompact && takeButton;
    }
    return (
      <View style={styles.outcome}>
        <Badge {...STATUS_APPEARANCE[status]} label={t(`statuses.${status}`)} />
        <IconButton
          icon="undo-variant"
          color="textMuted"
          label={formatActionLabel('undo')}
          onPress={() => setStatus('pending')}
        />
      </View>
    );
  };

  return (
    <View aria-live="polite" style={styles.container}>
      <ListRow
        leading={profile && <ProfileAvatar profile={profile} />}
        title={treatment.name}
        subtitle={formatSubtitle(isCompact ? time : treatment.dosage)}
        trailing={renderTrailing()}
      />
      {status === 'pending' && !isCompact && (
        <ButtonRow>
          {renderAction('skip', 'skipped', { variant: 'secondary' })}
          {takeButton}
        </ButtonRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.xs },
  outcome: { flexDirection: 'row', alignItems: 'center' },
});

export default DoseRow;
