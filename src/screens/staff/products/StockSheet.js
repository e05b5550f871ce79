import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdjustProductStockMutation } from '../../../api/products';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import FormChoiceField from '../../../components/form/FormChoiceField';
import FormTextField from '../../../components/form/FormTextField';
import BottomSheet from '../../../components/sheets/BottomSheet';
import useFormSubmit from '../../../hooks/useFormSubmit';
import useRequestId from '../../../hooks/useRequestId';
import { getErrorCode } from '../../../utils/errors';
import { buildIntegerRules } from '../../../utils/integerRules';
import { MAX_STOCK } from '../../../utils/products';
import { showSuccessToast } from '../../../utils/toasts';

const StockSheet = ({ isVisible, product, onClose }) => {
  const { t } = useTranslation('products');
  const [adjustStock] = useAdjustProductStockMutation();
  const [requestId, renewRequestId] = useRequestId();
  const form = useForm({ defaultValues: { sign: 1, unitCount: '' } });

  const { submitForm, submitError } = useFormSubmit(
    form,
    async ({ sign, unitCount }) => {
      const { error } = await adjustStock({
        productId: product.id,
        body: { id: requestId, delta: sign * Number(unitCount) },
      });
      if (!error || getErrorCode(error) === 'adjustment_conflict') {
        renewRequestId();
      }
      if (error) {
        throw error;
      }
      form.reset();
      onClose();
      showSuccessToast(t('stock.saved'));
    },
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('stock.adjust')}
      onClose={onClose}
    >
      <AppText color="textMuted">
        {t('stock.available', { count: product.stock })}
      </AppText>
      <FormChoiceField
        control={form.control}
        name="sign"
        label={t('stock.direction')}
        options={[
          { value: 1, icon: 'plus', label: t('stock.add') },
          { value: -1, icon: 'minus', label: t('stock.remove') },
        ]}
      />
      <FormTextField
        control={form.control}
        name="unitCount"
        label={t('stock.unitCount')}
        keyboardType="number-pad"
        rules={buildIntegerRules(1, MAX_STOCK)}
      />
      <ErrorBanner error={submitError} />
      <Button label={t('common:actions.save')} onPress={submitForm} />
    </BottomSheet>
  );
};

export default StockSheet;
