import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import TextLink from '../../../components/TextLink';
import { spacing } from '../../../styles/metrics';
import {
  formatServiceDuration,
  SERVICE_ICONS,
} from '../../../utils/appointments';
import { formatCalendarDate } from '../../../utils/dates';
import { formatIntervals, formatWeekdays } from '../../../utils/openingHours';

const StaffServiceCard = ({ service }) => {
  const { t } = useTranslation('agenda');
  const navigation = useNavigation();
  const category = t(`appointments:categories.${service.category}`);
  const openTemplate = template =>
    navigation.navigate('TemplateEditor', { service, template });

  const describeTemplate = ({ capacity, endDate, intervals, startDate }) => {
    const dates = endDate
      ? [...new Set([startDate, endDate])].map(formatCalendarDate).join(' – ')
      : t('template.since', { date: formatCalendarDate(startDate) });
    const patients = t('template.capacityCount', { count: capacity });
    return `${formatIntervals(intervals)}\n${patients} · ${dates}`;
  };

  return (
    <RowGroup>
      <ListRow
        icon={SERVICE_ICONS[service.category]}
        tone={service.active ? 'info' : 'neutral'}
        isClamped
        title={service.name}
        subtitle={`${formatServiceDuration(service)} · ${category}`}
        trailing={
          service.active ? undefined : (
            <Badge icon="pause" label={t('service.inactive')} />
          )
        }
        onPress={() => navigation.navigate('ServiceEditor', { service })}
      />
      {service.templates.map(template => (
        <ListRow
          key={template.id}
          title={formatWeekdays(template.weekdays)}
          subtitle={describeTemplate(template)}
          onPress={() => openTemplate(template)}
        />
      ))}
      <TextLink
        label={t('template.add')}
        accessibilityLabel={`${t('template.add')}, ${service.name}`}
        onPress={openTemplate}
        style={styles.link}
      />
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
});

export default StaffServiceCard;
