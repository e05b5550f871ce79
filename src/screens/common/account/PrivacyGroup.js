import { useTranslation } from 'react-i18next';

import RowGroup from '../../../components/RowGroup';
import LinkRow from './LinkRow';

const PrivacyGroup = ({ isPatient }) => {
  const { t } = useTranslation('privacy');

  return (
    <RowGroup
      title={t('account:groups.privacy')}
      footnote={isPatient ? null : t('deletion.staffNote')}
    >
      {isPatient && (
        <LinkRow
          to="Sharing"
          icon="shield-account-outline"
          title={t('sharing:title')}
        />
      )}
      <LinkRow
        to="ExportData"
        icon="tray-arrow-down"
        title={t('export.title')}
      />
      <LinkRow
        to="LegalDocument"
        params={{ document: 'privacy' }}
        icon="shield-lock-outline"
        title={t('legal:privacy.title')}
      />
      <LinkRow
        to="LegalDocument"
        params={{ document: 'terms' }}
        icon="file-document-outline"
        title={t('legal:terms.title')}
      />
      {isPatient && (
        <LinkRow
          to="DeleteAccount"
          icon="trash-can-outline"
          tone="danger"
          title={t('deletion.title')}
        />
      )}
    </RowGroup>
  );
};

export default PrivacyGroup;
