import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePagePharmaciesInfiniteQuery } from '../../../api/pharmacies';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import PagedList from '../../../components/PagedList';
import PharmacyCard from '../../../components/pharmacies/PharmacyCard';
import SectionHeader from '../../../components/SectionHeader';
import useFavouritePharmacy from '../../../hooks/useFavouritePharmacy';
import { spacing } from '../../../styles/metrics';
import LocationNotice from './LocationNotice';
import ListSkeleton from '../../../components/ListSkeleton';

/** The favourite leads the unfiltered list with `isFavouriteFirst`, and any list that failed to load. */
const PharmacyList = ({ directory, isFavouriteFirst, onSelect }) => {
  const { t } = useTranslation('pharmacies');
  const { criteria, hasFilters, position, positionStatus, setFilters } =
    directory;
  // Waiting for the position keeps the rows from being reordered under a finger.
  const query = usePagePharmaciesInfiniteQuery(
    { ...criteria, ...position },
    { skip: positionStatus === 'pending' },
  );
  const { currentData, error, isUninitialized } = query;

  const favourite = useFavouritePharmacy();
  const isUnfiltered = !hasFilters && !criteria.search;
  const pinnedPharmacy =
    (isFavouriteFirst && isUnfiltered) || (error && !currentData)
      ? favourite
      : null;
  const pharmacies = useMemo(
    () =>
      currentData?.pages
        .flatMap(page => page.items)
        .filter(({ id }) => id !== pinnedPharmacy?.id),
    [currentData, pinnedPharmacy],
  );
  const hasLocationNotice =
    ['denied', 'unavailable'].includes(positionStatus) && !criteria.search;

  return (
    <PagedList
      // A skipped query throws on `refetch`.
      query={isUninitialized ? { ...query, refetch: () => {} } : query}
      skeleton={<ListSkeleton rowCount={5} lineCount={2} />}
      items={pharmacies}
      isSecondary={Boolean(pinnedPharmacy && error)}
      renderItem={({ item }) => (
        <PharmacyCard pharmacy={item} onSelect={onSelect} />
      )}
      header={
        (pinnedPharmacy || hasLocationNotice) && (
          <>
            {pinnedPharmacy && (
              <>
                <SectionHeader title={t('favourite.title')} />
                <PharmacyCard pharmacy={pinnedPharmacy} onSelect={onSelect} />
                <SectionHeader title={t('directory.others')} />
              </>
            )}
            {hasLocationNotice && <LocationNotice status={positionStatus} />}
          </>
        )
      }
      empty={
        <EmptyState
          illustration={
            <SpotIllustration icon="map-search-outline" tone="primary" />
          }
          title={t('noMatch.title')}
          message={t(
            hasFilters ? 'noMatch.filteredMessage' : 'noMatch.message',
          )}
          action={
            hasFilters && {
              label: t('noMatch.clearFilters'),
              onPress: () => setFilters({}),
            }
          }
        />
      }
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: 0 },
});

export default PharmacyList;
