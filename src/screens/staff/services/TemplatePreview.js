import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetTemplatePreviewQuery } from '../../../api/services';
import Banner from '../../../components/Banner';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import useDebouncedValue from '../../../hooks/useDebouncedValue';
import PreviewResult from './PreviewResult';
import { buildPreviewBody } from './templateForm';

const TemplatePreview = ({ control, serviceId, templateId }) => {
  const { t } = useTranslation('agenda');
  const body = buildPreviewBody(useDebouncedValue(useWatch({ control })));
  const query = useGetTemplatePreviewQuery(
    { serviceId, templateId, body },
    { skip: !body },
  );

  if (!body) {
    return <Banner tone="neutral" message={t('preview.incomplete')} />;
  }
  // `data` keeps the previous preview on screen while the next one loads.
  return query.data && !query.error ? (
    <PreviewResult preview={query.data} />
  ) : (
    <InlineQueryFallback query={query} />
  );
};

export default TemplatePreview;
