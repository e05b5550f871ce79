import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useFocusState from '../../hooks/useFocusState';
import createThemedStyles from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import Icon from '../Icon';
import IconButton from '../IconButton';
import AppTextInput from './AppTextInput';

const MAX_SEARCH_LENGTH = 100;

const SearchField = ({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, focusHandlers] = useFocusState(inputProps);

  return (
    <View style={[styles.field, isFocused && styles.focusedField, style]}>
      <Icon name="magnify" size={22} color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
        {...focusHandlers}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('fields.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.primaryText },
  input: { minHeight: 46, padding: spacing.sm },
}));

export default SearchField;
