import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ListRow from '../../../components/ListRow';
import PriceRow from '../../../components/reservations/PriceRow';
import RowGroup from '../../../components/RowGroup';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../../styles/metrics';
import { formatPrice } from '../../../utils/money';
import { isOpen } from '../../../utils/reservations';

/** The lines of a reservation, with quantities that can be read at arm's length. */
const PickingList = ({ reservation }) => {
  const { t } = useTranslation('reservations');
  const styles = useStyles();
  const { lines, totalCents } = reservation;
  const count = lines.reduce((sum, line) => sum + line.qty, 0);

  return (
    <RowGroup title={t('itemCount', { count })}>
      {lines.map(({ name, priceCents, productId, qty }) => (
        <ListRow
          key={productId}
          accessible
          leading={
            <View style={styles.quantity}>
              <AppText
                variant="heading"
                color="primaryText"
              >{`${qty} ×`}</AppText>
            </View>
          }
          title={name}
          subtitle={t('unitPrice', { price: formatPrice(priceCents) })}
          trailing={<AppText>{formatPrice(qty * priceCents)}</AppText>}
        />
      ))}
      <PriceRow
        variant="bodyStrong"
        label={t(isOpen(reservation) ? 'toPay' : 'total')}
        cents={totalCents}
      />
    </RowGroup>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  quantity: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
}));

export default PickingList;
