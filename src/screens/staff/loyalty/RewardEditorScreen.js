import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteRewardMutation,
  useSaveRewardMutation,
} from '../../../api/loyalty';
import Card from '../../../components/Card';
import DeleteButton from '../../../components/DeleteButton';
import EditorLayout from '../../../components/EditorLayout';
import FormIntegerField from '../../../components/form/FormIntegerField';
import FormLimitedTextField from '../../../components/form/FormLimitedTextField';
import ScreenHeader from '../../../components/ScreenHeader';
import useRecordId from '../../../hooks/useRecordId';
import { showSuccessToast } from '../../../utils/toasts';
import RewardPreview from './RewardPreview';

const MAX_TITLE_LENGTH = 120;
const MAX_COST_POINTS = 100_000;

const RewardEditorScreen = ({ navigation, route }) => {
  const { reward } = route.params;
  const { t } = useTranslation('loyalty');
  const rewardId = useRecordId(reward?.id);
  const [saveReward] = useSaveRewardMutation();
  const [deleteReward] = useDeleteRewardMutation();
  const form = useForm({
    defaultValues: {
      title: reward?.title ?? '',
      cost: String(reward?.costPoints ?? ''),
    },
  });

  const closeEditor = message => {
    navigation.popTo('StaffRewards');
    showSuccessToast(message);
  };

  const submitReward = async ({ title, cost }) => {
    await saveReward({
      rewardId,
      body: { title, costPoints: Number(cost) },
    }).unwrap();
    closeEditor(t('editor.saved'));
  };

  const submitDeletion = async () => {
    await deleteReward({ rewardId }).unwrap();
    closeEditor(t('editor.deleted'));
  };

  return (
    <EditorLayout
      form={form}
      header={
        <ScreenHeader
          title={t(reward ? 'editor.edit' : 'editor.new')}
          actions={
            reward && (
              <DeleteButton
                label={t('editor.delete')}
                title={t('editor.deleteTitle')}
                message={t('editor.deleteMessage')}
                onDelete={submitDeletion}
              />
            )
          }
        />
      }
      onSubmit={submitReward}
    >
      <Card>
        <FormLimitedTextField
          control={form.control}
          name="title"
          label={t('editor.title')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('cost')}
        />
        <FormIntegerField
          control={form.control}
          name="cost"
          label={t('editor.cost')}
          hint={t('staffRewards.note')}
          range={{ min: 1, max: MAX_COST_POINTS }}
        />
      </Card>
      <RewardPreview control={form.control} />
    </EditorLayout>
  );
};

export default RewardEditorScreen;
