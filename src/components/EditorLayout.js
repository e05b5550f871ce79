import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import ErrorBanner from './ErrorBanner';
import ScrollScreen from './ScrollScreen';
import DiscardGuard from './sheets/DiscardGuard';
import useFormSubmit from '../hooks/useFormSubmit';

/** The error that `onSubmit` throws shows above Save, since the top of a long form is out of view. */
const EditorLayout = ({ form, header, onSubmit, children }) => {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, submitError } = useFormSubmit(form, onSubmit);

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <ErrorBanner error={submitError} />
          <Button label={t('actions.save')} onPress={submitForm} />
        </>
      }
    >
      {children}
      <DiscardGuard isDirty={isDirty} />
    </ScrollScreen>
  );
};

export default EditorLayout;
