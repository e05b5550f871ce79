import { isAfter } from 'date-fns/isAfter';
import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import FormTextField from '../../../components/form/FormTextField';
import { getPublishedAt } from './adviceForm';
import InstantFields from './InstantFields';

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 10_000;

const AdviceFields = ({ control, advice }) => {
  const { t } = useTranslation('advice');

  // A rule, not the input's `maxLength`, which would silently cut a pasted text.
  const buildTextRules = maxLength => ({
    validate: text => text.trim() !== '' || t('common:validation.required'),
    maxLength: {
      value: maxLength,
      message: t('common:validation.maxLength', { count: maxLength }),
    },
  });

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('editor.titleField')}
          rules={buildTextRules(MAX_TITLE_LENGTH)}
        />
        <FormTextField
          control={control}
          name="body"
          label={t('editor.bodyField')}
          hint={t('editor.bodyHint')}
          multiline
          rules={buildTextRules(MAX_BODY_LENGTH)}
          inputStyle={styles.body}
        />
      </Card>
      <InstantFields
        control={control}
        name="publication"
        validate={instant =>
          isFuture(instant) || t('editor.publication.invalid')
        }
      />
      <InstantFields
        control={control}
        name="expiry"
        validate={(instant, values) =>
          isAfter(instant, getPublishedAt(values, advice)) ||
          t('editor.expiry.invalid')
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  body: { minHeight: 200 },
});

export default AdviceFields;
