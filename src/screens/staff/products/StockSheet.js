import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdjustProductStockMutation } from '../../../api/products';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import FormChoiceField from '../../../components/form/FormChoiceField';
import FormIntegerField from '../../../components/form/FormIntegerField';
import BottomSheet from '../../../components/sheets/BottomSheet';
import useFormSubmit from '../../../hooks/useFormSubmit';
import useRequestId from '../../../hooks/useRequestId';
import { getErrorCode } from '../../../utils/errors';
import { MAX_STOCK } from '../../../utils/products';
import { showSuccessToast } from '../../../utils/toasts';
import Banner from '../../../components/Banner';

const StockSheet = ({ isVisible, product, onClose }) => {
  const { t } = useTranslation('products');
  const [adjustStock] = useAdjustProductStockMutation();
  const [requestId, renewRequestId] = useRequestId();
  const form = useForm({ defaultValues: { sign: 1, unitCount: '' } });
  const change = useWatch({ control: form.control });
  const newStock = product.stock + change.sign * Number(change.unitCount);
  const hasPreview =
    Number.isInteger(newStock) && newStock >= 0 && newStock !== product.stock;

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
      <FormIntegerField
        control={form.control}
        name="unitCount"
        label={t('stock.unitCount')}
        range={{ min: 1, max: MAX_STOCK }}
      />
      {hasPreview && (
        <Banner
          icon="package-variant-closed"
          message={t('stock.preview', { from: product.stock, to: newStock })}
        />
      )}
      <ErrorBanner error={submitError} />
      <Button label={t('common:actions.save')} onPress={submitForm} />
    </BottomSheet>
  );
};

export default StockSheet;
