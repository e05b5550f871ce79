import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';

const RewardPreview = ({ control }) => {
  const { t } = useTranslation('loyalty');
  const { title, cost } = useWatch({ control });
  const count = Number(cost);

  return (
    <RowGroup title={t('editor.preview')}>
      <ListRow
        icon="gift-outline"
        tone={title.trim() ? 'success' : 'neutral'}
        title={title.trim() || t('editor.example')}
        titleColor={title.trim() ? 'text' : 'textMuted'}
        subtitle={
          Number.isInteger(count) && count > 0 && t('points', { count })
        }
      />
    </RowGroup>
  );
};

export default RewardPreview;
