import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useBlockPeriodMutation,
  usePreviewBlockedPeriodMutation,
} from '../../../api/appointments';
import Banner from '../../../components/Banner';
import EditorLayout from '../../../components/EditorLayout';
import ScreenHeader from '../../../components/ScreenHeader';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useAdapters from '../../../hooks/useAdapters';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';
import PeriodFields from './PeriodFields';

const BlockPeriodScreen = ({ navigation, route }) => {
  const { date } = route.params;
  const { t } = useTranslation('agenda');
  const { ids } = useAdapters();
  const [periodId] = useState(() => ids.createUuid());
  const [previewPeriod, preview] = usePreviewBlockedPeriodMutation();
  const [blockPeriod] = useBlockPeriodMutation();
  const form = useForm({
    defaultValues: {
      startDate: date,
      startTime: '00:00',
      endDate: date,
      endTime: '24:00',
    },
  });
  const count = preview.data?.cancellationCount ?? 0;

  const savePeriod = async () => {
    await blockPeriod({ periodId, body: form.getValues() }).unwrap();
    navigation.popTo('StaffTabs');
    showSuccessToast(t('block.success'));
  };

  const submitPeriod = async body => {
    const { data, error } = await previewPeriod({ body });
    if (error?.data?.fields?.endTime) {
      form.setError('endTime', { message: t('block.invalidEnd') });
    } else if (error) {
      throw error;
    } else if (data.cancellationCount === 0) {
      await savePeriod();
    }
  };

  return (
    <EditorLayout
      form={form}
      header={<ScreenHeader title={t('block.title')} />}
      onSubmit={submitPeriod}
    >
      <PeriodFields form={form} />
      <Banner message={t('block.explanation')} />
      <ConfirmSheet
        isVisible={count > 0}
        isDestructive
        title={t('block.confirmTitle', { count })}
        message={t('block.confirmMessage', { count })}
        confirmLabel={t('block.confirm')}
        cancelLabel={t('common:discard.cancel')}
        onConfirm={() => savePeriod().catch(showErrorToast)}
        onClose={preview.reset}
      />
    </EditorLayout>
  );
};

export default BlockPeriodScreen;
