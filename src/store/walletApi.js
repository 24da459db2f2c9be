import { accountApi } from './accountApi';
import { waitForUserAnswer } from './waitForUserAnswer';
import { saveWallet, selectWallet } from './walletSlice';

const getTravelCardPath = (travelCardId) => `/v1/travel-cards/${encodeURIComponent(travelCardId)}`;

async function saveWrittenWallet(_argument, lifecycle) {
  const answer = await waitForUserAnswer(lifecycle);
  if (answer) lifecycle.dispatch(saveWallet(answer));
}

/** A read is discarded when a write finished while it was in flight, because it may predate that write. */
async function saveReadWallet(_argument, lifecycle) {
  const walletAtRequest = selectWallet(lifecycle.getState());
  const answer = await waitForUserAnswer(lifecycle);
  if (answer && selectWallet(lifecycle.getState()) === walletAtRequest) lifecycle.dispatch(saveWallet(answer));
}

export const walletApi = accountApi.injectEndpoints({
  endpoints: (build) => ({
    getWallet: build.query({
      query: () => ({ path: '/v1/wallet' }),
      onQueryStarted: saveReadWallet,
    }),
    addPaymentMethod: build.mutation({
      query: (token) => ({ path: '/v1/payment-methods', method: 'POST', body: { token } }),
      onQueryStarted: saveWrittenWallet,
    }),
    linkTravelCard: build.mutation({
      query: (body) => ({ path: '/v1/travel-cards', method: 'POST', body }),
      // The message of 'too_many_attempts' is about passwords.
      transformErrorResponse: ({ code }) => ({ code: code === 'too_many_attempts' ? 'too_many_link_attempts' : code }),
      onQueryStarted: saveWrittenWallet,
    }),
    setDefaultSource: build.mutation({
      query: (sourceId) => ({ path: '/v1/wallet/default', method: 'PUT', body: { sourceId } }),
      onQueryStarted: saveWrittenWallet,
    }),
    removeSource: build.mutation({
      query: (sourceId) => ({ path: `/v1/wallet/sources/${encodeURIComponent(sourceId)}`, method: 'DELETE' }),
      onQueryStarted: saveWrittenWallet,
    }),
    getOffers: build.query({
      query: ({ travelCardId, language }) => ({ path: getTravelCardPath(travelCardId), params: { lang: language } }),
      transformResponse: ({ offers }) => offers,
      // An offer is new for one visit only.
      keepUnusedDataFor: 0,
    }),
    markOffersSeen: build.mutation({
      query: ({ travelCardId, offerIds }) => ({
        path: `${getTravelCardPath(travelCardId)}/seen-offers`,
        method: 'PUT',
        body: { offerIds },
      }),
      onQueryStarted: saveWrittenWallet,
    }),
    getTransactions: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ nextCursor }) => nextCursor },
      query: ({ queryArg: { travelCardId, language }, pageParam: cursor }) => ({
        path: `${getTravelCardPath(travelCardId)}/transactions`,
        params: { lang: language, cursor },
      }),
    }),
  }),
});

export const {
  useAddPaymentMethodMutation,
  useGetOffersQuery,
  useGetTransactionsInfiniteQuery,
  useGetWalletQuery,
  useLinkTravelCardMutation,
  useMarkOffersSeenMutation,
  useRemoveSourceMutation,
  useSetDefaultSourceMutation,
} = walletApi;
