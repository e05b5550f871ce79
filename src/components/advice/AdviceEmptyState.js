import { useTranslation } from 'react-i18next';

import EmptyState from '../EmptyState';
import SpotIllustration from '../illustrations/SpotIllustration';

const AdviceEmptyState = ({ message }) => {
  const { t } = useTranslation('advice');

  return (
    <EmptyState
      illustration={
        <SpotIllustration icon="lightbulb-on-outline" tone="success" />
      }
      title={t('empty.title')}
      message={message}
    />
  );
};

export default AdviceEmptyState;
