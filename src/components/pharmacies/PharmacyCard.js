import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import createThemedStyles from '../../styles/createThemedStyles';
import { spacing } from '../../styles/metrics';
import { formatAddress, formatDistance } from '../../utils/pharmacies';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconTile from '../IconTile';
import OpeningBadge from './OpeningBadge';

/** Calls `onSelect(pharmacy)` when pressed. By default it is disabled when the pharmacy does not offer the app. */
const PharmacyCard = ({
  pharmacy,
  disabled = !pharmacy.offersApp,
  hasChevron,
  onSelect,
  style,
}) => {
  const { t } = useTranslation('pharmacies');
  const styles = useStyles();

  return (
    <Card
      disabled={disabled}
      onPress={() => onSelect(pharmacy)}
      style={[styles.card, disabled && styles.disabledCard, style]}
    >
      <IconTile
        icon="hospital-box-outline"
        tone={disabled ? 'neutral' : 'success'}
      />
      <View style={styles.fill}>
        <View style={styles.titleRow}>
          <AppText
            variant="bodyStrong"
            color={disabled ? 'textMuted' : 'text'}
            style={styles.fill}
          >
            {pharmacy.name}
          </AppText>
          {Number.isFinite(pharmacy.distanceMeters) && (
            <AppText variant="secondaryStrong" color="textMuted">
              {formatDistance(pharmacy.distanceMeters)}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" color="textMuted">
          {disabled ? t('unavailable') : formatAddress(pharmacy)}
        </AppText>
        {!disabled && <OpeningBadge pharmacy={pharmacy} style={styles.badge} />}
      </View>
      {hasChevron && !disabled && (
        <Icon
          name="chevron-right"
          size={22}
          color="textMuted"
          style={styles.chevron}
        />
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row' },
  disabledCard: { backgroundColor: colors.neutralTint },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  badge: { marginTop: spacing.sm },
  chevron: { alignSelf: 'center' },
}));

export default memo(PharmacyCard);
