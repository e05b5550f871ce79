import { View } from 'react-native';
import useFontScale from '../../hooks/useFontScale';
import createThemedStyles from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/metrics';
import { typography } from '../../styles/typography';
import AppText from '../AppText';
import Icon from '../Icon';
import TextLink from '../TextLink';
import Touchable from '../Touchable';
import FieldMessage from './FieldMessage';

const BOX_SIZE = 24;

/** `link` ({label, onPress}) is a separate target under the label. */
const Checkbox = ({ label, value, onChange, error, link, ref }) => {
  const styles = useStyles();
  const { fontScale } = useFontScale();

  return (
    <View>
      <Touchable
        ref={ref}
        role="checkbox"
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View
          style={[
            styles.box,
            { marginTop: (typography.body.lineHeight * (fontScale - 1)) / 2 },
            error && styles.invalidBox,
            value && styles.checkedBox,
          ]}
        >
          {value && <Icon name="check-bold" size={16} color="onPrimary" />}
        </View>
        <AppText style={styles.label}>{label}</AppText>
      </Touchable>
      <View style={styles.details}>
        <FieldMessage error={error} style={styles.error} />
        {link && <TextLink {...link} style={styles.link} />}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: sizes.touchTarget - BOX_SIZE - spacing.sm,
    paddingBottom: spacing.sm,
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.badge,
    borderColor: colors.inputBorder,
  },
  invalidBox: { borderColor: colors.danger },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
  details: { marginLeft: BOX_SIZE + spacing.md },
  error: { marginTop: 0, marginBottom: spacing.xs },
  link: { alignSelf: 'flex-start', paddingTop: 0 },
}));

export default Checkbox;
