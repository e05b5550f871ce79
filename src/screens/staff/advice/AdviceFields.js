import { isAfter } from 'date-fns/isAfter';
import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import FormLimitedTextField from '../../../components/form/FormLimitedTextField';
import { getPublishedAt } from './adviceForm';
import InstantFields from './InstantFields';

const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 10_000;

const AdviceFields = ({ control, advice }) => {
  const { t } = useTranslation('advice');

  return (
    <>
      <Card>
        <FormLimitedTextField
          control={control}
          name="title"
          label={t('editor.titleField')}
          maxLength={MAX_TITLE_LENGTH}
        />
        <FormLimitedTextField
          control={control}
          name="body"
          label={t('editor.bodyField')}
          hint={t('editor.bodyHint')}
          multiline
          maxLength={MAX_BODY_LENGTH}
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
