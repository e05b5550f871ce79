import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../../components/Card';
import SectionHeader from '../../../components/SectionHeader';
import { selectDrafts } from '../../../redux/selectors/drafts';
import { spacing } from '../../../styles/metrics';
import { mergeDrafts } from '../../../utils/prescriptions';
import ActivePrescriptionRow from './ActivePrescriptionRow';
import GettingStartedCard from './GettingStartedCard';

const MAX_ROW_COUNT = 4;

const isReady = ({ status }) => status === 'ready';

const ActivePrescriptions = ({ prescriptions, hasPrescriptions }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const allRows = mergeDrafts(useSelector(selectDrafts), prescriptions);
  const rows = [
    ...allRows.filter(isReady),
    ...allRows.filter(row => !isReady(row)),
  ];
  if (rows.length === 0) {
    return hasPrescriptions ? null : <GettingStartedCard />;
  }

  return (
    <>
      <SectionHeader
        title={t('inProgress')}
        action={{
          label:
            rows.length > MAX_ROW_COUNT
              ? t('seeAllCount', { total: rows.length })
              : t('common:actions.seeAll'),
          onPress: () => navigation.navigate('Prescriptions'),
        }}
      />
      <Card style={styles.card}>
        {rows.slice(0, MAX_ROW_COUNT).map(row => (
          <ActivePrescriptionRow key={row.id} prescription={row} />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
});

export default ActivePrescriptions;
