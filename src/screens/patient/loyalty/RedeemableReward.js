import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRedeemRewardMutation } from '../../../api/loyalty';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import useRequestId from '../../../hooks/useRequestId';
import { showErrorToast } from '../../../utils/toasts';
import RewardRow from './RewardRow';
import useAdapters from '../../../hooks/useAdapters';

const RedeemableReward = ({ reward, points }) => {
  const { t } = useTranslation('loyalty');
  const { haptics } = useAdapters();
  const navigation = useNavigation();
  const [redeemReward] = useRedeemRewardMutation();
  const [voucherId, renewVoucherId] = useRequestId();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: rewardId, pharmacyId, costPoints } = reward;

  const confirmRedemption = async () => {
    const { error } = await redeemReward({
      pharmacyId,
      body: { id: voucherId, rewardId, costPoints },
    });
    setIsConfirming(false);
    if (error) {
      showErrorToast(error);
      return;
    }
    haptics.notifySuccess();
    renewVoucherId();
    navigation.navigate('Voucher', { pharmacyId, voucherId });
  };

  return (
    <>
      <RewardRow
        reward={reward}
        points={points}
        onRedeem={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={reward.title}
        message={t('redeem.message')}
        confirmLabel={t('redeem.confirm', { count: costPoints })}
        onConfirm={confirmRedemption}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default RedeemableReward;
