import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecordPurchaseMutation } from '../../../api/loyalty';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ErrorBanner from '../../../components/ErrorBanner';
import FormAmountField from '../../../components/form/FormAmountField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import DiscardGuard from '../../../components/sheets/DiscardGuard';
import useAdapters from '../../../hooks/useAdapters';
import useFormSubmit from '../../../hooks/useFormSubmit';
import useRequestId from '../../../hooks/useRequestId';
import { typography } from '../../../styles/typography';
import { getErrorCode } from '../../../utils/errors';
import { formatPrice, parseAmount } from '../../../utils/money';
import { showSuccessToast } from '../../../utils/toasts';
import MemberIdentity from './MemberIdentity';

const CENTS_PER_POINT = 100;
const LARGE_AMOUNT_CENTS = 20_000;

const PurchaseForm = ({ account }) => {
  const { t } = useTranslation('loyalty');
  const { haptics } = useAdapters();
  const [recordPurchase, { error }] = useRecordPurchaseMutation();
  const [requestId, renewRequestId] = useRequestId();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ defaultValues: { amount: '' } });
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const amountCents = parseAmount(amountText) ?? 0;
  const pointCount = Math.floor(amountCents / CENTS_PER_POINT);
  const addLabel = t('purchase.add', { count: pointCount });

  const sendPurchase = async () => {
    const result = await recordPurchase({
      accountId: account.id,
      body: { id: requestId, amountCents },
    });
    setIsConfirming(false);
    if (result.data || getErrorCode(result.error) === 'purchase_conflict') {
      renewRequestId();
    }
    if (result.data) {
      form.reset();
      haptics.notifySuccess();
      showSuccessToast(t('purchase.added', { count: result.data.delta }));
    }
  };

  const { submitForm } = useFormSubmit(form, () =>
    amountCents >= LARGE_AMOUNT_CENTS ? setIsConfirming(true) : sendPurchase(),
  );

  return (
    <Card>
      <MemberIdentity account={account} />
      <FormAmountField
        control={form.control}
        name="amount"
        label={t('purchase.amount')}
        hint={t('products:editor.loyaltyNote')}
        autoFocus
        inputStyle={typography.title}
        onSubmitEditing={submitForm}
      />
      {amountCents > 0 && !error && (
        <Banner
          tone="success"
          icon="star-four-points-outline"
          message={t('purchase.preview', {
            from: account.points,
            count: account.points + pointCount,
          })}
        />
      )}
      <ErrorBanner error={error} />
      <Button
        label={amountCents > 0 ? addLabel : t('purchase.submit')}
        onPress={submitForm}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('purchase.large.title', { amount: formatPrice(amountCents) })}
        message={t('purchase.large.message')}
        confirmLabel={t('purchase.large.confirm')}
        cancelLabel={t('purchase.large.edit')}
        onConfirm={sendPurchase}
        onClose={() => setIsConfirming(false)}
      />
      <DiscardGuard isDirty={amountText !== ''} />
    </Card>
  );
};

export default PurchaseForm;
