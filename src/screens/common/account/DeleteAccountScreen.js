import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import PasswordPromptSheet from '../../../components/account/PasswordPromptSheet';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import { deleteAccount } from '../../../sync/session';
import { showInfoToast } from '../../../utils/toasts';
import DataCategories from './DataCategories';

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation('privacy');
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const submitDeletion = async password => {
    await dispatch(deleteAccount(password));
    showInfoToast(t('deletion.success'));
  };

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <Button
          variant="danger"
          label={t('common:actions.continue')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <AppText role="heading" variant="title">
        {t('deletion.heading')}
      </AppText>
      <AppText color="textMuted">{t('deletion.introduction')}</AppText>
      <Banner
        tone="warning"
        title={t('deletion.effectsTitle')}
        message={t('deletion.effects')}
      />
      <DataCategories title={t('deletion.contents')} />
      <Banner
        tone="info"
        icon="scale-balance"
        title={t('deletion.registersTitle')}
        message={t('deletion.registers')}
      />
      <Button
        variant="text"
        icon="tray-arrow-down"
        label={t('deletion.exportFirst')}
        onPress={() => navigation.navigate('ExportData')}
      />
      <PasswordPromptSheet
        isVisible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        submitLabel={t('deletion.confirm')}
        submitVariant="danger"
        onSubmit={submitDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </ScrollScreen>
  );
};

export default DeleteAccountScreen;
