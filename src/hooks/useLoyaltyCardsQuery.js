import {
  LOYALTY_CARDS_RECORD_KEY,
  useListAllLoyaltyCardsQuery,
} from '../api/loyalty';
import useOfflineQuery from './useOfflineQuery';

/** The patient's cards, also offline. It refetches on mount, since no event tells a member that a program stopped. */
const useLoyaltyCardsQuery = () =>
  useOfflineQuery(
    useListAllLoyaltyCardsQuery(undefined, { refetchOnMountOrArgChange: true }),
    LOYALTY_CARDS_RECORD_KEY,
  );

export default useLoyaltyCardsQuery;
