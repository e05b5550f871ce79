import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import PharmacyCard from '../../../components/pharmacies/PharmacyCard';
import useAnnouncement from '../../../hooks/useAnnouncement';
import useOpenPharmacy from '../../../hooks/useOpenPharmacy';
import usePharmacyQuery from '../../../hooks/usePharmacyQuery';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii } from '../../../styles/metrics';

/** The card of the selected pin, with arrows when `pharmacyIds` is a whole cluster. */
const MapSelection = ({ pharmacyIds }) => {
  const { t } = useTranslation('pharmacies');
  const styles = useStyles();
  const openPharmacy = useOpenPharmacy();
  const [index, setIndex] = useState(0);
  const query = usePharmacyQuery(pharmacyIds[index]);
  const pharmacy = query.currentData;
  useAnnouncement(pharmacy?.name);

  return (
    <View style={styles.panel}>
      {pharmacy ? (
        <PharmacyCard pharmacy={pharmacy} hasChevron onSelect={openPharmacy} />
      ) : (
        <InlineQueryFallback query={query} />
      )}
      {pharmacyIds.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="arrow-left"
            label={t('map.previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <AppText variant="secondaryStrong" color="textMuted">
            {t('map.selectionIndex', {
              index: index + 1,
              total: pharmacyIds.length,
            })}
          </AppText>
          <IconButton
            icon="arrow-right"
            label={t('map.next')}
            disabled={index === pharmacyIds.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

export default MapSelection;
