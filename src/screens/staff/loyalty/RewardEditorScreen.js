import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteRewardMutation,
  useSaveRewardMutation,
} from '../../../api/loyalty';
import Card from '../../../components/Card';
import DeleteButton from '../../../components/DeleteButton';
import EditorLayout from '../../../components/EditorLayout';
import FormTextField from '../../../components/form/FormTextField';
import ScreenHeader from '../../../components/ScreenHeader';
import useRequestId from '../../../hooks/useRequestId';
import { buildIntegerRules } from '../../../utils/integerRules';
import { showSuccessToast } from '../../../utils/toasts';

const MAX_TITLE_LENGTH = 120;
const MAX_COST_POINTS = 100_000;

const RewardEditorScreen = ({ navigation, route }) => {
  const { reward } = route.params;
  const { t } = useTranslation('loyalty');
  const [newRewardId] = useRequestId();
  const [saveReward] = useSaveRewardMutation();
  const [deleteReward] = useDeleteRewardMutation();
  const form = useForm({
    defaultValues: {
      title: reward?.title ?? '',
      cost: String(reward?.costPoints ?? ''),
    },
  });
  const rewardId = reward?.id ?? newRewardId;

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
        <FormTextField
          control={form.control}
          name="title"
          label={t('editor.title')}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('cost')}
          rules={{
            validate: title =>
              title.trim() !== '' || t('common:validation.required'),
          }}
        />
        <FormTextField
          control={form.control}
          name="cost"
          label={t('editor.cost')}
          hint={t('staffRewards.note')}
          keyboardType="number-pad"
          rules={buildIntegerRules(1, MAX_COST_POINTS)}
        />
      </Card>
    </EditorLayout>
  );
};

export default RewardEditorScreen;
