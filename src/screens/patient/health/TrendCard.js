import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ChipGroup from '../../../components/ChipGroup';
import { describeRecord } from '../../../utils/healthRecords';
import {
  formatMeasurement,
  formatUnit,
  isNumericKind,
} from '../../../utils/measurements';
import TrendChart from './TrendChart';

const MAX_POINT_COUNT = 30;

/** The latest value and the trend of one numeric kind. `entries` are sorted newest first. */
const TrendCard = ({ entries }) => {
  const { t } = useTranslation('health');
  const [selectedKind, setSelectedKind] = useState(null);
  const kinds = [...new Set(entries.map(entry => entry.kind))].filter(
    isNumericKind,
  );
  if (kinds.length === 0) {
    return null;
  }

  const kind = kinds.includes(selectedKind) ? selectedKind : kinds[0];
  const chartEntries = entries
    .filter(entry => entry.kind === kind)
    .slice(0, MAX_POINT_COUNT)
    .reverse();
  const latestEntry = chartEntries.at(-1);

  return (
    <Card>
      {kinds.length > 1 && (
        <ChipGroup
          accessibilityLabel={t('trend.kindLabel')}
          options={kinds.map(value => ({ value, label: t(`kinds.${value}`) }))}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      <View accessible>
        <AppText variant="secondary" color="textMuted">
          {describeRecord(latestEntry).subtitle}
        </AppText>
        <AppText variant="display">
          {formatMeasurement(latestEntry.value)}
          <AppText
            variant="secondary"
            color="textMuted"
          >{` ${formatUnit(kind)}`}</AppText>
        </AppText>
      </View>
      {chartEntries.length > 1 ? (
        <TrendChart kind={kind} entries={chartEntries} />
      ) : (
        <AppText variant="secondary" color="textMuted">
          {t('trend.singleValue')}
        </AppText>
      )}
    </Card>
  );
};

export default TrendCard;
