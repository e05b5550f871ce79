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
import useFontScale from '../../hooks/useFontScale';
import ClampedText from '../ClampedText';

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
  const { isLargeText } = useFontScale();

  return (
    <Card
      disabled={disabled}
      onPress={() => onSelect(pharmacy)}
      style={[styles.card, disabled && styles.disabledCard, style]}
    >
      {!isLargeText && (
        <IconTile
          icon="hospital-box-outline"
          tone={disabled ? 'neutral' : 'success'}
        />
      )}
      <View style={styles.fill}>
        <View style={!isLargeText && styles.titleRow}>
          <ClampedText
            variant="bodyStrong"
            color={disabled ? 'textMuted' : 'text'}
            style={styles.name}
          >
            {pharmacy.name}
          </ClampedText>
          {Number.isFinite(pharmacy.distanceMeters) && (
            <AppText
              variant="secondaryStrong"
              color="textMuted"
              style={styles.distance}
            >
              {formatDistance(pharmacy.distanceMeters)}
            </AppText>
          )}
        </View>
        <ClampedText variant="secondary" color="textMuted">
          {disabled ? t('unavailable') : formatAddress(pharmacy)}
        </ClampedText>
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
  name: { flexGrow: 1, flexShrink: 1 },
  distance: { flexShrink: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  badge: { marginTop: spacing.sm },
  chevron: { alignSelf: 'center' },
}));

export default memo(PharmacyCard);
