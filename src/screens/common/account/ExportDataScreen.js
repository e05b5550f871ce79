import { useTranslation } from 'react-i18next';

import { useEstimateAccountExportQuery } from '../../../api/account';
import PasswordPromptSheet from '../../../components/account/PasswordPromptSheet';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ErrorBanner from '../../../components/ErrorBanner';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import ExportOverview from './ExportOverview';
import ExportProgress from './ExportProgress';
import useAccountExport from './useAccountExport';
import TextSkeleton from '../../../components/skeletons/TextSkeleton';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';
import Skeleton from '../../../components/Skeleton';

const SKELETON = (
  <>
    <Skeleton width="60%" height={28} />
    <TextSkeleton lineCount={2} />
    <GroupSkeleton />
  </>
);

const ExportDataScreen = () => {
  const { t } = useTranslation('privacy');
  const query = useEstimateAccountExportQuery();
  const {
    step,
    percent,
    error,
    requestPassword,
    startExport,
    cancelExport,
    shareExport,
  } = useAccountExport(query.currentData?.estimatedBytes);

  const renderContent = ({ estimatedBytes }) => {
    if (step === 'downloading') {
      return <ExportProgress percent={percent} />;
    }
    return step === 'ready' ? (
      <EmptyState
        illustration={
          <SpotIllustration icon="file-check-outline" tone="success" />
        }
        title={t('export.readyTitle')}
        message={t('export.readyMessage')}
      />
    ) : (
      <ExportOverview estimatedBytes={estimatedBytes} />
    );
  };

  const renderAction = () => {
    if (step === 'downloading') {
      return (
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={cancelExport}
        />
      );
    }
    return step === 'ready' ? (
      <Button
        icon="export-variant"
        label={t('export.share')}
        onPress={shareExport}
      />
    ) : (
      <Button
        icon="tray-arrow-down"
        label={t('export.action')}
        onPress={requestPassword}
      />
    );
  };

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('export.title')} />}
      footer={query.currentData && renderAction()}
    >
      <ErrorBanner error={error} />
      <QueryBoundary query={query} skeleton={SKELETON}>
        {renderContent}
      </QueryBoundary>
      <PasswordPromptSheet
        isVisible={step === 'confirming'}
        title={t('export.confirmTitle')}
        message={t('export.confirmMessage')}
        submitLabel={t('export.confirm')}
        onSubmit={startExport}
        onClose={cancelExport}
      />
    </ScrollScreen>
  );
};

export default ExportDataScreen;
