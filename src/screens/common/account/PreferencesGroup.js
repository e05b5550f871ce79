import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import RowGroup from '../../../components/RowGroup';
import { selectPreferences } from '../../../redux/slices/preferencesSlice';
import { changeLanguage, savePreferences } from '../../../sync/preferences';
import ChoiceRow from './ChoiceRow';
import LinkRow from './LinkRow';

const PreferencesGroup = () => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);

  return (
    <RowGroup title={t('groups.preferences')}>
      <LinkRow
        to="NotificationSettings"
        icon="bell-outline"
        tone="info"
        title={t('notifications:settings.title')}
      />
      <ChoiceRow
        icon="translate"
        tone="info"
        title={t('language.title')}
        labelsByValue={t('language.options', { returnObjects: true })}
        value={preferences.language}
        onChange={language => dispatch(changeLanguage(language))}
      />
      <ChoiceRow
        icon="theme-light-dark"
        tone="info"
        title={t('theme.title')}
        labelsByValue={t('theme.options', { returnObjects: true })}
        value={preferences.colorScheme}
        onChange={colorScheme => dispatch(savePreferences({ colorScheme }))}
      />
    </RowGroup>
  );
};

export default PreferencesGroup;
