import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import FormLimitedTextField from '../../../components/form/FormLimitedTextField';
import BringOriginalBanner from '../../../components/prescriptions/BringOriginalBanner';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import SectionHeader from '../../../components/SectionHeader';
import DiscardGuard from '../../../components/sheets/DiscardGuard';
import useAdapters from '../../../hooks/useAdapters';
import useRecordId from '../../../hooks/useRecordId';
import { selectProfiles } from '../../../redux/selectors/profiles';
import { selectScanPages } from '../../../redux/slices/scanSlice';
import { saveDraft } from '../../../sync/drafts';
import { discardScan } from '../../../sync/scanPages';
import {
  MAX_NOTE_LENGTH,
  MAX_PAGE_COUNT,
  MAX_TITLE_LENGTH,
} from '../../../utils/prescriptions';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';
import PageGrid from './PageGrid';
import ProfileSelector from './ProfileSelector';

const ScanReviewScreen = ({ navigation }) => {
  const { t } = useTranslation('scan');
  const dispatch = useDispatch();
  const { haptics } = useAdapters();
  const pages = useSelector(selectScanPages);
  const profiles = useSelector(selectProfiles);
  const prescriptionId = useRecordId();
  const scrollViewRef = useRef(null);
  const profileOffsetRef = useRef(0);
  // With several profiles none is preselected, so that a scan never goes under the wrong name by default.
  const { control, handleSubmit } = useForm({
    defaultValues: {
      profileId: profiles?.length === 1 ? profiles[0].id : null,
      title: '',
      note: '',
    },
  });

  useEffect(() => {
    return () => {
      dispatch(discardScan());
    };
  }, [dispatch]);

  const buildScan = ({ profileId, title, note }) => ({
    prescriptionId,
    profileId,
    title: title.trim() || null,
    note: note.trim() || null,
  });

  // Under two rows of pages, a small phone does not show the profile's error.
  const revealProfileError = errors => {
    if (errors.profileId) {
      scrollViewRef.current.scrollTo({ y: profileOffsetRef.current });
    }
  };

  const storeScan = handleSubmit(async fields => {
    try {
      await dispatch(saveDraft({ ...buildScan(fields), pharmacy: null }));
    } catch {
      showErrorToast(t('review.saveFailed'));
      return;
    }
    haptics.notifySuccess();
    navigation.popTo('PatientTabs', { screen: 'Prescriptions', params: {} });
    showSuccessToast(t('review.saved'));
  }, revealProfileError);

  const choosePharmacy = handleSubmit(
    fields =>
      navigation.navigate('PharmacyPicker', {
        submission: {
          origin: 'scan',
          ...buildScan(fields),
          pageCount: pages.length,
        },
      }),
    revealProfileError,
  );

  return (
    <ScrollScreen
      ref={scrollViewRef}
      background="surface"
      header={<ScreenHeader title={t('review.title')} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('prescriptions:saveOnly')}
            disabled={pages.length === 0}
            onPress={storeScan}
          />
          <Button
            label={t('prescriptions:sendToPharmacy')}
            disabled={pages.length === 0}
            onPress={choosePharmacy}
          />
        </ButtonRow>
      }
    >
      <SectionHeader
        title={t('review.pages')}
        detail={t('review.pageCount', {
          number: pages.length,
          total: MAX_PAGE_COUNT,
        })}
      />
      <PageGrid pages={pages} />
      <View
        onLayout={({ nativeEvent }) => {
          profileOffsetRef.current = nativeEvent.layout.y;
        }}
      >
        <SectionHeader title={t('review.profile')} />
      </View>
      <ProfileSelector control={control} />
      <FormLimitedTextField
        control={control}
        name="title"
        label={t('review.titleField')}
        maxLength={MAX_TITLE_LENGTH}
        isOptional
        returnKeyType="done"
      />
      <FormLimitedTextField
        control={control}
        name="note"
        label={t('review.noteField')}
        maxLength={MAX_NOTE_LENGTH}
        isOptional
        multiline
      />
      <BringOriginalBanner />
      <DiscardGuard isDirty={pages.length > 0} />
    </ScrollScreen>
  );
};

export default ScanReviewScreen;
