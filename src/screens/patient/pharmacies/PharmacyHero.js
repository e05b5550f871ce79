import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import OpeningBadge from '../../../components/pharmacies/OpeningBadge';
import PharmacyActions from '../../../components/pharmacies/PharmacyActions';
import { spacing } from '../../../styles/metrics';
import { formatAddress } from '../../../utils/pharmacies';
import HeroPanel from './HeroPanel';

const PharmacyHero = ({ pharmacy }) => {
  const unbreakablePhone = pharmacy.phone?.replaceAll(' ', '\u00A0');

  return (
    <HeroPanel>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {pharmacy.name}
        </AppText>
        <AppText variant="secondary" color="textMuted" selectable>
          {[formatAddress(pharmacy), unbreakablePhone]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        <OpeningBadge pharmacy={pharmacy} style={styles.badge} />
      </View>
      <PharmacyActions pharmacy={pharmacy} />
    </HeroPanel>
  );
};

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  badge: { marginTop: spacing.xs },
});

export default PharmacyHero;
