import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ErrorBanner from '../../../components/ErrorBanner';
import ListRow from '../../../components/ListRow';
import PharmacySummary from '../../../components/pharmacies/PharmacySummary';
import BringOriginalBanner from '../../../components/prescriptions/BringOriginalBanner';
import ProfileAvatar from '../../../components/profiles/ProfileAvatar';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useAdapters from '../../../hooks/useAdapters';
import usePharmacyQuery from '../../../hooks/usePharmacyQuery';
import { selectProfile } from '../../../redux/selectors/profiles';
import { spacing } from '../../../styles/metrics';
import { submitToPharmacy } from '../../../sync/drafts';
import { formatCalendarDate } from '../../../utils/dates';
import { formatFullName } from '../../../utils/names';
import SharingSummary from './SharingSummary';

const ConfirmSendScreen = ({ navigation, route }) => {
  const { submission, pharmacy } = route.params;
  const { prescriptionId, profileId, pageCount } = submission;
  const { t } = useTranslation('prescriptions');
  const dispatch = useDispatch();
  const { haptics, permissions } = useAdapters();
  const profile = useSelector(state => selectProfile(state, profileId));
  // The opening status in `route.params` is never refreshed.
  const currentPharmacy = usePharmacyQuery(pharmacy.id).currentData;
  const [submitError, setSubmitError] = useState(null);

  const confirmSubmission = async () => {
    try {
      await dispatch(submitToPharmacy(submission, pharmacy));
    } catch (error) {
      setSubmitError(error);
      return;
    }
    haptics.notifySuccess();
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [
        tabsRoute,
        { name: 'PrescriptionDetail', params: { prescriptionId } },
      ],
    });
    await permissions.request('notifications');
  };

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('confirm.title')} />}
      footer={
        <>
          <ErrorBanner error={submitError} />
          <Button
            icon="send-outline"
            label={t('confirm.action')}
            onPress={confirmSubmission}
          />
        </>
      }
    >
      <View style={styles.introduction}>
        <AppText variant="title">{t('confirm.heading')}</AppText>
        <AppText color="textMuted">{t('confirm.message')}</AppText>
      </View>
      {profile && (
        <Card>
          <ListRow
            leading={<ProfileAvatar profile={profile} />}
            title={formatFullName(profile)}
            subtitle={`${t('profiles:born', { date: formatCalendarDate(profile.birthDate) })} · ${t('pageCount', { count: pageCount })}`}
          />
        </Card>
      )}
      <PharmacySummary pharmacy={currentPharmacy ?? pharmacy} />
      <SharingSummary pharmacy={pharmacy} />
      <BringOriginalBanner />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  introduction: {
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});

export default ConfirmSendScreen;
