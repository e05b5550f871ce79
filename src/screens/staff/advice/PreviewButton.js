import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AdviceArticle from '../../../components/advice/AdviceArticle';
import Button from '../../../components/Button';
import BottomSheet from '../../../components/sheets/BottomSheet';
import { buildRequestBody, getPublishedAt } from './adviceForm';

const PreviewButton = ({ form, advice }) => {
  const { t } = useTranslation('advice');
  const [preview, setPreview] = useState(null);

  const openPreview = form.handleSubmit(values =>
    setPreview({
      ...buildRequestBody(values),
      publishedAt: getPublishedAt(values, advice),
    }),
  );

  return (
    <>
      <Button
        variant="secondary"
        label={t('editor.preview')}
        onPress={openPreview}
      />
      <BottomSheet
        isVisible={preview !== null}
        title={t('editor.previewTitle')}
        onClose={() => setPreview(null)}
      >
        {preview && <AdviceArticle advice={preview} />}
      </BottomSheet>
    </>
  );
};

export default PreviewButton;
