import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLookUpCodeMutation } from '../../../api/codes';
import useAdapters from '../../../hooks/useAdapters';
import useFormSubmit from '../../../hooks/useFormSubmit';
import { formatCode, parseQrPayload } from '../../../utils/codes';
import { showErrorToast } from '../../../utils/toasts';

/** Maps each kind of code to the route name and params of its record. */
const CODE_ROUTES = {
  member: accountId => ['StaffMember', { accountId }],
  pickup: reservationId => ['StaffReservation', { reservationId }],
  prescription: prescriptionId => ['StaffPrescription', { prescriptionId }],
  voucher: voucherId => ['StaffVoucher', { voucherId }],
};

/** A scan fills and submits the same form as typing, so its button also retries a failed scan. */
const useCodeLookup = () => {
  const { t } = useTranslation('codes');
  const { haptics } = useAdapters();
  const navigation = useNavigation();
  const [lookUpCode] = useLookUpCodeMutation();
  const form = useForm({ defaultValues: { code: '' } });
  // The scanner reports every visible code on every frame.
  const handledPayloadsRef = useRef(new Set());

  const submission = useFormSubmit(form, async ({ code }) => {
    const { kind, targetId } = await lookUpCode({ body: { code } }).unwrap();
    haptics.notifySuccess();
    navigation.replace(...CODE_ROUTES[kind](targetId));
  });

  const handleScan = payload => {
    if (submission.isSubmitting || handledPayloadsRef.current.has(payload)) {
      return;
    }
    handledPayloadsRef.current.add(payload);
    const code = parseQrPayload(payload);
    if (!code) {
      showErrorToast(t('foreignCode'));
      return;
    }
    form.setValue('code', formatCode(code));
    submission.submitForm();
  };

  return { ...submission, control: form.control, handleScan };
};

export default useCodeLookup;
