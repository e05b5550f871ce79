import { useTranslation } from 'react-i18next';

import { useVoidPurchaseMutation } from '../../../api/loyalty';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { formatPrice } from '../../../utils/money';
import { showErrorToast } from '../../../utils/toasts';

/** Visible while `purchase` is set. */
const VoidSheet = ({ account, purchase, onClose }) => {
  const { t } = useTranslation('loyalty');
  const [voidPurchase] = useVoidPurchaseMutation();

  const confirmVoid = async () => {
    await voidPurchase({ accountId: account.id, eventId: purchase.id })
      .unwrap()
      .catch(showErrorToast);
    onClose();
  };

  return (
    <ConfirmSheet
      isVisible={purchase !== null}
      title={
        purchase &&
        t('void.title', { amount: formatPrice(purchase.amountCents) })
      }
      message={
        purchase &&
        t('purchase.preview', {
          from: account.points,
          count: account.points - purchase.delta,
        })
      }
      confirmLabel={t('void.confirm')}
      cancelLabel={t('void.keep')}
      isDestructive
      onConfirm={confirmVoid}
      onClose={onClose}
    />
  );
};

export default VoidSheet;
