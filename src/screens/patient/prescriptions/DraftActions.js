import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { retryEntry } from '../../../sync/outbox/entries';

const DraftActions = ({ draft }) => {
  const {
    entryId,
    prescriptionId,
    profileId,
    pageFileNames,
    pharmacy,
    error,
    status,
  } = draft;
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const dispatch = useDispatch();

  if (error && pharmacy) {
    const submission = {
      origin: 'draft',
      entryId,
      prescriptionId,
      profileId,
      pageCount: pageFileNames.length,
    };
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('saveOnly')}
          onPress={() => dispatch(retryEntry(entryId, { pharmacy: null }))}
        />
        <Button
          label={t('draft.choosePharmacy')}
          onPress={() => navigation.navigate('PharmacyPicker', { submission })}
        />
      </ButtonRow>
    );
  }

  return (
    <Button
      icon="refresh"
      label={t('draft.retry')}
      isLoading={status === 'uploading'}
      onPress={() => dispatch(retryEntry(entryId))}
    />
  );
};

export default DraftActions;
