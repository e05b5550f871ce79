import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import ButtonRow from './ButtonRow';
import ErrorBanner from './ErrorBanner';
import ScrollScreen from './ScrollScreen';
import DiscardGuard from './sheets/DiscardGuard';
import useFormSubmit from '../hooks/useFormSubmit';

/**
 * The error that `onSubmit` throws shows above Save, since the top of a long form is out of view.
 * `isClosing` comes from `useFormClosing`, and other props go to ScrollScreen.
 */
const EditorLayout = ({
  form,
  isClosing = false,
  submitLabel,
  secondaryAction,
  onSubmit,
  children,
  ...screenProps
}) => {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, submitError } = useFormSubmit(form, onSubmit);

  return (
    <ScrollScreen
      {...screenProps}
      footer={
        <>
          <ErrorBanner error={submitError} />
          <ButtonRow>
            {secondaryAction}
            <Button
              label={submitLabel ?? t('actions.save')}
              onPress={submitForm}
            />
          </ButtonRow>
        </>
      }
    >
      {children}
      <DiscardGuard isDirty={isDirty && !isClosing} />
    </ScrollScreen>
  );
};

export default EditorLayout;
