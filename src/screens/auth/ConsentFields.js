import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FormCheckbox from '../../components/form/FormCheckbox';
import { spacing } from '../../styles/metrics';

const CONSENTS = [
  { name: 'acceptsTerms', documentName: 'terms' },
  { name: 'acceptsHealthDataProcessing', documentName: 'privacy' },
];

const ConsentFields = ({ control }) => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();

  return (
    <View style={styles.fields}>
      {CONSENTS.map(({ name, documentName }) => (
        <FormCheckbox
          key={name}
          control={control}
          name={name}
          rules={{ required: t(`consents.${documentName}.required`) }}
          label={t(`consents.${documentName}.label`)}
          link={{
            label: t(`consents.${documentName}.link`),
            onPress: () =>
              navigation.navigate('LegalText', { document: documentName }),
          }}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // The touch targets already add space above the first label and under the last link.
  fields: { marginTop: -spacing.xs, marginBottom: -spacing.lg },
});

export default ConsentFields;
