import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import TextLink from '../../../components/TextLink';
import { SERVICE_ICONS } from '../../../utils/appointments';

const SelectedServiceCard = ({ service, detail, onChange }) => {
  const { t } = useTranslation('appointments');

  return (
    <Card>
      <ListRow
        icon={SERVICE_ICONS[service.category]}
        tone="info"
        title={service.name}
        subtitle={detail}
        trailing={
          onChange && (
            <TextLink label={t('services.change')} onPress={onChange} />
          )
        }
      />
    </Card>
  );
};

export default SelectedServiceCard;
