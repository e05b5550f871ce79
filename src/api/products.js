import { generatedApi } from './generated/endpoints';
import { IMAGE_TIMEOUT_MS } from './images';
import { createCompleteListQuery, createPagedQuery } from './requests';

const providesTags = ['Product', 'Pharmacy'];
const invalidatesTags = ['Product'];

export const productEventTags = { 'catalogue:updated': () => invalidatesTags };

export const getPhotoSource = ({ id, pharmacyId, photoId }, size) => ({
  endpointName: 'getProductPhoto',
  args: { pharmacyId, productId: id, photoId, size },
});

export const productsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getProduct: { providesTags },
      getStaffProduct: { providesTags },
      listProductCategories: { providesTags },
      adjustProductStock: { invalidatesTags },
      deleteProductPhoto: { invalidatesTags },
      saveProduct: { invalidatesTags },
      setProductArchived: { invalidatesTags },
      uploadProductPhoto: {
        invalidatesTags,
        extraOptions: { timeoutMs: IMAGE_TIMEOUT_MS },
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listCartProducts: build.query({
        queryFn: createCompleteListQuery('listProducts'),
        providesTags,
      }),
      pageProducts: build.infiniteQuery({
        ...createPagedQuery('listProducts'),
        providesTags,
      }),
      pageStaffProducts: build.infiniteQuery({
        ...createPagedQuery('listStaffProducts'),
        providesTags,
      }),
    }),
  });

export const {
  useAdjustProductStockMutation,
  useDeleteProductPhotoMutation,
  useGetProductQuery,
  useGetStaffProductQuery,
  useListCartProductsQuery,
  useListProductCategoriesQuery,
  usePageProductsInfiniteQuery,
  usePageStaffProductsInfiniteQuery,
  useSaveProductMutation,
  useSetProductArchivedMutation,
} = productsApi;
