// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query({
      query: () => ({ url: `/account` }),
    }),
    updateAccount: build.mutation({
      query: queryArg => ({
        url: `/account`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    requestPasswordReset: build.mutation({
      query: queryArg => ({
        url: `/auth/forgot`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    signIn: build.mutation({
      query: queryArg => ({
        url: `/auth/login`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    signOut: build.mutation({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    refreshSession: build.mutation({
      query: queryArg => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    resendCode: build.mutation({
      query: queryArg => ({
        url: `/auth/resend`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    resetPassword: build.mutation({
      query: queryArg => ({
        url: `/auth/reset`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    signUp: build.mutation({
      query: queryArg => ({
        url: `/auth/signup`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    verifyEmail: build.mutation({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    checkLiveness: build.query({
      query: () => ({ url: `/health/live` }),
    }),
    checkReadiness: build.query({
      query: () => ({ url: `/health/ready` }),
    }),
    getHomeSummary: build.query({
      query: () => ({ url: `/home-summary` }),
    }),
    searchPharmacies: build.query({
      query: queryArg => ({
        url: `/pharmacies`,
        params: {
          search: queryArg.search,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getPharmacy: build.query({
      query: queryArg => ({
        url: `/pharmacies/${encodeURIComponent(String(queryArg.pharmacyId))}`,
      }),
    }),
    listPrescriptions: build.query({
      query: queryArg => ({
        url: `/prescriptions`,
        params: {
          profileId: queryArg.profileId,
          status: queryArg.status,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createPrescription: build.mutation({
      query: queryArg => ({
        url: `/prescriptions`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getPrescription: build.query({
      query: queryArg => ({
        url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}`,
      }),
    }),
    deletePrescription: build.mutation({
      query: queryArg => ({
        url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}`,
        method: 'DELETE',
      }),
    }),
    cancelPrescription: build.mutation({
      query: queryArg => ({
        url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/cancel`,
        method: 'POST',
      }),
    }),
    uploadPrescriptionPage: build.mutation({
      query: queryArg => ({
        url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/pages`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getPrescriptionPage: build.query({
      query: queryArg => ({
        url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/pages/${encodeURIComponent(String(queryArg.pageId))}`,
        params: {
          size: queryArg.size,
        },
      }),
    }),
    sendPrescription: build.mutation({
      query: queryArg => ({
        url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/send`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listProfiles: build.query({
      query: queryArg => ({
        url: `/profiles`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    saveProfile: build.mutation({
      query: queryArg => ({
        url: `/profiles/${encodeURIComponent(String(queryArg.profileId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    listStaffPrescriptions: build.query({
      query: queryArg => ({
        url: `/staff/prescriptions`,
        params: {
          status: queryArg.status,
          search: queryArg.search,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    countStaffPrescriptions: build.query({
      query: () => ({ url: `/staff/prescriptions/counts` }),
    }),
    getStaffPrescription: build.query({
      query: queryArg => ({
        url: `/staff/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}`,
      }),
    }),
    getStaffPrescriptionPage: build.query({
      query: queryArg => ({
        url: `/staff/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/pages/${encodeURIComponent(String(queryArg.pageId))}`,
        params: {
          size: queryArg.size,
        },
      }),
    }),
    updatePrescriptionStatus: build.mutation({
      query: queryArg => ({
        url: `/staff/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/status`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
