import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';
import AppText from './AppText';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with dividers between them, under an optional `title`. */
const RowGroup = ({ title, footnote, children }) => (
  <View style={styles.group}>
    {title ? (
      <AppText
        role="heading"
        variant="secondaryStrong"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </AppText>
    ) : null}
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
    {footnote ? (
      <AppText variant="secondary" color="textMuted" style={styles.footnote}>
        {footnote}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
  card: { paddingVertical: spacing.md },
  footnote: { marginHorizontal: spacing.xs },
});

export default RowGroup;
