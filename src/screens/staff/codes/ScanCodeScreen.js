import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import FormTextField from '../../../components/form/FormTextField';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import ScannerPanel from './ScannerPanel';
import useCodeLookup from './useCodeLookup';

const MAX_INPUT_LENGTH = 64;

const ScanCodeScreen = () => {
  const { t } = useTranslation('codes');
  const { control, handleScan, isSubmitting, submitError, submitForm } =
    useCodeLookup();

  return (
    <ScrollScreen
      background="surface"
      header={<ScreenHeader title={t('title')} />}
      footer={
        <>
          <ErrorBanner error={submitError} />
          <Button
            label={t('submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScannerPanel onScan={handleScan} />
      <FormTextField
        control={control}
        name="code"
        label={t('field')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_INPUT_LENGTH}
        returnKeyType="search"
        onSubmitEditing={submitForm}
        rules={{ validate: code => code.trim() !== '' || t('required') }}
      />
    </ScrollScreen>
  );
};

export default ScanCodeScreen;
