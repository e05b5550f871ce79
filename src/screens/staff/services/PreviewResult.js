import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import { spacing } from '../../../styles/metrics';
import {
  formatLongDate,
  formatOffsetTime,
  getOffsetDate,
} from '../../../utils/dates';

const PreviewResult = ({ preview }) => {
  const {
    firstWeekStarts,
    outsideOpeningHoursCount,
    overlappingServiceNames,
    slotCount,
  } = preview;
  const { t } = useTranslation('agenda');
  if (slotCount === 0) {
    return <Banner tone="warning" message={t('preview.noSlots')} />;
  }

  const renderDay = date => (
    <View key={date} style={styles.day}>
      <AppText variant="secondaryStrong" color="textMuted">
        {formatLongDate(date)}
      </AppText>
      <View style={styles.times}>
        {firstWeekStarts
          .filter(start => getOffsetDate(start) === date)
          .map(start => (
            <Badge key={start} tone="primary" label={formatOffsetTime(start)} />
          ))}
      </View>
    </View>
  );

  return (
    <>
      {overlappingServiceNames.length > 0 && (
        <Banner
          role="alert"
          tone="warning"
          message={t('preview.overlap', {
            names: overlappingServiceNames.join(', '),
          })}
        />
      )}
      {outsideOpeningHoursCount > 0 && (
        <Banner
          role="alert"
          tone="warning"
          message={t('preview.outsideHours', {
            count: outsideOpeningHoursCount,
          })}
        />
      )}
      <Card>
        <AppText variant="bodyStrong">
          {t('preview.slotCount', { count: slotCount })}
        </AppText>
        {[...new Set(firstWeekStarts.map(getOffsetDate))].map(renderDay)}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  day: { gap: spacing.xs },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});

export default PreviewResult;
