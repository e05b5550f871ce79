import { generatedApi } from './generated/endpoints';
import { createRecordWriter } from './offlineRecords';
import { createCompleteListQuery, createPagedQuery } from './requests';

export const LOYALTY_CARDS_RECORD_KEY = 'loyaltyCards';

// Every response depends on the pharmacy's `loyaltyEnabled`.
const providesTags = ['Loyalty', 'Pharmacy'];
const invalidatesTags = ['Loyalty'];

export const loyaltyEventTags = {
  'loyalty:updated': () => ['Loyalty'],
  'reward:updated': () => ['Reward'],
};

export const loyaltyApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getMemberAccount: { providesTags },
      getStaffVoucher: { providesTags },
      joinLoyaltyProgram: { invalidatesTags },
      markVoucherUsed: { invalidatesTags },
      recordPurchase: { invalidatesTags },
      voidPurchase: { invalidatesTags },
      redeemReward: { invalidatesTags: ['Loyalty', 'Reward'] },
      deleteReward: { invalidatesTags: ['Reward'] },
      saveReward: { invalidatesTags: ['Reward'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listAllLoyaltyCards: build.query({
        queryFn: createCompleteListQuery('listLoyaltyCards'),
        providesTags,
        onQueryStarted: createRecordWriter(() => LOYALTY_CARDS_RECORD_KEY),
      }),
      listAllRewards: build.query({
        queryFn: createCompleteListQuery('listRewards'),
        providesTags: ['Reward', 'Pharmacy'],
      }),
      pageLoyaltyEvents: build.infiniteQuery({
        ...createPagedQuery('listLoyaltyEvents'),
        providesTags,
      }),
      pageMemberEvents: build.infiniteQuery({
        ...createPagedQuery('listMemberEvents'),
        providesTags,
      }),
    }),
  });

export const {
  useDeleteRewardMutation,
  useGetMemberAccountQuery,
  useGetStaffVoucherQuery,
  useJoinLoyaltyProgramMutation,
  useListAllLoyaltyCardsQuery,
  useListAllRewardsQuery,
  useMarkVoucherUsedMutation,
  usePageLoyaltyEventsInfiniteQuery,
  usePageMemberEventsInfiniteQuery,
  useRecordPurchaseMutation,
  useRedeemRewardMutation,
  useSaveRewardMutation,
  useVoidPurchaseMutation,
} = loyaltyApi;
