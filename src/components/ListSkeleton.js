import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/metrics';
import Card from './Card';
import RowSkeleton from './skeletons/RowSkeleton';

/** One card a row. Other props go to RowSkeleton. */
const ListSkeleton = ({ rowCount = 4, ...rowProps }) => (
  <View style={styles.list}>
    {Array.from({ length: rowCount }, (_, index) => (
      <Card key={index}>
        <RowSkeleton {...rowProps} />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});

export default ListSkeleton;
