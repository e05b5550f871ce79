import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { formatDayAndTime } from '../../utils/dates';
import { formatPrice } from '../../utils/money';
import { capitalizeText } from '../../utils/text';
import AppText from '../AppText';
import IconButton from '../IconButton';
import ListRow from '../ListRow';

const formatDelta = delta => (delta < 0 ? `−${-delta}` : `+${delta}`);

const LoyaltyEventRow = ({ event, onVoid }) => {
  const { t } = useTranslation('loyalty');
  const { amountCents, delta, isVoided, reason, rewardTitle } = event;
  const amount = amountCents && formatPrice(amountCents);
  const time = formatDayAndTime(event.createdAt);

  return (
    <ListRow
      title={rewardTitle ?? t(`history.${reason}`, { amount })}
      subtitle={isVoided ? t('history.voided', { time }) : capitalizeText(time)}
      isClamped
      accessory={
        <View style={styles.accessory}>
          {onVoid && reason === 'purchase' && !isVoided && (
            <IconButton
              icon="undo-variant"
              color="primaryText"
              label={t('void.label', { amount })}
              onPress={() => onVoid(event)}
            />
          )}
          <AppText
            variant="bodyStrong"
            color={delta > 0 && !isVoided ? 'success' : 'text'}
            align="right"
            style={styles.delta}
          >
            {formatDelta(delta)}
          </AppText>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  delta: { minWidth: 40 },
  accessory: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default LoyaltyEventRow;
