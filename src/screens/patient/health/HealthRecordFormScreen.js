import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import DeleteButton from '../../../components/DeleteButton';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import DiscardGuard from '../../../components/sheets/DiscardGuard';
import useAdapters from '../../../hooks/useAdapters';
import useFormClosing from '../../../hooks/useFormClosing';
import { selectHealthRecords } from '../../../redux/selectors/healthRecords';
import { selectProfile } from '../../../redux/selectors/profiles';
import { spacing } from '../../../styles/metrics';
import {
  deleteHealthRecord,
  saveHealthRecord,
} from '../../../sync/healthRecords';
import { formatFullName } from '../../../utils/names';
import AllergyFields from './AllergyFields';
import HealthEntryFields from './HealthEntryFields';
import { RECORD_FORMS } from './recordForms';
import TreatmentFields from './TreatmentFields';

const FIELDS_BY_TYPE = {
  treatment: TreatmentFields,
  allergy: AllergyFields,
  healthEntry: HealthEntryFields,
};

/** Edits the record `route.params.recordId`, or adds one of `type` without that parameter. */
const HealthRecordFormScreen = ({ route }) => {
  const { type, profileId } = route.params;
  const { t } = useTranslation('health');
  const { haptics, ids } = useAdapters();
  const dispatch = useDispatch();
  const profile = useSelector(state => selectProfile(state, profileId));
  const [recordId] = useState(() => route.params.recordId ?? ids.createUuid());
  // A snapshot, so that neither a sync nor saving changes the open form.
  const [record] = useState(
    useSelector(selectHealthRecords)?.find(({ id }) => id === recordId),
  );
  const { buildValues, buildFields } = RECORD_FORMS[type];
  const form = useForm({ defaultValues: buildValues(record) });
  const { isDirty } = form.formState;
  const [isClosing, closeScreen] = useFormClosing();
  const Fields = FIELDS_BY_TYPE[type];

  const submitRecord = form.handleSubmit(values => {
    // An unchanged form would still win over another phone's edit.
    if (isDirty || record?.syncStatus === 'rejected') {
      dispatch(
        saveHealthRecord({
          id: recordId,
          profileId,
          type,
          ...buildFields(values, record),
        }),
      );
      haptics.notifySuccess();
    }
    closeScreen();
  });

  const deleteRecord = async () => {
    dispatch(deleteHealthRecord(record));
    closeScreen();
  };

  return (
    <ScrollScreen
      background="surface"
      header={
        <ScreenHeader
          title={t(record ? `${type}.edit` : `${type}.add`)}
          subtitle={profile && formatFullName(profile)}
          actions={
            record && (
              <DeleteButton
                label={t(`${type}.delete`)}
                title={t(`${type}.deleteTitle`)}
                message={t('deleteMessage')}
                onDelete={deleteRecord}
              />
            )
          }
        />
      }
      footer={
        <Button label={t('common:actions.save')} onPress={submitRecord} />
      }
      contentStyle={styles.content}
    >
      <Fields form={form} />
      <DiscardGuard isDirty={isDirty && !isClosing} />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

export default HealthRecordFormScreen;
