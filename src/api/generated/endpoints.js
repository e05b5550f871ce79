// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query({
      query: () => ({ url: `/account` }),
    }),
    deleteAccount: build.mutation({
      query: queryArg => ({
        url: `/account`,
        method: 'DELETE',
        body: queryArg.body,
      }),
    }),
    updateAccount: build.mutation({
      query: queryArg => ({
        url: `/account`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    listAccessLog: build.query({
      query: queryArg => ({
        url: `/account/access-log`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    estimateAccountExport: build.query({
      query: () => ({ url: `/account/export` }),
    }),
    exportAccount: build.mutation({
      query: queryArg => ({
        url: `/account/export`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    setFavouritePharmacy: build.mutation({
      query: queryArg => ({
        url: `/account/favourite-pharmacy`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    clearFavouritePharmacy: build.mutation({
      query: () => ({ url: `/account/favourite-pharmacy`, method: 'DELETE' }),
    }),
    changePassword: build.mutation({
      query: queryArg => ({
        url: `/account/password`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    checkPassword: build.mutation({
      query: queryArg => ({
        url: `/account/password/check`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listSessions: build.query({
      query: queryArg => ({
        url: `/account/sessions`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    revokeSession: build.mutation({
      query: queryArg => ({
        url: `/account/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
        method: 'DELETE',
      }),
    }),
    getAdvice: build.query({
      query: queryArg => ({
        url: `/advice/${encodeURIComponent(String(queryArg.adviceId))}`,
      }),
    }),
    listAllergies: build.query({
      query: queryArg => ({
        url: `/allergies`,
        params: {
          profileId: queryArg.profileId,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    saveAllergy: build.mutation({
      query: queryArg => ({
        url: `/allergies/${encodeURIComponent(String(queryArg.recordId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteAllergy: build.mutation({
      query: queryArg => ({
        url: `/allergies/${encodeURIComponent(String(queryArg.recordId))}`,
        method: 'DELETE',
        params: {
          updatedAt: queryArg.updatedAt,
        },
      }),
    }),
    listAppointments: build.query({
      query: queryArg => ({
        url: `/appointments`,
        params: {
          period: queryArg.period,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    bookAppointment: build.mutation({
      query: queryArg => ({
        url: `/appointments`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getAppointment: build.query({
      query: queryArg => ({
        url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}`,
      }),
    }),
    getAppointmentCalendarFile: build.query({
      query: queryArg => ({
        url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/calendar-file`,
      }),
    }),
    cancelAppointment: build.mutation({
      query: queryArg => ({
        url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/cancel`,
        method: 'POST',
      }),
    }),
    rescheduleAppointment: build.mutation({
      query: queryArg => ({
        url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/reschedule`,
        method: 'POST',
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
    checkResetCode: build.mutation({
      query: queryArg => ({
        url: `/auth/reset/check`,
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
    listConsents: build.query({
      query: queryArg => ({
        url: `/consents`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    saveConsent: build.mutation({
      query: queryArg => ({
        url: `/consents`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    listConsentChanges: build.query({
      query: queryArg => ({
        url: `/consents/history`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    listDoseLogs: build.query({
      query: () => ({ url: `/dose-logs` }),
    }),
    saveDoseLog: build.mutation({
      query: queryArg => ({
        url: `/dose-logs`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    listHealthEntries: build.query({
      query: queryArg => ({
        url: `/health-entries`,
        params: {
          profileId: queryArg.profileId,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    saveHealthEntry: build.mutation({
      query: queryArg => ({
        url: `/health-entries/${encodeURIComponent(String(queryArg.recordId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteHealthEntry: build.mutation({
      query: queryArg => ({
        url: `/health-entries/${encodeURIComponent(String(queryArg.recordId))}`,
        method: 'DELETE',
        params: {
          updatedAt: queryArg.updatedAt,
        },
      }),
    }),
    listHealthRecordChanges: build.query({
      query: queryArg => ({
        url: `/health-records`,
        params: {
          afterRevision: queryArg.afterRevision,
        },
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
    listLoyaltyCards: build.query({
      query: queryArg => ({
        url: `/loyalty`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getLoyaltyCard: build.query({
      query: queryArg => ({
        url: `/loyalty/${encodeURIComponent(String(queryArg.pharmacyId))}`,
      }),
    }),
    joinLoyaltyProgram: build.mutation({
      query: queryArg => ({
        url: `/loyalty/${encodeURIComponent(String(queryArg.pharmacyId))}`,
        method: 'POST',
      }),
    }),
    listLoyaltyEvents: build.query({
      query: queryArg => ({
        url: `/loyalty/${encodeURIComponent(String(queryArg.pharmacyId))}/events`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    redeemReward: build.mutation({
      query: queryArg => ({
        url: `/loyalty/${encodeURIComponent(String(queryArg.pharmacyId))}/redemptions`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listNotifications: build.query({
      query: queryArg => ({
        url: `/notifications`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    markAllNotificationsRead: build.mutation({
      query: () => ({ url: `/notifications/read`, method: 'POST' }),
    }),
    getNotificationSettings: build.query({
      query: () => ({ url: `/notifications/settings` }),
    }),
    updateNotificationSettings: build.mutation({
      query: queryArg => ({
        url: `/notifications/settings`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    countUnreadNotifications: build.query({
      query: () => ({ url: `/notifications/unread-count` }),
    }),
    acknowledgeNotification: build.mutation({
      query: queryArg => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/acknowledge`,
        method: 'POST',
      }),
    }),
    markNotificationRead: build.mutation({
      query: queryArg => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
        method: 'POST',
      }),
    }),
    searchPharmacies: build.query({
      query: queryArg => ({
        url: `/pharmacies`,
        params: {
          search: queryArg.search,
          openNow: queryArg.openNow,
          loyalty: queryArg.loyalty,
          service: queryArg.service,
          lat: queryArg.lat,
          lng: queryArg.lng,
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
    listPharmacyAdvice: build.query({
      query: queryArg => ({
        url: `/pharmacies/${encodeURIComponent(String(queryArg.pharmacyId))}/advice`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getPreparationTime: build.query({
      query: queryArg => ({
        url: `/pharmacies/${encodeURIComponent(String(queryArg.pharmacyId))}/preparation-time`,
      }),
    }),
    listProductCategories: build.query({
      query: queryArg => ({
        url: `/pharmacies/${encodeURIComponent(String(queryArg.pharmacyId))}/product-categories`,
      }),
    }),
    listProducts: build.query({
      query: queryArg => ({
        url: `/pharmacies/${encodeURIComponent(String(queryArg.pharmacyId))}/products`,
        params: {
          search: queryArg.search,
          category: queryArg.category,
          ids: queryArg.ids,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getProduct: build.query({
      query: queryArg => ({
        url: `/pharmacies/${encodeURIComponent(String(queryArg.pharmacyId))}/products/${encodeURIComponent(String(queryArg.productId))}`,
      }),
    }),
    getProductPhoto: build.query({
      query: queryArg => ({
        url: `/pharmacies/${encodeURIComponent(String(queryArg.pharmacyId))}/products/${encodeURIComponent(String(queryArg.productId))}/photos/${encodeURIComponent(String(queryArg.photoId))}`,
        params: {
          size: queryArg.size,
        },
      }),
    }),
    listRewards: build.query({
      query: queryArg => ({
        url: `/pharmacies/${encodeURIComponent(String(queryArg.pharmacyId))}/rewards`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    listPharmacyServices: build.query({
      query: queryArg => ({
        url: `/pharmacies/${encodeURIComponent(String(queryArg.pharmacyId))}/services`,
      }),
    }),
    listPharmacyPins: build.query({
      query: queryArg => ({
        url: `/pharmacy-pins`,
        params: {
          search: queryArg.search,
          openNow: queryArg.openNow,
          loyalty: queryArg.loyalty,
          service: queryArg.service,
          west: queryArg.west,
          south: queryArg.south,
          east: queryArg.east,
          north: queryArg.north,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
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
    setPrescriptionRenewal: build.mutation({
      query: queryArg => ({
        url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/renewal`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    repeatPrescription: build.mutation({
      query: queryArg => ({
        url: `/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/repeat`,
        method: 'POST',
        body: queryArg.body,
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
    deleteProfile: build.mutation({
      query: queryArg => ({
        url: `/profiles/${encodeURIComponent(String(queryArg.profileId))}`,
        method: 'DELETE',
      }),
    }),
    listReservations: build.query({
      query: queryArg => ({
        url: `/reservations`,
        params: {
          status: queryArg.status,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    createReservation: build.mutation({
      query: queryArg => ({
        url: `/reservations`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getReservation: build.query({
      query: queryArg => ({
        url: `/reservations/${encodeURIComponent(String(queryArg.reservationId))}`,
      }),
    }),
    cancelReservation: build.mutation({
      query: queryArg => ({
        url: `/reservations/${encodeURIComponent(String(queryArg.reservationId))}/cancel`,
        method: 'POST',
      }),
    }),
    getServiceAvailability: build.query({
      query: queryArg => ({
        url: `/services/${encodeURIComponent(String(queryArg.serviceId))}/availability`,
      }),
    }),
    listServiceSlots: build.query({
      query: queryArg => ({
        url: `/services/${encodeURIComponent(String(queryArg.serviceId))}/slots`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    listStaffAdvice: build.query({
      query: queryArg => ({
        url: `/staff/advice`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getStaffAdvice: build.query({
      query: queryArg => ({
        url: `/staff/advice/${encodeURIComponent(String(queryArg.adviceId))}`,
      }),
    }),
    saveAdvice: build.mutation({
      query: queryArg => ({
        url: `/staff/advice/${encodeURIComponent(String(queryArg.adviceId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteAdvice: build.mutation({
      query: queryArg => ({
        url: `/staff/advice/${encodeURIComponent(String(queryArg.adviceId))}`,
        method: 'DELETE',
      }),
    }),
    getAgendaWeek: build.query({
      query: queryArg => ({
        url: `/staff/agenda`,
        params: {
          date: queryArg.date,
        },
      }),
    }),
    countClosedDayAppointments: build.query({
      query: () => ({ url: `/staff/agenda/closed-days` }),
    }),
    listStaffAppointments: build.query({
      query: queryArg => ({
        url: `/staff/appointments`,
        params: {
          date: queryArg.date,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getStaffAppointment: build.query({
      query: queryArg => ({
        url: `/staff/appointments/${encodeURIComponent(String(queryArg.appointmentId))}`,
      }),
    }),
    updateAppointmentStatus: build.mutation({
      query: queryArg => ({
        url: `/staff/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/status`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    previewBlockedPeriod: build.mutation({
      query: queryArg => ({
        url: `/staff/blocked-periods/preview`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    blockPeriod: build.mutation({
      query: queryArg => ({
        url: `/staff/blocked-periods/${encodeURIComponent(String(queryArg.periodId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    unblockPeriod: build.mutation({
      query: queryArg => ({
        url: `/staff/blocked-periods/${encodeURIComponent(String(queryArg.periodId))}`,
        method: 'DELETE',
      }),
    }),
    lookUpCode: build.mutation({
      query: queryArg => ({
        url: `/staff/codes/lookup`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getMemberAccount: build.query({
      query: queryArg => ({
        url: `/staff/loyalty/${encodeURIComponent(String(queryArg.accountId))}`,
      }),
    }),
    listMemberEvents: build.query({
      query: queryArg => ({
        url: `/staff/loyalty/${encodeURIComponent(String(queryArg.accountId))}/events`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    recordPurchase: build.mutation({
      query: queryArg => ({
        url: `/staff/loyalty/${encodeURIComponent(String(queryArg.accountId))}/purchases`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    voidPurchase: build.mutation({
      query: queryArg => ({
        url: `/staff/loyalty/${encodeURIComponent(String(queryArg.accountId))}/purchases/${encodeURIComponent(String(queryArg.eventId))}/void`,
        method: 'POST',
      }),
    }),
    getStaffPharmacy: build.query({
      query: () => ({ url: `/staff/pharmacy` }),
    }),
    updateStaffPharmacy: build.mutation({
      query: queryArg => ({
        url: `/staff/pharmacy`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    saveOpeningException: build.mutation({
      query: queryArg => ({
        url: `/staff/pharmacy/exceptions/${encodeURIComponent(String(queryArg.exceptionId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteOpeningException: build.mutation({
      query: queryArg => ({
        url: `/staff/pharmacy/exceptions/${encodeURIComponent(String(queryArg.exceptionId))}`,
        method: 'DELETE',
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
    addPrescriptionNotice: build.mutation({
      query: queryArg => ({
        url: `/staff/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/notices`,
        method: 'POST',
        body: queryArg.body,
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
    setPrescriptionReadyBy: build.mutation({
      query: queryArg => ({
        url: `/staff/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/ready-by`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    getSharedRecord: build.query({
      query: queryArg => ({
        url: `/staff/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/shared-record`,
      }),
    }),
    updatePrescriptionStatus: build.mutation({
      query: queryArg => ({
        url: `/staff/prescriptions/${encodeURIComponent(String(queryArg.prescriptionId))}/status`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listStaffProducts: build.query({
      query: queryArg => ({
        url: `/staff/products`,
        params: {
          isArchived: queryArg.isArchived,
          search: queryArg.search,
          category: queryArg.category,
          ids: queryArg.ids,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getStaffProduct: build.query({
      query: queryArg => ({
        url: `/staff/products/${encodeURIComponent(String(queryArg.productId))}`,
      }),
    }),
    saveProduct: build.mutation({
      query: queryArg => ({
        url: `/staff/products/${encodeURIComponent(String(queryArg.productId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    setProductArchived: build.mutation({
      query: queryArg => ({
        url: `/staff/products/${encodeURIComponent(String(queryArg.productId))}/archived`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    uploadProductPhoto: build.mutation({
      query: queryArg => ({
        url: `/staff/products/${encodeURIComponent(String(queryArg.productId))}/photo`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteProductPhoto: build.mutation({
      query: queryArg => ({
        url: `/staff/products/${encodeURIComponent(String(queryArg.productId))}/photo`,
        method: 'DELETE',
      }),
    }),
    adjustProductStock: build.mutation({
      query: queryArg => ({
        url: `/staff/products/${encodeURIComponent(String(queryArg.productId))}/stock-adjustments`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listStaffReservations: build.query({
      query: queryArg => ({
        url: `/staff/reservations`,
        params: {
          status: queryArg.status,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    countStaffReservations: build.query({
      query: () => ({ url: `/staff/reservations/counts` }),
    }),
    getStaffReservation: build.query({
      query: queryArg => ({
        url: `/staff/reservations/${encodeURIComponent(String(queryArg.reservationId))}`,
      }),
    }),
    updateReservationStatus: build.mutation({
      query: queryArg => ({
        url: `/staff/reservations/${encodeURIComponent(String(queryArg.reservationId))}/status`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    saveReward: build.mutation({
      query: queryArg => ({
        url: `/staff/rewards/${encodeURIComponent(String(queryArg.rewardId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteReward: build.mutation({
      query: queryArg => ({
        url: `/staff/rewards/${encodeURIComponent(String(queryArg.rewardId))}`,
        method: 'DELETE',
      }),
    }),
    listSavedReplies: build.query({
      query: queryArg => ({
        url: `/staff/saved-replies`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    saveReply: build.mutation({
      query: queryArg => ({
        url: `/staff/saved-replies/${encodeURIComponent(String(queryArg.replyId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteSavedReply: build.mutation({
      query: queryArg => ({
        url: `/staff/saved-replies/${encodeURIComponent(String(queryArg.replyId))}`,
        method: 'DELETE',
      }),
    }),
    listStaffServices: build.query({
      query: () => ({ url: `/staff/services` }),
    }),
    saveService: build.mutation({
      query: queryArg => ({
        url: `/staff/services/${encodeURIComponent(String(queryArg.serviceId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    saveSlotTemplate: build.mutation({
      query: queryArg => ({
        url: `/staff/services/${encodeURIComponent(String(queryArg.serviceId))}/templates/${encodeURIComponent(String(queryArg.templateId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteSlotTemplate: build.mutation({
      query: queryArg => ({
        url: `/staff/services/${encodeURIComponent(String(queryArg.serviceId))}/templates/${encodeURIComponent(String(queryArg.templateId))}`,
        method: 'DELETE',
      }),
    }),
    previewSlotTemplate: build.mutation({
      query: queryArg => ({
        url: `/staff/services/${encodeURIComponent(String(queryArg.serviceId))}/templates/${encodeURIComponent(String(queryArg.templateId))}/preview`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listStaffThreads: build.query({
      query: queryArg => ({
        url: `/staff/threads`,
        params: {
          needsReply: queryArg.needsReply,
          search: queryArg.search,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    openStaffThread: build.mutation({
      query: queryArg => ({
        url: `/staff/threads`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    countStaffThreads: build.query({
      query: () => ({ url: `/staff/threads/counts` }),
    }),
    resolveThread: build.mutation({
      query: queryArg => ({
        url: `/staff/threads/${encodeURIComponent(String(queryArg.threadId))}/resolve`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getStaffVoucher: build.query({
      query: queryArg => ({
        url: `/staff/vouchers/${encodeURIComponent(String(queryArg.voucherId))}`,
      }),
    }),
    markVoucherUsed: build.mutation({
      query: queryArg => ({
        url: `/staff/vouchers/${encodeURIComponent(String(queryArg.voucherId))}/use`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listThreads: build.query({
      query: queryArg => ({
        url: `/threads`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    openThread: build.mutation({
      query: queryArg => ({
        url: `/threads`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getThread: build.query({
      query: queryArg => ({
        url: `/threads/${encodeURIComponent(String(queryArg.threadId))}`,
      }),
    }),
    sendImageMessage: build.mutation({
      query: queryArg => ({
        url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/images`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getMessageImage: build.query({
      query: queryArg => ({
        url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/images/${encodeURIComponent(String(queryArg.messageId))}`,
        params: {
          size: queryArg.size,
        },
      }),
    }),
    listMessages: build.query({
      query: queryArg => ({
        url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/messages`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    sendMessage: build.mutation({
      query: queryArg => ({
        url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/messages`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    markThreadRead: build.mutation({
      query: queryArg => ({
        url: `/threads/${encodeURIComponent(String(queryArg.threadId))}/read`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listTreatments: build.query({
      query: queryArg => ({
        url: `/treatments`,
        params: {
          profileId: queryArg.profileId,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    saveTreatment: build.mutation({
      query: queryArg => ({
        url: `/treatments/${encodeURIComponent(String(queryArg.recordId))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteTreatment: build.mutation({
      query: queryArg => ({
        url: `/treatments/${encodeURIComponent(String(queryArg.recordId))}`,
        method: 'DELETE',
        params: {
          updatedAt: queryArg.updatedAt,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
