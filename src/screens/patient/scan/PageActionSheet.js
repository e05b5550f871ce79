import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '../../../components/sheets/ActionSheet';
import useAdapters from '../../../hooks/useAdapters';
import { pageMoved } from '../../../redux/slices/scanSlice';
import { removePage, replacePage } from '../../../sync/scanPages';
import { showErrorToast } from '../../../utils/toasts';

const PageActionSheet = ({ isVisible, pages, index, onClose }) => {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { cropper } = useAdapters();

  const cropPage = async () => {
    try {
      const image = await cropper.cropImage(pages[index], {
        title: t('actions.crop'),
        confirmLabel: t('common:actions.done'),
        cancelLabel: t('common:actions.cancel'),
      });
      if (image) {
        await dispatch(replacePage(index, image));
      }
    } catch {
      showErrorToast(t('actions.cropFailed'));
    }
  };
  const movePage = toIndex =>
    dispatch(pageMoved({ fromIndex: index, toIndex }));

  const actions = [
    { label: t('actions.crop'), icon: 'crop-rotate', onPress: cropPage },
    {
      label: t('actions.retake'),
      icon: 'camera-retake-outline',
      onPress: () => navigation.navigate('ScanCamera', { retakeIndex: index }),
    },
    index > 0 && {
      label: t('actions.moveEarlier'),
      icon: 'arrow-left',
      onPress: () => movePage(index - 1),
    },
    index < pages.length - 1 && {
      label: t('actions.moveLater'),
      icon: 'arrow-right',
      onPress: () => movePage(index + 1),
    },
    {
      label: t('actions.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => dispatch(removePage(index)),
    },
  ];

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('page', { number: index + 1 })}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
};

export default PageActionSheet;
