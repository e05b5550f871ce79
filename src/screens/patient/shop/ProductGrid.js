import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Card from '../../../components/Card';
import PagedList from '../../../components/PagedList';
import Skeleton from '../../../components/Skeleton';
import { spacing } from '../../../styles/metrics';
import ProductTile from './ProductTile';
import useFontScale from '../../../hooks/useFontScale';

const MIN_COLUMN_WIDTH = 150;
const SKELETON_ROW_COUNT = 2;

const GridSkeleton = ({ columnCount, tileWidth }) => (
  <View style={[styles.row, styles.skeleton]}>
    {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
      <Card key={index} style={{ width: tileWidth }}>
        <Skeleton height={96} />
        <Skeleton width="70%" />
        <Skeleton height={44} />
      </Card>
    ))}
  </View>
);

const ProductGrid = ({ isLoyaltyEnabled, ...listProps }) => {
  const { width } = useWindowDimensions();
  const { fontScale } = useFontScale();
  const columnCount = Math.max(
    1,
    Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)),
  );
  const tileWidth = Math.floor(
    (width - 2 * spacing.lg - (columnCount - 1) * spacing.md) / columnCount,
  );

  const renderTile = ({ item }) => (
    <ProductTile
      product={item}
      isLoyaltyEnabled={isLoyaltyEnabled}
      width={tileWidth}
    />
  );

  return (
    <PagedList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      renderItem={renderTile}
      skeleton={
        <GridSkeleton columnCount={columnCount} tileWidth={tileWidth} />
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default ProductGrid;
