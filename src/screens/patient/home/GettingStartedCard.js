import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';

const STEPS = [
  { key: 'scan', icon: 'camera-outline', tone: 'primary' },
  { key: 'send', icon: 'send-outline', tone: 'info' },
  { key: 'collect', icon: 'shopping-outline', tone: 'success' },
];

const GettingStartedCard = () => {
  const { t } = useTranslation('home');

  return (
    <>
      <SectionHeader title={t('steps.title')} />
      <Card>
        {STEPS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`steps.${key}.title`)}
            subtitle={t(`steps.${key}.message`)}
          />
        ))}
      </Card>
    </>
  );
};

export default GettingStartedCard;
