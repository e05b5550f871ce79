import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import DeleteButton from '../../../components/DeleteButton';
import EditorLayout from '../../../components/EditorLayout';
import ScreenHeader from '../../../components/ScreenHeader';
import useAdapters from '../../../hooks/useAdapters';
import useFormClosing from '../../../hooks/useFormClosing';
import useRecordId from '../../../hooks/useRecordId';
import { selectHealthRecords } from '../../../redux/selectors/healthRecords';
import { selectProfile } from '../../../redux/selectors/profiles';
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
  const { haptics } = useAdapters();
  const dispatch = useDispatch();
  const profile = useSelector(state => selectProfile(state, profileId));
  const recordId = useRecordId(route.params.recordId);
  // A snapshot, so that neither a sync nor saving changes the open form.
  const [record] = useState(
    useSelector(selectHealthRecords)?.find(({ id }) => id === recordId),
  );
  const { buildValues, buildFields } = RECORD_FORMS[type];
  const form = useForm({ defaultValues: buildValues(record) });
  const { isDirty } = form.formState;
  const [isClosing, closeScreen] = useFormClosing();
  const Fields = FIELDS_BY_TYPE[type];

  const submitRecord = values => {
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
  };

  const deleteRecord = async () => {
    dispatch(deleteHealthRecord(record));
    closeScreen();
  };

  return (
    <EditorLayout
      form={form}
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
      isClosing={isClosing}
      onSubmit={submitRecord}
    >
      <Fields form={form} />
    </EditorLayout>
  );
};

export default HealthRecordFormScreen;
