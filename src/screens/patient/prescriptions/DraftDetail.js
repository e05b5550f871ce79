import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Card from '../../../components/Card';
import ErrorBanner from '../../../components/ErrorBanner';
import ListRow from '../../../components/ListRow';
import ScrollScreen from '../../../components/ScrollScreen';
import { deleteDraft } from '../../../sync/drafts';
import DetailHeader from './DetailHeader';
import DraftActions from './DraftActions';
import PagesCard from './PagesCard';
import StatusCard from './StatusCard';

const DraftDetail = ({ draft }) => {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const dispatch = useDispatch();

  const submitDeletion = () => {
    navigation.goBack();
    return dispatch(deleteDraft(draft));
  };

  return (
    <ScrollScreen
      header={
        <DetailHeader
          profileId={draft.profileId}
          subtitle={draft.title}
          onDelete={submitDeletion}
        />
      }
      footer={<DraftActions draft={draft} />}
    >
      <ErrorBanner error={draft.error} />
      <StatusCard status={draft.status} />
      {draft.pharmacy && (
        <Card>
          <ListRow
            icon="hospital-box-outline"
            tone="success"
            title={draft.pharmacy.name}
            subtitle={t('draft.notReceived')}
          />
        </Card>
      )}
      <PagesCard
        pages={draft.pageFileNames.map(fileName => ({
          thumbnail: { fileName },
          full: { fileName },
        }))}
        note={draft.note}
      />
    </ScrollScreen>
  );
};

export default DraftDetail;
