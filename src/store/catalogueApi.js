import { requestFunction } from './requestFunction';
import { transitApi } from './transitApi';

const REQUEST_TIMEOUT_MS = 15_000;

// The catalogue is public, so it is cached with the transit answers. The cache of `accountApi` is reset at sign-in,
// which would unmount the form that a guest has filled in.
const catalogueApi = transitApi.injectEndpoints({
  endpoints: (build) => ({
    getCatalogue: build.query({
      queryFn: (_argument, api) => requestFunction({ path: '/account/v1/catalogue', timeout: REQUEST_TIMEOUT_MS }, api),
    }),
  }),
});

export const { useGetCatalogueQuery } = catalogueApi;
