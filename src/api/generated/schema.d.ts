// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's account. */
    get: operations['getAccount'];
    put?: never;
    post?: never;
    /** Freezes the caller's account at once, and schedules its erasure in 7 days. */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    /** Changes the given settings of the caller's account. */
    patch: operations['updateAccount'];
    trace?: never;
  };
  '/account/access-log': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists what pharmacists saw of the caller's profiles in the last 12 months, newest first. */
    get: operations['listAccessLog'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Estimates the size of the caller's export. */
    get: operations['estimateAccountExport'];
    put?: never;
    /**
     * Streams all the caller's records and images as one JSON object of arrays.
     * @description An unreadable image has `isMissing` set. Any other failure after the status line aborts the
     *     connection.
     */
    post: operations['exportAccount'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/favourite-pharmacy': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Makes a pharmacy that offers the app the caller's favourite. */
    put: operations['setFavouritePharmacy'];
    post?: never;
    /** Leaves the caller without a favourite pharmacy. */
    delete: operations['clearFavouritePharmacy'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Changes the caller's password and ends their other sessions. */
    post: operations['changePassword'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/password/check': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Checks the caller's password. A wrong one counts towards the lockout. */
    post: operations['checkPassword'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's signed-in devices, latest sign-in first. */
    get: operations['listSessions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/sessions/{sessionId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Signs one of the caller's devices out. That device then wipes the account's data. */
    delete: operations['revokeSession'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/advice/{adviceId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one article, unless it is scheduled or expired. */
    get: operations['getAdvice'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/allergies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's allergies. */
    get: operations['listAllergies'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/allergies/{recordId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or replaces an allergy. The most recent `updatedAt` wins. */
    put: operations['saveAllergy'];
    post?: never;
    /** Deletes an allergy, unless it was edited after `updatedAt`. */
    delete: operations['deleteAllergy'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/appointments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's upcoming or past appointments. */
    get: operations['listAppointments'];
    put?: never;
    /** Books a slot for a profile. A repeated `id` returns the existing appointment. */
    post: operations['bookAppointment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/appointments/{appointmentId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one of the caller's appointments. */
    get: operations['getAppointment'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/appointments/{appointmentId}/calendar-file': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one of the caller's appointments as an iCalendar file. */
    get: operations['getAppointmentCalendarFile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/appointments/{appointmentId}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancels an appointment until 2 hours before its start. A repeated request changes nothing. */
    post: operations['cancelAppointment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/appointments/{appointmentId}/reschedule': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Moves an appointment to another slot. If that fails, it keeps its current slot. */
    post: operations['rescheduleAppointment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/forgot': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Emails a password reset code. The response is the same for an unknown address. */
    post: operations['requestPasswordReset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Checks the password and starts a session. */
    post: operations['signIn'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Ends the caller's session and closes its sockets. */
    post: operations['signOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Issues a new access token and extends the session. The refresh token stays the same. */
    post: operations['refreshSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/resend': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Emails a new verification code if the address has an unverified sign-up. */
    post: operations['resendCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sets a new password with a reset code, clears the lockout and ends every session of the account. */
    post: operations['resetPassword'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/reset/check': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Checks a reset code without using it up. A wrong code spends one of its attempts. */
    post: operations['checkResetCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/signup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Starts a patient's sign-up and emails a verification code.
     * @description The response is the same for an address that already has an account.
     */
    post: operations['signUp'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Verifies the address with its code and starts a session.
     * @description `password` becomes the account's password, since anyone can sign up with another's address.
     */
    post: operations['verifyEmail'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/consents': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the consents that the caller has set. One that is not listed is not granted. */
    get: operations['listConsents'];
    /** Grants or revokes one category for one pharmacy. Only granting needs it to offer the app. */
    put: operations['saveConsent'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/consents/history': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's grants and revocations, newest first. */
    get: operations['listConsentChanges'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/dose-logs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the dose logs of all the caller's profiles for the last seven days in any time zone. */
    get: operations['listDoseLogs'];
    /** Sets the status of a dose. The most recent `updatedAt` wins, and is returned. */
    put: operations['saveDoseLog'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's measurements, vaccinations and notes. */
    get: operations['listHealthEntries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health-entries/{recordId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or replaces a measurement, vaccination or note. The most recent `updatedAt` wins. */
    put: operations['saveHealthEntry'];
    post?: never;
    /** Deletes a measurement, vaccination or note, unless it was edited after `updatedAt`. */
    delete: operations['deleteHealthEntry'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health-records': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns, in one response, what changed in the records of all the caller's profiles. */
    get: operations['listHealthRecordChanges'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health/live': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Answers 200 while the process serves requests. */
    get: operations['checkLiveness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/health/ready': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Answers 200 while MySQL is reachable and the media directory writable, and 503 otherwise. */
    get: operations['checkReadiness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/home-summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the content of the caller's Home screen. */
    get: operations['getHomeSummary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/loyalty': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's cards at participating pharmacies, oldest first. */
    get: operations['listLoyaltyCards'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/loyalty/{pharmacyId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's card at a pharmacy, or 404 before they join. */
    get: operations['getLoyaltyCard'];
    put?: never;
    /** Joins a pharmacy's program. A member gets their existing card. */
    post: operations['joinLoyaltyProgram'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/loyalty/{pharmacyId}/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the history of the caller's card, latest first. */
    get: operations['listLoyaltyEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/loyalty/{pharmacyId}/redemptions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Spends points on a reward. A repeated `id` returns the existing voucher. */
    post: operations['redeemReward'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's notifications, newest first. */
    get: operations['listNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks all of the caller's notifications as read. */
    post: operations['markAllNotificationsRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/settings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's notification settings. */
    get: operations['getNotificationSettings'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Changes the given notification settings. */
    patch: operations['updateNotificationSettings'];
    trace?: never;
  };
  '/notifications/unread-count': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Counts the caller's unread notifications. */
    get: operations['countUnreadNotifications'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{notificationId}/acknowledge': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Records that a phone displayed the notification, which is then not emailed. It stays unread. */
    post: operations['acknowledgeNotification'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/notifications/{notificationId}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks one notification as read. */
    post: operations['markNotificationRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the network's pharmacies by distance or by name, including those that do not offer the app. */
    get: operations['searchPharmacies'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacies/{pharmacyId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one pharmacy with its hours. */
    get: operations['getPharmacy'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacies/{pharmacyId}/advice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a pharmacy's published advice, newest first. */
    get: operations['listPharmacyAdvice'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacies/{pharmacyId}/preparation-time': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the median preparation time of a pharmacy's latest 50 prescriptions within 60 days. */
    get: operations['getPreparationTime'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacies/{pharmacyId}/product-categories': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the categories in which a pharmacy has products. */
    get: operations['listProductCategories'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacies/{pharmacyId}/products': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a pharmacy's products by name. */
    get: operations['listProducts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacies/{pharmacyId}/products/{productId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a product that is not archived. */
    get: operations['getProduct'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacies/{pharmacyId}/products/{productId}/photos/{photoId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a product's current photo. */
    get: operations['getProductPhoto'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacies/{pharmacyId}/rewards': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a pharmacy's rewards, cheapest first. */
    get: operations['listRewards'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacies/{pharmacyId}/services': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a pharmacy's active services, in one page, each with its next free slot. */
    get: operations['listPharmacyServices'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/pharmacy-pins': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Lists the positions of the matching pharmacies in an area. The first page is a sample of the
     *     whole area, and each later one adds detail.
     */
    get: operations['listPharmacyPins'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/prescriptions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's prescriptions, newest first. */
    get: operations['listPrescriptions'];
    put?: never;
    /** Creates a stored prescription without pages. A repeated `id` returns the existing one. */
    post: operations['createPrescription'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/prescriptions/{prescriptionId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one of the caller's prescriptions with its pages and timeline. */
    get: operations['getPrescription'];
    put?: never;
    post?: never;
    /** Deletes a prescription that is not in progress, with its pages. */
    delete: operations['deletePrescription'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/prescriptions/{prescriptionId}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancels a prescription whose status is still `sent`. */
    post: operations['cancelPrescription'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/prescriptions/{prescriptionId}/pages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adds a page to a stored prescription. A repeated `order` returns the existing page. */
    post: operations['uploadPrescriptionPage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/prescriptions/{prescriptionId}/pages/{pageId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the image of one of the caller's pages. */
    get: operations['getPrescriptionPage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/prescriptions/{prescriptionId}/renewal': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Sets a prescription's last valid day and renewal interval. An interval needs a sent prescription. */
    put: operations['setPrescriptionRenewal'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/prescriptions/{prescriptionId}/repeat': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Sends a copy of a collected, rejected or cancelled prescription to the same pharmacy.
     * @description The renewal reminder moves to the copy. A repeated `id` returns the existing copy.
     */
    post: operations['repeatPrescription'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/prescriptions/{prescriptionId}/send': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sends a stored prescription to a pharmacy. A repeated send returns the prescription unchanged. */
    post: operations['sendPrescription'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/profiles': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's profiles: their own first, then dependants by creation. */
    get: operations['listProfiles'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/profiles/{profileId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or replaces a profile, whose id the client generates. A deleted profile's id gets 404. */
    put: operations['saveProfile'];
    post?: never;
    /** Deletes a dependant's profile with all its records and files. A repeated deletion succeeds. */
    delete: operations['deleteProfile'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reservations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's reservations, latest first. */
    get: operations['listReservations'];
    put?: never;
    /** Reserves every line or none. A repeated `id` returns the existing reservation. */
    post: operations['createReservation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reservations/{reservationId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one of the caller's reservations. */
    get: operations['getReservation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reservations/{reservationId}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancels an open reservation and returns its stock. A repeat has no second effect. */
    post: operations['cancelReservation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/services/{serviceId}/availability': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Counts a service's free slots on each date. */
    get: operations['getServiceAvailability'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/services/{serviceId}/slots': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a service's slots that start more than an hour from now, full ones included. */
    get: operations['listServiceSlots'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/advice': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the advice of the caller's pharmacy in every status, latest publication first. */
    get: operations['listStaffAdvice'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/advice/{adviceId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one article of the caller's pharmacy, in any status. */
    get: operations['getStaffAdvice'];
    /** Creates or replaces an article, whose id the client generates. */
    put: operations['saveAdvice'];
    post?: never;
    /** Deletes an article of the caller's pharmacy. */
    delete: operations['deleteAdvice'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/agenda': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Summarises the seven days from `date` at the caller's pharmacy. */
    get: operations['getAgendaWeek'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/agenda/closed-days': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Counts the future appointments on days on which the caller's pharmacy is now closed. */
    get: operations['countClosedDayAppointments'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/appointments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the appointments of one day at the caller's pharmacy, by start time. */
    get: operations['listStaffAppointments'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/appointments/{appointmentId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns one appointment at the caller's pharmacy. */
    get: operations['getStaffAppointment'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/appointments/{appointmentId}/status': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Cancels a booked appointment, or records or corrects its attendance after the start. */
    post: operations['updateAppointmentStatus'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/blocked-periods/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Counts the appointments that blocking a period would cancel. Nothing is saved. */
    post: operations['previewBlockedPeriod'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/blocked-periods/{periodId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Withdraws the slots of a period, cancels its appointments and notifies their patients. */
    put: operations['blockPeriod'];
    post?: never;
    /** Removes a blocked period, if it exists, and offers its slots again. */
    delete: operations['unblockPeriod'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/codes/lookup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Finds the record of a code, provided that it can be used now at the caller's pharmacy. */
    post: operations['lookUpCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/loyalty/{accountId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the account of a member of the caller's pharmacy. */
    get: operations['getMemberAccount'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/loyalty/{accountId}/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a member's history, latest first. */
    get: operations['listMemberEvents'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/loyalty/{accountId}/purchases': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Credits one point for each whole euro. A repeated `id` returns the existing event. */
    post: operations['recordPurchase'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/loyalty/{accountId}/purchases/{eventId}/void': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Reverses a purchase with a linked `adjust` event. A repeat has no second effect. */
    post: operations['voidPurchase'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/pharmacy': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the caller's pharmacy with its hours. */
    get: operations['getStaffPharmacy'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Changes the phone number, the switches or the weekly hours of the caller's pharmacy. */
    patch: operations['updateStaffPharmacy'];
    trace?: never;
  };
  '/staff/pharmacy/exceptions/{exceptionId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or replaces a dated exception to the weekly hours, whose id the client generates. */
    put: operations['saveOpeningException'];
    post?: never;
    /** Removes a dated exception, if it exists. */
    delete: operations['deleteOpeningException'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/prescriptions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Lists the prescriptions sent to the caller's pharmacy.
     * @description The oldest comes first, or the newest when `status` holds only closed statuses.
     */
    get: operations['listStaffPrescriptions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/prescriptions/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Counts the pharmacy's prescriptions in progress by status. */
    get: operations['countStaffPrescriptions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/prescriptions/{prescriptionId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a prescription that was sent to the caller's pharmacy. */
    get: operations['getStaffPrescription'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/prescriptions/{prescriptionId}/notices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Adds a notice to the timeline of a prescription that is not ready yet, once for each kind.
     * @description A new notice withdraws the ready-by time, which was given without it.
     */
    post: operations['addPrescriptionNotice'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/prescriptions/{prescriptionId}/pages/{pageId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Returns the image of a page that was sent to the caller's pharmacy and not cancelled.
     * @description The patient's access log records it.
     */
    get: operations['getStaffPrescriptionPage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/prescriptions/{prescriptionId}/ready-by': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Sets the time by which a prescription that is not ready yet will be. */
    put: operations['setPrescriptionReadyBy'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/prescriptions/{prescriptionId}/shared-record': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns what the patient shares of the prescription's profile, and logs the access. */
    get: operations['getSharedRecord'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/prescriptions/{prescriptionId}/status': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Moves a prescription to one of its `allowedStatuses`. */
    post: operations['updatePrescriptionStatus'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/products': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the products of the caller's pharmacy by name. */
    get: operations['listStaffProducts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/products/{productId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a product of the caller's pharmacy, archived or not. */
    get: operations['getStaffProduct'];
    /** Creates or edits a product, whose id the client generates. */
    put: operations['saveProduct'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/products/{productId}/archived': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Removes a product from the shop, or restores it. Existing reservations keep their lines. */
    put: operations['setProductArchived'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/products/{productId}/photo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sets or replaces a product's photo. */
    post: operations['uploadProductPhoto'];
    /** Removes a product's photo. */
    delete: operations['deleteProductPhoto'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/products/{productId}/stock-adjustments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Adds `delta` to the stock. A repeated `id` has no second effect. */
    post: operations['adjustProductStock'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/reservations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the pharmacy's reservations: oldest first if every `status` is open, else latest first. */
    get: operations['listStaffReservations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/reservations/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Counts the pharmacy's open reservations by status. */
    get: operations['countStaffReservations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/reservations/{reservationId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a reservation at the caller's pharmacy. */
    get: operations['getStaffReservation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/reservations/{reservationId}/status': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sets one of the reservation's `allowedStatuses`. Setting its current status has no effect. */
    post: operations['updateReservationStatus'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/rewards/{rewardId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or replaces a reward, whose id the client generates. */
    put: operations['saveReward'];
    post?: never;
    /** Deletes a reward. Its vouchers stay valid. */
    delete: operations['deleteReward'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/saved-replies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the saved replies of the caller's pharmacy, oldest first. */
    get: operations['listSavedReplies'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/saved-replies/{replyId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or replaces a saved reply. */
    put: operations['saveReply'];
    post?: never;
    /** Deletes a saved reply. */
    delete: operations['deleteSavedReply'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/services': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the services of the caller's pharmacy, in one page, with their templates. */
    get: operations['listStaffServices'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/services/{serviceId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or replaces a service, whose id the client generates, and updates its slots. */
    put: operations['saveService'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/services/{serviceId}/templates/{templateId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or replaces a weekly template, whose id the client generates, and updates the slots. */
    put: operations['saveSlotTemplate'];
    post?: never;
    /** Removes a template, if it exists, and its slots that have no booking. */
    delete: operations['deleteSlotTemplate'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/services/{serviceId}/templates/{templateId}/preview': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Returns the slots and warnings that a template would give. Nothing is saved. */
    post: operations['previewSlotTemplate'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/threads': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the threads of the caller's pharmacy, latest message first. */
    get: operations['listStaffThreads'];
    put?: never;
    /**
     * Returns the thread with the patient of a record at the caller's pharmacy, and creates it if
     *     there is none.
     */
    post: operations['openStaffThread'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/threads/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Counts the pharmacy's threads that await a reply. */
    get: operations['countStaffThreads'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/threads/{threadId}/resolve': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Says that a thread needs no reply, unless a message has followed `sequenceNumber`. */
    post: operations['resolveThread'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/vouchers/{voucherId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a voucher of the caller's pharmacy with its holder. */
    get: operations['getStaffVoucher'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/staff/vouchers/{voucherId}/use': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks a voucher as used, once. */
    post: operations['markVoucherUsed'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/threads': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's threads, latest message first. */
    get: operations['listThreads'];
    put?: never;
    /** Returns the caller's thread with a pharmacy, and creates it if there is none. */
    post: operations['openThread'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/threads/{threadId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns a thread to its patient or to its pharmacy's staff. */
    get: operations['getThread'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/threads/{threadId}/images': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sends an image with an optional caption. A repeated `id` returns the existing message. */
    post: operations['sendImageMessage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/threads/{threadId}/images/{messageId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the image of a message. */
    get: operations['getMessageImage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/threads/{threadId}/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists a thread's messages, newest first. */
    get: operations['listMessages'];
    put?: never;
    /** Sends a text message. A repeated `id` returns the existing message. */
    post: operations['sendMessage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/threads/{threadId}/read': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Marks the messages up to `sequenceNumber` as read by the caller's side. */
    post: operations['markThreadRead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/treatments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the caller's treatments. */
    get: operations['listTreatments'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/treatments/{recordId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Creates or replaces a treatment. The most recent `updatedAt` wins. */
    put: operations['saveTreatment'];
    post?: never;
    /** Deletes a treatment, unless it was edited after `updatedAt`. */
    delete: operations['deleteTreatment'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    AccessLogEntry: {
      /** Format: date-time */
      accessedAt: string;
      /** Format: uuid */
      id: string;
      /** @description The first name and the initial of the last name. */
      pharmacistName: string;
      pharmacyName: string;
      profileFirstName: string;
      /** Format: uuid */
      profileId: string;
      subject: components['schemas']['AccessSubject'];
    };
    /** @enum {string} */
    AccessSubject: 'treatments' | 'allergies' | 'health' | 'pages';
    AddNoticeRequest: {
      kind: components['schemas']['PrescriptionNoticeKind'];
    };
    AdjustStockRequest: {
      /**
       * Format: int32
       * @description The stock must stay between 0 and 100,000.
       */
      delta: number;
      /** Format: uuid */
      id: string;
    };
    Advice: {
      /** @description Plain text. */
      body: string;
      /** Format: date-time */
      expiresAt: string | null;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      pharmacyId: string;
      /** Format: date-time */
      publishedAt: string;
      status: components['schemas']['AdviceStatus'];
      title: string;
    };
    /** @enum {string} */
    AdviceStatus: 'scheduled' | 'published' | 'expired';
    AgendaDay: {
      /** @description Cancelled appointments are not counted. */
      appointmentCount: number;
      blockedPeriods: components['schemas']['BlockedPeriod'][];
      /** Format: date */
      date: string;
    };
    AgendaWeek: {
      days: components['schemas']['AgendaDay'][];
    };
    AllergyFields: {
      notes?: string | null;
      severity: components['schemas']['AllergySeverity'];
      substance: string;
    };
    /** @enum {string} */
    AllergySeverity: 'mild' | 'moderate' | 'severe';
    /** @description Its times have the pharmacy's offset. */
    Appointment: {
      /**
       * Format: date-time
       * @description The last instant at which the patient can cancel or reschedule.
       */
      cancelUntil: string;
      /** Format: date-time */
      endsAt: string;
      /** Format: uuid */
      id: string;
      isCancelledByPharmacy: boolean;
      pharmacy: components['schemas']['AppointmentPharmacy'];
      profile: components['schemas']['AppointmentProfile'];
      /** Format: uuid */
      profileId: string;
      service: components['schemas']['AppointmentService'];
      /** Format: uuid */
      slotId: string;
      /** Format: date-time */
      startsAt: string;
      status: components['schemas']['AppointmentStatus'];
    };
    AppointmentPharmacy: {
      city: string;
      /** Format: uuid */
      id: string;
      name: string;
      phone: string | null;
      postcode: string;
      street: string;
    };
    AppointmentProfile: {
      /** Format: date */
      birthDate: string;
      firstName: string;
      lastName: string;
    };
    AppointmentService: {
      category: components['schemas']['ServiceCategory'];
      /** Format: uuid */
      id: string;
      name: string;
      preparationNotes: string | null;
    };
    /** @enum {string} */
    AppointmentStatus: 'booked' | 'cancelled' | 'attended' | 'no_show';
    ArchiveProductRequest: {
      isArchived: boolean;
    };
    /** @description Wall-clock times at the pharmacy. */
    BlockPeriodRequest: {
      /** Format: date */
      endDate: string;
      endTime: components['schemas']['TimeOfDay'];
      /** Format: date */
      startDate: string;
      startTime: components['schemas']['TimeOfDay'];
    };
    /** @description A period in which no service of the pharmacy has slots. */
    BlockedPeriod: {
      /** Format: date-time */
      endsAt: string;
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      startsAt: string;
    };
    BlockedPeriodEffect: {
      cancellationCount: number;
    };
    BookAppointmentRequest: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      profileId: string;
      /** Format: uuid */
      slotId: string;
    };
    BookableService: components['schemas']['Service'] & {
      /**
       * Format: date-time
       * @description The start of the first slot that can be booked, with the pharmacy's offset.
       */
      nextFreeAt: string | null;
    };
    ChangePasswordRequest: {
      currentPassword: components['schemas']['CurrentPassword'];
      newPassword: components['schemas']['NewPassword'];
    };
    CheckResetCodeRequest: {
      code: string;
      email: components['schemas']['EmailAddress'];
    };
    ClosedDayAppointments: {
      count: number;
      /**
       * Format: date
       * @description The date at the pharmacy of the earliest one.
       */
      firstDate: string | null;
    };
    /** @enum {string} */
    CodeKind: 'pickup' | 'prescription' | 'member' | 'voucher';
    CodeLookup: {
      kind: components['schemas']['CodeKind'];
      /** Format: uuid */
      targetId: string;
    };
    CodeLookupRequest: {
      /** @description In any letter case, with or without spaces. */
      code: string;
    };
    ConsentChange: {
      category: components['schemas']['HealthCategory'];
      /** Format: date-time */
      createdAt: string;
      granted: boolean;
      /** Format: uuid */
      id: string;
      pharmacyName: string;
    };
    CreatePrescriptionRequest: {
      /**
       * Format: uuid
       * @description Generated by the client, once for all attempts.
       */
      id: string;
      note?: string | null;
      /** Format: uuid */
      profileId: string;
      /** @description Never shown to staff. */
      title?: string | null;
    };
    CreateReservationRequest: {
      /** Format: uuid */
      id: string;
      lines: components['schemas']['RequestedLine'][];
      /** Format: uuid */
      pharmacyId: string;
    };
    /**
     * Format: password
     * @description A password that is being checked.
     */
    CurrentPassword: string;
    DayAvailability: {
      /** Format: date */
      date: string;
      /** Format: int32 */
      freeSlotCount: number;
    };
    DeviceSession: {
      /** Format: date-time */
      createdAt: string;
      deviceName: string | null;
      /** Format: uuid */
      id: string;
      /** @description Whether this session made the request. */
      isCurrent: boolean;
      /**
       * Format: date-time
       * @description The latest renewal of the access token, which a device in use makes every 15 minutes.
       */
      lastActiveAt: string;
    };
    /** @description The outcome of one dose, which `treatmentId`, `date` and `time` identify. */
    DoseLog: {
      /** Format: date */
      date: string;
      /**
       * Format: uuid
       * @description The treatment's profile.
       */
      profileId: string;
      status: components['schemas']['DoseStatus'];
      time: components['schemas']['TimeOfDay'];
      /** Format: uuid */
      treatmentId: string;
      /**
       * Format: date-time
       * @description When the user set `status`. A future value counts as the current time.
       */
      updatedAt: string;
    };
    DoseLogList: {
      items: components['schemas']['DoseLog'][];
    };
    /** @description When the doses of a treatment are due, in the local time of each phone. */
    DoseReminder: {
      /**
       * Format: date
       * @description The first day with these `times` and `weekdays`.
       */
      effectiveDate: string;
      times: components['schemas']['TimeOfDay'][];
      /** @description 0 is Sunday. */
      weekdays: number[];
    };
    /** @enum {string} */
    DoseStatus: 'taken' | 'skipped' | 'pending';
    /**
     * Format: email
     * @description An email address. The server trims it and compares it without case.
     */
    EmailAddress: string;
    EmailRequest: {
      email: components['schemas']['EmailAddress'];
    };
    /** @description The body of every error response. */
    ErrorBody: {
      /** @description A stable identifier, by which the app chooses its text. */
      code: string;
      /** @description Values that the app's text needs, such as `currentStatus`. */
      details?: {
        [key: string]: unknown;
      };
      /** @description What is wrong with each invalid field. */
      fields?: {
        [key: string]: string;
      };
      message: string;
    };
    ExportEstimate: {
      /**
       * Format: int64
       * @description The approximate size of the encoded images, which make up nearly all of a large export.
       */
      estimatedBytes: number;
      /** Format: int64 */
      imageCount: number;
    };
    /** @enum {string} */
    HealthCategory: 'treatments' | 'allergies' | 'health';
    HealthEditResult: components['schemas']['HealthRecord'] & {
      /** @description The edit changed nothing because the record has a more recent version, which is returned. */
      isSuperseded: boolean;
    };
    HealthEntryFields: {
      kind: components['schemas']['HealthEntryKind'];
      /** Format: date-time */
      recordedAt: string;
      /**
       * @description A number in the kind's unit (`64.2` or `64,2`), `128/79` for blood pressure, or text for a
       *     vaccination or a note.
       */
      value: string;
    };
    /**
     * @description The accepted numbers are:
     *
     *     - weight: 0.3 to 500 kg
     *     - height: 20 to 260 cm
     *     - systolic: 40 to 300 mmHg (systolic)
     *     - diastolic: 20 to 200 mmHg (diastolic)
     *     - heart_rate: 20 to 300 bpm
     *     - blood_glucose: 10 to 1000 mg/dL
     *     - temperature: 30 to 45 °C
     *     - peak_flow: 30 to 1000 L/min
     * @enum {string}
     */
    HealthEntryKind:
      | 'weight'
      | 'height'
      | 'blood_pressure'
      | 'heart_rate'
      | 'blood_glucose'
      | 'temperature'
      | 'peak_flow'
      | 'vaccination'
      | 'note';
    HealthRecord: components['schemas']['HealthRecordContent'] & {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      profileId: string;
      /**
       * Format: int32
       * @description The position of the record's latest change among all changes of the account.
       */
      revision: number;
      /** Format: date-time */
      updatedAt: string;
    };
    HealthRecordChanges: {
      /** @description Their records are gone and have no tombstones. */
      deletedProfileIds: string[];
      /** @description Records and tombstones, in the order of `revision`. */
      items: components['schemas']['HealthRecord'][];
      /**
       * Format: date-time
       * @description Lets a phone correct `updatedAt` for the offset of its clock.
       */
      serverTime: string;
    };
    HealthRecordContent:
      | (components['schemas']['TreatmentFields'] & {
          /** @enum {string} */
          type: 'treatment';
        })
      | (components['schemas']['AllergyFields'] & {
          /** @enum {string} */
          type: 'allergy';
        })
      | (components['schemas']['HealthEntryFields'] & {
          /** @enum {string} */
          type: 'healthEntry';
        })
      | {
          /** @enum {string} */
          type: 'tombstone';
        };
    HomeSummary: {
      /** @description Prescriptions in progress, and those rejected in the last 3 days. */
      activePrescriptions: components['schemas']['PrescriptionSummary'][];
      /** @description Closed prescriptions whose renewal is overdue or due within 3 days. */
      dueRenewals: components['schemas']['PrescriptionSummary'][];
      favouritePharmacy: components['schemas']['Pharmacy'] | null;
      /** @description Whether the account has a prescription of any status. */
      hasPrescriptions: boolean;
      loyaltyCard: components['schemas']['LoyaltyCard'] | null;
      profiles: components['schemas']['Profile'][];
      readyReservations: components['schemas']['Reservation'][];
      /** Format: int64 */
      unreadMessageCount: number;
      /** @description The next 20 booked appointments, soonest first. */
      upcomingAppointments: components['schemas']['Appointment'][];
    };
    /** @description A JPEG of at most 3 MiB and 2000 pixels on its longest side, with an optional caption. */
    ImageMessageForm: {
      /**
       * Format: binary
       * @description A JPEG image.
       */
      file: string;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      prescriptionId?: string;
      text?: string;
    };
    /**
     * Format: binary
     * @description A JPEG image.
     */
    Jpeg: string;
    /**
     * @description The language of a user's emails and notifications.
     * @enum {string}
     */
    Language: 'en' | 'fr';
    LoyaltyAccount: {
      /** @description From the member's `self` profile, if there is one. */
      firstName: string | null;
      /** Format: uuid */
      id: string;
      lastName: string | null;
      memberCode: string;
      /** Format: uuid */
      pharmacyId: string;
      pharmacyName: string;
      /**
       * Format: int32
       * @description Negative after a purchase whose points were spent is voided.
       */
      points: number;
    };
    LoyaltyCard: components['schemas']['LoyaltyAccount'] & {
      /** @description The unused vouchers, latest first. */
      vouchers: components['schemas']['Voucher'][];
    };
    LoyaltyEvent: {
      /** Format: int32 */
      amountCents: number | null;
      /** Format: date-time */
      createdAt: string;
      /** Format: int32 */
      delta: number;
      /** Format: uuid */
      id: string;
      isVoided: boolean;
      reason: components['schemas']['LoyaltyReason'];
      rewardTitle: string | null;
      /**
       * Format: uuid
       * @description The purchase that this `adjust` event reverses.
       */
      voidedEventId: string | null;
    };
    /** @enum {string} */
    LoyaltyReason: 'purchase' | 'redeem' | 'adjust';
    Message: {
      /** @description The pharmacist who wrote it, such as "Sarah B.". */
      authorName: string | null;
      /** Format: date-time */
      createdAt: string;
      hasImage: boolean;
      /** Format: uuid */
      id: string;
      isFromStaff: boolean;
      reference: components['schemas']['PrescriptionReference'] | null;
      /** Format: int32 */
      sequenceNumber: number;
      text: string | null;
    };
    MessagingPersonName: {
      firstName: string;
      lastName: string;
    };
    /**
     * Format: password
     * @description A password that is being set. A common one is refused.
     */
    NewPassword: string;
    Notification: {
      category: components['schemas']['NotificationCategory'];
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      id: string;
      isRead: boolean;
      kind: components['schemas']['NotificationKind'];
      /** Format: uuid */
      targetId: string;
      /** @description A fixed sentence in the account's language. */
      text: string;
    };
    /**
     * @description A group of kinds that a user switches on or off together.
     * @enum {string}
     */
    NotificationCategory:
      | 'prescriptions'
      | 'appointments'
      | 'messages'
      | 'reservations'
      | 'loyalty';
    NotificationCategorySetting: {
      category: components['schemas']['NotificationCategory'];
      /** @description When false, notifications are still listed, but raise no system notification or email. */
      isEnabled: boolean;
    };
    /**
     * @description What happened. It also tells the app which kind of record `targetId` names.
     * @enum {string}
     */
    NotificationKind:
      | 'message_from_patient'
      | 'message_from_pharmacy'
      | 'agenda_changed'
      | 'appointment_changed'
      | 'appointment_reminder'
      | 'prescription_new'
      | 'prescription_status'
      | 'prescription_update'
      | 'prescription_pickup_reminder'
      | 'prescription_renewal'
      | 'prescription_withdrawn'
      | 'reservation_new'
      | 'reservation_withdrawn'
      | 'reservation_status'
      | 'reservation_reminder'
      | 'loyalty_balance';
    NotificationSettings: {
      /** @description The categories of the caller's role. */
      categories: components['schemas']['NotificationCategorySetting'][];
      isEmailFallbackEnabled: boolean;
    };
    /** @description A record at the caller's pharmacy, which identifies the patient. */
    OpenStaffThreadRequest: {
      /** Format: uuid */
      recordId: string;
      recordKind: components['schemas']['PatientRecordKind'];
    };
    OpenThreadRequest: {
      /** Format: uuid */
      pharmacyId: string;
    };
    /** @description Replaces the weekly intervals that start on each date from `startDate` to `endDate` inclusive. */
    OpeningException: {
      /** Format: date */
      endDate: string;
      /** Format: uuid */
      id: string;
      /** @description Empty for a closure. */
      intervals: components['schemas']['OpeningInterval'][];
      label: string | null;
      /** Format: date */
      startDate: string;
    };
    /** @description An interval that starts on `weekday` in every week. */
    OpeningHours: {
      closes: components['schemas']['TimeOfDay'];
      opens: components['schemas']['TimeOfDay'];
      /**
       * Format: int32
       * @description 0 is Sunday.
       */
      weekday: number;
    };
    /** @description `opens` is inclusive and `closes` exclusive. A `closes` before `opens` is on the next day. */
    OpeningInterval: {
      closes: components['schemas']['TimeOfDay'];
      opens: components['schemas']['TimeOfDay'];
    };
    /** @enum {string} */
    OpeningState: 'open' | 'closed' | 'unknown';
    OpeningStatus: {
      /**
       * Format: date-time
       * @description The next closing or opening, with the pharmacy's offset. Null while open around the clock.
       */
      nextChangeAt: string | null;
      /**
       * Format: int64
       * @description Calendar days at the pharmacy until `nextChangeAt`; 0 is today.
       */
      nextChangeInDays: number | null;
      state: components['schemas']['OpeningState'];
      /**
       * Format: date-time
       * @description The status is stale from this instant: the next change or the pharmacy's next midnight.
       */
      validUntil: string;
    };
    /** @description The multipart form of a page: a JPEG of at most 3 MiB and 2000 pixels on its longest side. */
    PageUploadForm: {
      /**
       * Format: binary
       * @description A JPEG image.
       */
      file: string;
      /** Format: int32 */
      order: number;
    };
    Page_AccessLogEntry: {
      items: {
        /** Format: date-time */
        accessedAt: string;
        /** Format: uuid */
        id: string;
        /** @description The first name and the initial of the last name. */
        pharmacistName: string;
        pharmacyName: string;
        profileFirstName: string;
        /** Format: uuid */
        profileId: string;
        subject: components['schemas']['AccessSubject'];
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_Advice: {
      items: {
        /** @description Plain text. */
        body: string;
        /** Format: date-time */
        expiresAt: string | null;
        /** Format: uuid */
        id: string;
        /** Format: uuid */
        pharmacyId: string;
        /** Format: date-time */
        publishedAt: string;
        status: components['schemas']['AdviceStatus'];
        title: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_Appointment: {
      items: {
        /**
         * Format: date-time
         * @description The last instant at which the patient can cancel or reschedule.
         */
        cancelUntil: string;
        /** Format: date-time */
        endsAt: string;
        /** Format: uuid */
        id: string;
        isCancelledByPharmacy: boolean;
        pharmacy: components['schemas']['AppointmentPharmacy'];
        profile: components['schemas']['AppointmentProfile'];
        /** Format: uuid */
        profileId: string;
        service: components['schemas']['AppointmentService'];
        /** Format: uuid */
        slotId: string;
        /** Format: date-time */
        startsAt: string;
        status: components['schemas']['AppointmentStatus'];
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_BookableService: {
      items: (components['schemas']['Service'] & {
        /**
         * Format: date-time
         * @description The start of the first slot that can be booked, with the pharmacy's offset.
         */
        nextFreeAt: string | null;
      })[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_ConsentChange: {
      items: {
        category: components['schemas']['HealthCategory'];
        /** Format: date-time */
        createdAt: string;
        granted: boolean;
        /** Format: uuid */
        id: string;
        pharmacyName: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_DeviceSession: {
      items: {
        /** Format: date-time */
        createdAt: string;
        deviceName: string | null;
        /** Format: uuid */
        id: string;
        /** @description Whether this session made the request. */
        isCurrent: boolean;
        /**
         * Format: date-time
         * @description The latest renewal of the access token, which a device in use makes every 15 minutes.
         */
        lastActiveAt: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_HealthRecord: {
      items: (components['schemas']['HealthRecordContent'] & {
        /** Format: uuid */
        id: string;
        /** Format: uuid */
        profileId: string;
        /**
         * Format: int32
         * @description The position of the record's latest change among all changes of the account.
         */
        revision: number;
        /** Format: date-time */
        updatedAt: string;
      })[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_LoyaltyCard: {
      items: (components['schemas']['LoyaltyAccount'] & {
        /** @description The unused vouchers, latest first. */
        vouchers: components['schemas']['Voucher'][];
      })[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_LoyaltyEvent: {
      items: {
        /** Format: int32 */
        amountCents: number | null;
        /** Format: date-time */
        createdAt: string;
        /** Format: int32 */
        delta: number;
        /** Format: uuid */
        id: string;
        isVoided: boolean;
        reason: components['schemas']['LoyaltyReason'];
        rewardTitle: string | null;
        /**
         * Format: uuid
         * @description The purchase that this `adjust` event reverses.
         */
        voidedEventId: string | null;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_Message: {
      items: {
        /** @description The pharmacist who wrote it, such as "Sarah B.". */
        authorName: string | null;
        /** Format: date-time */
        createdAt: string;
        hasImage: boolean;
        /** Format: uuid */
        id: string;
        isFromStaff: boolean;
        reference: components['schemas']['PrescriptionReference'] | null;
        /** Format: int32 */
        sequenceNumber: number;
        text: string | null;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_Notification: {
      items: {
        category: components['schemas']['NotificationCategory'];
        /** Format: date-time */
        createdAt: string;
        /** Format: uuid */
        id: string;
        isRead: boolean;
        kind: components['schemas']['NotificationKind'];
        /** Format: uuid */
        targetId: string;
        /** @description A fixed sentence in the account's language. */
        text: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_Pharmacy: {
      items: {
        city: string;
        /**
         * Format: int32
         * @description Set only in a search with `lat` and `lng`.
         */
        distanceMeters: number | null;
        /** Format: uuid */
        id: string;
        /** Format: double */
        lat: number;
        /** Format: double */
        lng: number;
        loyaltyEnabled: boolean;
        name: string;
        offersApp: boolean;
        openingStatus: components['schemas']['OpeningStatus'];
        phone: string | null;
        postcode: string;
        street: string;
        /** @description An IANA time zone name. */
        timezone: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_PharmacyPin: {
      items: {
        /** Format: uuid */
        id: string;
        /** Format: double */
        lat: number;
        /** Format: double */
        lng: number;
        offersApp: boolean;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_PrescriptionSummary: {
      items: {
        /** Format: date-time */
        createdAt: string;
        /** Format: uuid */
        firstPageId: string | null;
        /** Format: uuid */
        id: string;
        /** Format: int32 */
        pageCount: number;
        /** Format: uuid */
        pharmacyId: string | null;
        pharmacyName: string | null;
        /** Format: uuid */
        profileId: string;
        /**
         * Format: date-time
         * @description The time that staff gave, until the prescription is ready.
         */
        readyBy: string | null;
        /** Format: date-time */
        renewalDueAt: string | null;
        /** Format: date-time */
        sentAt: string | null;
        status: components['schemas']['PrescriptionStatus'];
        title: string | null;
        /** Format: date-time */
        updatedAt: string;
        /**
         * Format: date
         * @description Inclusive.
         */
        validUntil: string | null;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_Product: {
      items: {
        category: components['schemas']['ProductCategory'];
        description: string;
        /** Format: uuid */
        id: string;
        isArchived: boolean;
        loyaltyEligible: boolean;
        name: string;
        /** Format: uuid */
        pharmacyId: string;
        /** Format: uuid */
        photoId: string | null;
        /** Format: int32 */
        priceCents: number;
        /**
         * Format: int32
         * @description The units that can still be reserved.
         */
        stock: number;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_Profile: {
      items: {
        /** Format: date */
        birthDate: string;
        firstName: string;
        /** Format: uuid */
        id: string;
        lastName: string;
        /** Format: uuid */
        ownerId: string;
        relationship: components['schemas']['Relationship'];
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_Reservation: {
      items: {
        /** @description The statuses that staff may set next. Empty once the reservation is closed. */
        allowedStatuses: components['schemas']['ReservationStatus'][];
        /** @description Set when the pharmacy cancelled. */
        cancelReason: string | null;
        /**
         * Format: date-time
         * @description The instant of expiry, with the pharmacy's offset.
         */
        collectBy: string | null;
        /** Format: date-time */
        createdAt: string;
        /** @description The name of the account's `self` profile, if it has one. */
        customerName: string | null;
        /** Format: uuid */
        id: string;
        lines: components['schemas']['ReservationLine'][];
        /** Format: uuid */
        pharmacyId: string;
        pharmacyName: string;
        pickupCode: string;
        /** Format: date-time */
        readyAt: string | null;
        status: components['schemas']['ReservationStatus'];
        /** Format: int32 */
        totalCents: number;
        /** Format: date-time */
        updatedAt: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_Reward: {
      items: {
        /** Format: int32 */
        costPoints: number;
        /** Format: uuid */
        id: string;
        /** Format: uuid */
        pharmacyId: string;
        title: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_SavedReply: {
      items: {
        /** Format: date-time */
        createdAt: string;
        /** Format: uuid */
        id: string;
        text: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_ShareConsent: {
      items: {
        category: components['schemas']['HealthCategory'];
        granted: boolean;
        /** Format: uuid */
        id: string;
        /** Format: uuid */
        ownerId: string;
        /** Format: uuid */
        pharmacyId: string;
        pharmacyName: string;
        /** Format: date-time */
        updatedAt: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_Slot: {
      items: {
        /** Format: int32 */
        booked: number;
        /**
         * Format: date-time
         * @description The last instant at which a patient can cancel an appointment in this slot.
         */
        cancelUntil: string;
        /** Format: int32 */
        capacity: number;
        /** Format: uuid */
        id: string;
        /** Format: uuid */
        serviceId: string;
        /**
         * Format: date-time
         * @description With the pharmacy's offset, like `cancelUntil`.
         */
        startsAt: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_StaffPrescriptionSummary: {
      items: {
        /** Format: uuid */
        firstPageId: string | null;
        /** @description Who made the latest status change, such as "Sarah B.". */
        handlerName: string | null;
        /** Format: uuid */
        id: string;
        isRepeat: boolean;
        note: string | null;
        /** Format: int32 */
        pageCount: number;
        patient: components['schemas']['PatientIdentity'];
        /** Format: date-time */
        sentAt: string;
        status: components['schemas']['PrescriptionStatus'];
        /** Format: date-time */
        updatedAt: string;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_StaffService: {
      items: (components['schemas']['Service'] & {
        templates: components['schemas']['SlotTemplate'][];
      })[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    Page_ThreadSummary: {
      items: {
        /** Format: uuid */
        id: string;
        isLastFromStaff: boolean;
        /** Format: date-time */
        lastMessageAt: string;
        needsReply: boolean;
        patientName: components['schemas']['MessagingPersonName'] | null;
        /** Format: uuid */
        pharmacyId: string;
        pharmacyName: string;
        /** @description The start of the last message; null if that is an image without text. */
        preview: string | null;
        /**
         * Format: int64
         * @description Messages of the other side that the caller's side has not read.
         */
        unreadCount: number;
      }[];
      /** @description Null on the last page. */
      nextCursor: string | null;
    };
    PasswordRequest: {
      password: components['schemas']['CurrentPassword'];
    };
    /** @description All that staff see of a profile. */
    PatientIdentity: {
      /** Format: date */
      birthDate: string;
      firstName: string;
      lastName: string;
    };
    /** @enum {string} */
    PatientRecordKind: 'appointment' | 'prescription' | 'reservation';
    Pharmacy: {
      city: string;
      /**
       * Format: int32
       * @description Set only in a search with `lat` and `lng`.
       */
      distanceMeters: number | null;
      /** Format: uuid */
      id: string;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      loyaltyEnabled: boolean;
      name: string;
      offersApp: boolean;
      openingStatus: components['schemas']['OpeningStatus'];
      phone: string | null;
      postcode: string;
      street: string;
      /** @description An IANA time zone name. */
      timezone: string;
    };
    PharmacyDetail: components['schemas']['Pharmacy'] & {
      /** @description The current and future exceptions, by date. */
      openingExceptions: components['schemas']['OpeningException'][];
      /** @description Empty when the hours are not provided. */
      openingHours: components['schemas']['OpeningHours'][];
      /**
       * Format: date
       * @description The date at the pharmacy.
       */
      today: string;
    };
    PharmacyPin: {
      /** Format: uuid */
      id: string;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      offersApp: boolean;
    };
    PreparationTime: {
      /**
       * Format: int64
       * @description Minutes of opening hours. Null with fewer than 10 recent prescriptions, or without hours.
       */
      medianMinutes: number | null;
    };
    PrescriptionDetail: {
      /** Format: date-time */
      createdAt: string;
      /** @description Every status reached so far, oldest first, starting with `stored`. */
      events: components['schemas']['PrescriptionTimelineEvent'][];
      /** Format: uuid */
      id: string;
      note: string | null;
      notices: components['schemas']['PrescriptionNotice'][];
      pages: components['schemas']['PrescriptionPage'][];
      pharmacy: components['schemas']['Pharmacy'] | null;
      /** Format: uuid */
      pharmacyId: string | null;
      /** @description Set while the status is `ready`. */
      pickupCode: string | null;
      /** Format: uuid */
      profileId: string;
      /**
       * Format: date-time
       * @description The time that staff gave, until the prescription is ready.
       */
      readyBy: string | null;
      rejectReason: string | null;
      /** Format: date-time */
      renewalDueAt: string | null;
      /** Format: int32 */
      renewalWeeks: number | null;
      /** Format: date-time */
      sentAt: string | null;
      status: components['schemas']['PrescriptionStatus'];
      title: string | null;
      /** Format: date-time */
      updatedAt: string;
      /**
       * Format: date
       * @description Inclusive.
       */
      validUntil: string | null;
    };
    /** @description A timeline entry that does not change the status. */
    PrescriptionNotice: {
      /** Format: date-time */
      createdAt: string;
      kind: components['schemas']['PrescriptionNoticeKind'];
    };
    /** @enum {string} */
    PrescriptionNoticeKind: 'item_on_order' | 'question';
    PrescriptionPage: {
      /** Format: uuid */
      id: string;
      /** Format: int32 */
      order: number;
    };
    PrescriptionReference: {
      person: components['schemas']['MessagingPersonName'];
      /** Format: uuid */
      prescriptionId: string;
      /** Format: date-time */
      sentAt: string;
    };
    /** @enum {string} */
    PrescriptionStatus:
      | 'stored'
      | 'sent'
      | 'received'
      | 'in_preparation'
      | 'ready'
      | 'collected'
      | 'rejected'
      | 'cancelled';
    PrescriptionSummary: {
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      firstPageId: string | null;
      /** Format: uuid */
      id: string;
      /** Format: int32 */
      pageCount: number;
      /** Format: uuid */
      pharmacyId: string | null;
      pharmacyName: string | null;
      /** Format: uuid */
      profileId: string;
      /**
       * Format: date-time
       * @description The time that staff gave, until the prescription is ready.
       */
      readyBy: string | null;
      /** Format: date-time */
      renewalDueAt: string | null;
      /** Format: date-time */
      sentAt: string | null;
      status: components['schemas']['PrescriptionStatus'];
      title: string | null;
      /** Format: date-time */
      updatedAt: string;
      /**
       * Format: date
       * @description Inclusive.
       */
      validUntil: string | null;
    };
    PrescriptionTimelineEvent: {
      /** Format: date-time */
      createdAt: string;
      status: components['schemas']['PrescriptionStatus'];
    };
    Product: {
      category: components['schemas']['ProductCategory'];
      description: string;
      /** Format: uuid */
      id: string;
      isArchived: boolean;
      loyaltyEligible: boolean;
      name: string;
      /** Format: uuid */
      pharmacyId: string;
      /** Format: uuid */
      photoId: string | null;
      /** Format: int32 */
      priceCents: number;
      /**
       * Format: int32
       * @description The units that can still be reserved.
       */
      stock: number;
    };
    ProductCategories: {
      categories: components['schemas']['ProductCategory'][];
    };
    /** @enum {string} */
    ProductCategory:
      | 'skin_care'
      | 'cold_and_flu'
      | 'vitamins'
      | 'first_aid'
      | 'pain_relief'
      | 'digestion'
      | 'baby'
      | 'oral_care'
      | 'hygiene'
      | 'sun_care'
      | 'other';
    ProductPhotoForm: {
      file: components['schemas']['Jpeg'];
    };
    Profile: {
      /** Format: date */
      birthDate: string;
      firstName: string;
      /** Format: uuid */
      id: string;
      lastName: string;
      /** Format: uuid */
      ownerId: string;
      relationship: components['schemas']['Relationship'];
    };
    RecordPurchaseRequest: {
      /** Format: int32 */
      amountCents: number;
      /** Format: uuid */
      id: string;
    };
    RedeemRewardRequest: {
      /**
       * Format: int32
       * @description The cost that the member confirmed. If given, any other cost is refused.
       */
      costPoints?: number | null;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      rewardId: string;
    };
    RefreshSessionRequest: {
      refreshToken: string;
    };
    /** @enum {string} */
    Relationship: 'self' | 'child' | 'partner' | 'parent' | 'other';
    /** @description Never shown to staff. */
    RenewalSettings: {
      /**
       * Format: int32
       * @description Counted from `sentAt`.
       */
      renewalWeeks?: number | null;
      /** Format: date */
      validUntil?: string | null;
    };
    RepeatPrescriptionRequest: {
      /**
       * Format: uuid
       * @description The id of the copy. Generated by the client, once for all attempts.
       */
      id: string;
    };
    RequestedLine: {
      /** Format: uuid */
      productId: string;
      /** Format: int32 */
      qty: number;
    };
    RescheduleAppointmentRequest: {
      /**
       * Format: uuid
       * @description A slot of the same service.
       */
      slotId: string;
    };
    Reservation: {
      /** @description The statuses that staff may set next. Empty once the reservation is closed. */
      allowedStatuses: components['schemas']['ReservationStatus'][];
      /** @description Set when the pharmacy cancelled. */
      cancelReason: string | null;
      /**
       * Format: date-time
       * @description The instant of expiry, with the pharmacy's offset.
       */
      collectBy: string | null;
      /** Format: date-time */
      createdAt: string;
      /** @description The name of the account's `self` profile, if it has one. */
      customerName: string | null;
      /** Format: uuid */
      id: string;
      lines: components['schemas']['ReservationLine'][];
      /** Format: uuid */
      pharmacyId: string;
      pharmacyName: string;
      pickupCode: string;
      /** Format: date-time */
      readyAt: string | null;
      status: components['schemas']['ReservationStatus'];
      /** Format: int32 */
      totalCents: number;
      /** Format: date-time */
      updatedAt: string;
    };
    ReservationCounts: {
      /** Format: int64 */
      preparing: number;
      /** Format: int64 */
      ready: number;
      /** Format: int64 */
      requested: number;
    };
    /** @description A product with its name and price at the time of the reservation. */
    ReservationLine: {
      name: string;
      /** Format: int32 */
      priceCents: number;
      /** Format: uuid */
      productId: string;
      /** Format: int32 */
      qty: number;
      /** Format: uuid */
      reservationId: string;
    };
    /** @enum {string} */
    ReservationStatus:
      | 'requested'
      | 'preparing'
      | 'ready'
      | 'collected'
      | 'expired'
      | 'cancelled';
    ResetPasswordRequest: {
      code: string;
      email: components['schemas']['EmailAddress'];
      password: components['schemas']['NewPassword'];
    };
    Reward: {
      /** Format: int32 */
      costPoints: number;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      pharmacyId: string;
      title: string;
    };
    /** @enum {string} */
    Role: 'patient' | 'pharmacist';
    SaveAdviceRequest: {
      body: string;
      /** Format: date-time */
      expiresAt?: string | null;
      /**
       * Format: date-time
       * @description Defaults to now; an article that is already published keeps its date.
       */
      publishedAt?: string | null;
      title: string;
    };
    SaveConsentRequest: {
      category: components['schemas']['HealthCategory'];
      granted: boolean;
      /** Format: uuid */
      pharmacyId: string;
    };
    SaveHealthRecordRequest_AllergyFields: {
      notes?: string | null;
      severity: components['schemas']['AllergySeverity'];
      substance: string;
    } & {
      /** Format: uuid */
      profileId: string;
      /**
       * Format: date-time
       * @description When the user made the edit. A future value counts as the time of its first arrival.
       */
      updatedAt: string;
    };
    SaveHealthRecordRequest_HealthEntryFields: {
      kind: components['schemas']['HealthEntryKind'];
      /** Format: date-time */
      recordedAt: string;
      /**
       * @description A number in the kind's unit (`64.2` or `64,2`), `128/79` for blood pressure, or text for a
       *     vaccination or a note.
       */
      value: string;
    } & {
      /** Format: uuid */
      profileId: string;
      /**
       * Format: date-time
       * @description When the user made the edit. A future value counts as the time of its first arrival.
       */
      updatedAt: string;
    };
    SaveHealthRecordRequest_TreatmentFields: {
      dosage: string;
      /**
       * Format: date
       * @description Inclusive, and not before `startDate`.
       */
      endDate?: string | null;
      name: string;
      reminder?: components['schemas']['DoseReminder'] | null;
      /** Format: date */
      startDate: string;
    } & {
      /** Format: uuid */
      profileId: string;
      /**
       * Format: date-time
       * @description When the user made the edit. A future value counts as the time of its first arrival.
       */
      updatedAt: string;
    };
    SaveOpeningExceptionRequest: {
      /**
       * Format: date
       * @description Inclusive.
       */
      endDate: string;
      /** @description Empty for a closure. */
      intervals: components['schemas']['OpeningInterval'][];
      label?: string | null;
      /** Format: date */
      startDate: string;
    };
    SaveProductRequest: {
      category: components['schemas']['ProductCategory'];
      description?: string;
      /**
       * Format: int32
       * @description Ignored for an existing product, whose stock changes by adjustments.
       */
      initialStock?: number;
      loyaltyEligible: boolean;
      name: string;
      /** Format: int32 */
      priceCents: number;
    };
    SaveProfileRequest: {
      /**
       * Format: date
       * @description From 1900-01-01 to today.
       */
      birthDate: string;
      firstName: string;
      lastName: string;
      relationship: components['schemas']['Relationship'];
    };
    SaveReplyRequest: {
      text: string;
    };
    SaveRewardRequest: {
      /** Format: int32 */
      costPoints: number;
      title: string;
    };
    SaveServiceRequest: {
      active: boolean;
      category: components['schemas']['ServiceCategory'];
      /** Format: int32 */
      durationMin: number;
      name: string;
      preparationNotes?: string | null;
    };
    SavedReply: {
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      id: string;
      text: string;
    };
    SendMessageRequest: {
      /** Format: uuid */
      id: string;
      /**
       * Format: uuid
       * @description A prescription that the thread's patient sent to the thread's pharmacy.
       */
      prescriptionId?: string | null;
      text: string;
    };
    SendPrescriptionRequest: {
      /**
       * Format: int32
       * @description How many pages the client scanned. The send fails unless all of them are uploaded.
       */
      pageCount: number;
      /** Format: uuid */
      pharmacyId: string;
    };
    Service: {
      active: boolean;
      category: components['schemas']['ServiceCategory'];
      /** Format: int32 */
      durationMin: number;
      /** Format: uuid */
      id: string;
      name: string;
      /** Format: uuid */
      pharmacyId: string;
      preparationNotes: string | null;
    };
    ServiceAvailability: {
      /** @description The dates that have slots more than an hour from now, in order. */
      days: components['schemas']['DayAvailability'][];
    };
    /** @enum {string} */
    ServiceCategory: 'vaccination' | 'screening' | 'follow_up' | 'other';
    SessionTokens: {
      /** @description A JWT that is valid for 15 minutes. */
      accessToken: string;
      refreshToken: string;
      user: components['schemas']['User'];
    };
    SetFavouritePharmacyRequest: {
      /** Format: uuid */
      pharmacyId: string;
    };
    SetReadyByRequest: {
      /**
       * Format: date-time
       * @description Within the next 30 days.
       */
      readyBy: string;
    };
    ShareConsent: {
      category: components['schemas']['HealthCategory'];
      granted: boolean;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      ownerId: string;
      /** Format: uuid */
      pharmacyId: string;
      pharmacyName: string;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @description A record without its `revision`, whose gaps would reveal that unshared records exist. */
    SharedItem: components['schemas']['HealthRecordContent'] & {
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @description A category is null when it is not shared, whether or not it has records. */
    SharedRecord: {
      allergies: components['schemas']['SharedItem'][] | null;
      health: components['schemas']['SharedItem'][] | null;
      treatments: components['schemas']['SharedItem'][] | null;
    };
    SignInRequest: {
      deviceName?: string | null;
      email: components['schemas']['EmailAddress'];
      password: components['schemas']['CurrentPassword'];
    };
    SignUpRequest: {
      /** @description Must be true. */
      acceptsHealthDataProcessing: boolean;
      /** @description Must be true. */
      acceptsTerms: boolean;
      email: components['schemas']['EmailAddress'];
      language?: components['schemas']['Language'];
      password: components['schemas']['NewPassword'];
    };
    Slot: {
      /** Format: int32 */
      booked: number;
      /**
       * Format: date-time
       * @description The last instant at which a patient can cancel an appointment in this slot.
       */
      cancelUntil: string;
      /** Format: int32 */
      capacity: number;
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      serviceId: string;
      /**
       * Format: date-time
       * @description With the pharmacy's offset, like `cancelUntil`.
       */
      startsAt: string;
    };
    SlotTemplate: components['schemas']['TemplateRule'] & {
      /** Format: uuid */
      id: string;
    };
    StaffPrescriptionCounts: {
      /** Format: int64 */
      inPreparation: number;
      /** Format: int64 */
      ready: number;
      /** Format: int64 */
      received: number;
      /** Format: int64 */
      sent: number;
    };
    StaffPrescriptionDetail: {
      /** @description The statuses that staff may set next. */
      allowedStatuses: components['schemas']['PrescriptionStatus'][];
      /** @description Every status reached so far, oldest first, starting with `sent`. */
      events: components['schemas']['PrescriptionTimelineEvent'][];
      handlerName: string | null;
      /** Format: uuid */
      id: string;
      /** @description The patient has sent these pages to this pharmacy before. */
      isRepeat: boolean;
      note: string | null;
      notices: components['schemas']['PrescriptionNotice'][];
      /** @description Empty once the patient has cancelled. */
      pages: components['schemas']['PrescriptionPage'][];
      patient: components['schemas']['PatientIdentity'];
      /**
       * Format: date-time
       * @description The time that staff gave, until the prescription is ready.
       */
      readyBy: string | null;
      rejectReason: string | null;
      /** Format: date-time */
      sentAt: string;
      status: components['schemas']['PrescriptionStatus'];
      /** Format: date-time */
      updatedAt: string;
    };
    StaffPrescriptionSummary: {
      /** Format: uuid */
      firstPageId: string | null;
      /** @description Who made the latest status change, such as "Sarah B.". */
      handlerName: string | null;
      /** Format: uuid */
      id: string;
      isRepeat: boolean;
      note: string | null;
      /** Format: int32 */
      pageCount: number;
      patient: components['schemas']['PatientIdentity'];
      /** Format: date-time */
      sentAt: string;
      status: components['schemas']['PrescriptionStatus'];
      /** Format: date-time */
      updatedAt: string;
    };
    StaffService: components['schemas']['Service'] & {
      templates: components['schemas']['SlotTemplate'][];
    };
    StaffThreadCounts: {
      /** Format: int64 */
      needsReply: number;
    };
    StaffVoucher: {
      account: components['schemas']['LoyaltyAccount'];
      voucher: components['schemas']['Voucher'];
    };
    /** @description The slots of a template in its next eight weeks. */
    TemplatePreview: {
      /** @description The starts of the slots in the seven days from the first, with the pharmacy's offset. */
      firstWeekStarts: string[];
      outsideOpeningHoursCount: number;
      /** @description The active services, this one included, whose other templates have a slot at the same time. */
      overlappingServiceNames: string[];
      slotCount: number;
    };
    TemplateRule: {
      /** Format: int32 */
      capacity: number;
      /**
       * Format: date
       * @description Inclusive. Null for a template without an end.
       */
      endDate?: string | null;
      /** @description Each is cut into slots of the service's duration. */
      intervals: components['schemas']['OpeningInterval'][];
      /** Format: date */
      startDate: string;
      /** @description 0 is Sunday. */
      weekdays: number[];
    };
    Thread: {
      /** @description The socket room of this thread. */
      chatRef: string;
      /** Format: uuid */
      id: string;
      /** Format: date-time */
      lastMessageAt: string;
      /** Format: int32 */
      messageCount: number;
      needsReply: boolean;
      /** Format: uuid */
      patientId: string;
      patientName: components['schemas']['MessagingPersonName'] | null;
      /**
       * Format: int32
       * @description The patient has read the messages up to this `sequenceNumber`.
       */
      patientReadCount: number;
      /** Format: uuid */
      pharmacyId: string;
      /**
       * Format: int32
       * @description The team has read the messages up to this `sequenceNumber`.
       */
      staffReadCount: number;
    };
    /** @description The last message that the caller has seen. */
    ThreadPosition: {
      /** Format: int32 */
      sequenceNumber: number;
    };
    ThreadSummary: {
      /** Format: uuid */
      id: string;
      isLastFromStaff: boolean;
      /** Format: date-time */
      lastMessageAt: string;
      needsReply: boolean;
      patientName: components['schemas']['MessagingPersonName'] | null;
      /** Format: uuid */
      pharmacyId: string;
      pharmacyName: string;
      /** @description The start of the last message; null if that is an image without text. */
      preview: string | null;
      /**
       * Format: int64
       * @description Messages of the other side that the caller's side has not read.
       */
      unreadCount: number;
    };
    /** @description `HH:MM`, from `00:00` to `24:00`. */
    TimeOfDay: string;
    TreatmentFields: {
      dosage: string;
      /**
       * Format: date
       * @description Inclusive, and not before `startDate`.
       */
      endDate?: string | null;
      name: string;
      reminder?: components['schemas']['DoseReminder'] | null;
      /** Format: date */
      startDate: string;
    };
    UnreadNotificationCount: {
      /** Format: int64 */
      count: number;
    };
    UpdateAccountRequest: {
      language?: components['schemas']['Language'] | null;
    };
    UpdateAppointmentStatusRequest: {
      status: components['schemas']['AppointmentStatus'];
    };
    UpdateNotificationSettingsRequest: {
      categories?: components['schemas']['NotificationCategorySetting'][];
      isEmailFallbackEnabled?: boolean | null;
    };
    /** @description An absent field stays as it is. */
    UpdatePharmacyRequest: {
      loyaltyEnabled?: boolean | null;
      offersApp?: boolean | null;
      /** @description Replaces the whole week; at most 6 intervals a day. */
      openingHours?: components['schemas']['OpeningHours'][] | null;
      /** @description An empty text removes the number. */
      phone?: string | null;
    };
    UpdatePrescriptionStatusRequest: {
      /** @description Required when `status` is `rejected`, and ignored otherwise. */
      rejectReason?: string | null;
      status: components['schemas']['PrescriptionStatus'];
    };
    UpdateReservationStatusRequest: {
      /** @description Required with the status `cancelled`, and refused with any other. */
      cancelReason?: string | null;
      status: components['schemas']['ReservationStatus'];
    };
    UploadedPage: {
      /** Format: uuid */
      id: string;
      /** @description An opaque key, not a URL. */
      storagePath: string;
    };
    UseVoucherRequest: {
      /**
       * Format: uuid
       * @description Generated by the client, so that a retry succeeds and a second use does not.
       */
      requestId: string;
    };
    /** @description An account. The pharmacy and the names are null for a patient, whose name is in a profile. */
    User: {
      /** Format: date-time */
      createdAt: string;
      email: string;
      firstName: string | null;
      /** Format: uuid */
      id: string;
      language: components['schemas']['Language'];
      lastName: string | null;
      /** Format: uuid */
      pharmacyId: string | null;
      pharmacyName: string | null;
      role: components['schemas']['Role'];
    };
    VerifyEmailRequest: {
      code: string;
      deviceName?: string | null;
      email: components['schemas']['EmailAddress'];
      password: components['schemas']['NewPassword'];
    };
    Voucher: {
      /** Format: uuid */
      accountId: string;
      code: string;
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      id: string;
      title: string;
      /** Format: date-time */
      usedAt: string | null;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  updateAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateAccountRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['User'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listAccessLog: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_AccessLogEntry'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  estimateAccountExport: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ExportEstimate'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  exportAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': Record<string, never>;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  setFavouritePharmacy: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SetFavouritePharmacyRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Pharmacy'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  clearFavouritePharmacy: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  changePassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChangePasswordRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  checkPassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listSessions: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_DeviceSession'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  revokeSession: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        sessionId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getAdvice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        adviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Advice'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listAllergies: {
    parameters: {
      query?: {
        /** @description Defaults to every profile of the account. */
        profileId?: string | null;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_HealthRecord'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveAllergy: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        recordId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveHealthRecordRequest_AllergyFields'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthEditResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteAllergy: {
    parameters: {
      query: {
        /** @description When the user deleted the record. */
        updatedAt: string;
      };
      header?: never;
      path: {
        recordId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthEditResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listAppointments: {
    parameters: {
      query?: {
        /**
         * @description `upcoming`, the default, is those that are booked and have not ended, soonest first. `past`
         *     is all others, latest first.
         */
        period?: 'upcoming' | 'past';
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Appointment'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  bookAppointment: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookAppointmentRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Appointment'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getAppointment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        appointmentId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Appointment'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getAppointmentCalendarFile: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        appointmentId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/calendar': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  cancelAppointment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        appointmentId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Appointment'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  rescheduleAppointment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        appointmentId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RescheduleAppointmentRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Appointment'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  requestPasswordReset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  signIn: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionTokens'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  refreshSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RefreshSessionRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionTokens'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  resendCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['EmailRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  resetPassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResetPasswordRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  checkResetCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CheckResetCodeRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  signUp: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignUpRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  verifyEmail: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerifyEmailRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SessionTokens'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listConsents: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ShareConsent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveConsent: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveConsentRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ShareConsent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listConsentChanges: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ConsentChange'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listDoseLogs: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DoseLogList'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveDoseLog: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DoseLog'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DoseLog'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listHealthEntries: {
    parameters: {
      query?: {
        /** @description Defaults to every profile of the account. */
        profileId?: string | null;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_HealthRecord'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveHealthEntry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        recordId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveHealthRecordRequest_HealthEntryFields'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthEditResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteHealthEntry: {
    parameters: {
      query: {
        /** @description When the user deleted the record. */
        updatedAt: string;
      };
      header?: never;
      path: {
        recordId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthEditResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listHealthRecordChanges: {
    parameters: {
      query?: {
        /** @description The highest `revision` that this route has returned to the caller so far. */
        afterRevision?: number | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthRecordChanges'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  checkLiveness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  checkReadiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getHomeSummary: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HomeSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listLoyaltyCards: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_LoyaltyCard'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getLoyaltyCard: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LoyaltyCard'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  joinLoyaltyProgram: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LoyaltyCard'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listLoyaltyEvents: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_LoyaltyEvent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  redeemReward: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RedeemRewardRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Voucher'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listNotifications: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Notification'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  markAllNotificationsRead: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getNotificationSettings: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationSettings'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  updateNotificationSettings: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateNotificationSettingsRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NotificationSettings'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  countUnreadNotifications: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnreadNotificationCount'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  acknowledgeNotification: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        notificationId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  markNotificationRead: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        notificationId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  searchPharmacies: {
    parameters: {
      query?: {
        /** @description Each word must be the start of a word of the name, postcode or city. */
        search?: string;
        /** @description Keeps the pharmacies that are open. */
        openNow?: boolean;
        /** @description Keeps the pharmacies that take part in the loyalty program. */
        loyalty?: boolean;
        /** @description Keeps the pharmacies where a service of this category can be booked. */
        service?: ('vaccination' | 'screening' | 'follow_up' | 'other') | null;
        /** @description With `lng`, orders the list by distance. The position is not stored. */
        lat?: number | null;
        lng?: number | null;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Pharmacy'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getPharmacy: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PharmacyDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listPharmacyAdvice: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Advice'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getPreparationTime: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PreparationTime'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listProductCategories: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductCategories'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listProducts: {
    parameters: {
      query?: {
        /** @description Words of the name, in order. */
        search?: string;
        category?: components['schemas']['ProductCategory'] | null;
        /** @description At most 100 product ids, comma-separated. */
        ids?: string | null;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Product'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getProduct: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        pharmacyId: string;
        productId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Product'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getProductPhoto: {
    parameters: {
      query?: {
        /** @description Defaults to `full`. */
        size?: 'thumbnail' | 'full';
      };
      header?: never;
      path: {
        pharmacyId: string;
        productId: string;
        photoId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': components['schemas']['Jpeg'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listRewards: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Reward'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listPharmacyServices: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        pharmacyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_BookableService'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listPharmacyPins: {
    parameters: {
      query?: {
        /** @description Each word must be the start of a word of the name, postcode or city. */
        search?: string;
        /** @description Keeps the pharmacies that are open. */
        openNow?: boolean;
        /** @description Keeps the pharmacies that take part in the loyalty program. */
        loyalty?: boolean;
        /** @description Keeps the pharmacies where a service of this category can be booked. */
        service?: ('vaccination' | 'screening' | 'follow_up' | 'other') | null;
        /** @description The lowest longitude. An absent edge is that of the world. */
        west?: number | null;
        south?: number | null;
        east?: number | null;
        north?: number | null;
        /** @description The maximum number of items; defaults to 100. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PharmacyPin'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listPrescriptions: {
    parameters: {
      query?: {
        profileId?: string | null;
        /** @description Comma-separated statuses. */
        status?: string | null;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_PrescriptionSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  createPrescription: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreatePrescriptionRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PrescriptionDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getPrescription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PrescriptionDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deletePrescription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  cancelPrescription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PrescriptionDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  uploadPrescriptionPage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['PageUploadForm'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UploadedPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getPrescriptionPage: {
    parameters: {
      query?: {
        /** @description Defaults to `full`. */
        size?: 'thumbnail' | 'full';
      };
      header?: never;
      path: {
        prescriptionId: string;
        pageId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': components['schemas']['Jpeg'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  setPrescriptionRenewal: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RenewalSettings'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PrescriptionDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  repeatPrescription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RepeatPrescriptionRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PrescriptionDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  sendPrescription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SendPrescriptionRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PrescriptionDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listProfiles: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Profile'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveProfile: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        profileId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveProfileRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Profile'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteProfile: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        profileId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listReservations: {
    parameters: {
      query?: {
        /** @description Comma-separated statuses; defaults to all. */
        status?: string | null;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Reservation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  createReservation: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CreateReservationRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reservation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getReservation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        reservationId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reservation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  cancelReservation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        reservationId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reservation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getServiceAvailability: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        serviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ServiceAvailability'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listServiceSlots: {
    parameters: {
      query?: {
        /** @description The first date at the pharmacy; defaults to today. */
        from?: string | null;
        /** @description The last date, inclusive; defaults to the last that has slots. */
        to?: string | null;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path: {
        serviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Slot'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listStaffAdvice: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Advice'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getStaffAdvice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        adviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Advice'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveAdvice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        adviceId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveAdviceRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Advice'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteAdvice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        adviceId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getAgendaWeek: {
    parameters: {
      query: {
        /** @description A date at the pharmacy. */
        date: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AgendaWeek'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  countClosedDayAppointments: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ClosedDayAppointments'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listStaffAppointments: {
    parameters: {
      query: {
        /** @description A date at the pharmacy. */
        date: string;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Appointment'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getStaffAppointment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        appointmentId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Appointment'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  updateAppointmentStatus: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        appointmentId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateAppointmentStatusRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Appointment'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  previewBlockedPeriod: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BlockPeriodRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BlockedPeriodEffect'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  blockPeriod: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        periodId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BlockPeriodRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BlockedPeriodEffect'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  unblockPeriod: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        periodId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  lookUpCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeLookupRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CodeLookup'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getMemberAccount: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        accountId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LoyaltyAccount'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listMemberEvents: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path: {
        accountId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_LoyaltyEvent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  recordPurchase: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        accountId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RecordPurchaseRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LoyaltyEvent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  voidPurchase: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        accountId: string;
        eventId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LoyaltyEvent'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getStaffPharmacy: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PharmacyDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  updateStaffPharmacy: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdatePharmacyRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PharmacyDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveOpeningException: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        exceptionId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveOpeningExceptionRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PharmacyDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteOpeningException: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        exceptionId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PharmacyDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listStaffPrescriptions: {
    parameters: {
      query?: {
        /** @description Comma-separated statuses. */
        status?: string | null;
        /** @description Words of the patient's name. */
        search?: string;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_StaffPrescriptionSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  countStaffPrescriptions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffPrescriptionCounts'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getStaffPrescription: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffPrescriptionDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  addPrescriptionNotice: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AddNoticeRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffPrescriptionDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getStaffPrescriptionPage: {
    parameters: {
      query?: {
        /** @description Defaults to `full`. */
        size?: 'thumbnail' | 'full';
      };
      header?: never;
      path: {
        prescriptionId: string;
        pageId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': components['schemas']['Jpeg'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  setPrescriptionReadyBy: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SetReadyByRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffPrescriptionDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getSharedRecord: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SharedRecord'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  updatePrescriptionStatus: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        prescriptionId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdatePrescriptionStatusRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffPrescriptionDetail'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listStaffProducts: {
    parameters: {
      query?: {
        /** @description Lists the archived products instead of those on sale. */
        isArchived?: boolean;
        /** @description Words of the name, in order. */
        search?: string;
        category?: components['schemas']['ProductCategory'] | null;
        /** @description At most 100 product ids, comma-separated. */
        ids?: string | null;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Product'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getStaffProduct: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        productId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Product'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveProduct: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        productId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveProductRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Product'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  setProductArchived: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        productId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ArchiveProductRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Product'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  uploadProductPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        productId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['ProductPhotoForm'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Product'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteProductPhoto: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        productId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Product'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  adjustProductStock: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        productId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AdjustStockRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Product'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listStaffReservations: {
    parameters: {
      query?: {
        /** @description Comma-separated statuses; defaults to all. */
        status?: string | null;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Reservation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  countStaffReservations: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReservationCounts'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getStaffReservation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        reservationId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reservation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  updateReservationStatus: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        reservationId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UpdateReservationStatusRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reservation'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveReward: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        rewardId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveRewardRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reward'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteReward: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        rewardId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listSavedReplies: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_SavedReply'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveReply: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        replyId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveReplyRequest'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteSavedReply: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        replyId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listStaffServices: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_StaffService'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveService: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        serviceId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveServiceRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Service'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveSlotTemplate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        serviceId: string;
        templateId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TemplateRule'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SlotTemplate'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteSlotTemplate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        serviceId: string;
        templateId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  previewSlotTemplate: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        serviceId: string;
        templateId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TemplateRule'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TemplatePreview'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listStaffThreads: {
    parameters: {
      query?: {
        /** @description Keeps only the threads that await a reply. */
        needsReply?: boolean;
        /** @description A part of the account holder's name. */
        search?: string;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ThreadSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  openStaffThread: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OpenStaffThreadRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Thread'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  countStaffThreads: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffThreadCounts'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  resolveThread: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        threadId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ThreadPosition'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getStaffVoucher: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        voucherId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffVoucher'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  markVoucherUsed: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        voucherId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['UseVoucherRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StaffVoucher'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listThreads: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_ThreadSummary'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  openThread: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OpenThreadRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Thread'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getThread: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        threadId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Thread'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  sendImageMessage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        threadId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['ImageMessageForm'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Message'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  getMessageImage: {
    parameters: {
      query?: {
        /** @description Defaults to `full`. */
        size?: 'thumbnail' | 'full';
      };
      header?: never;
      path: {
        threadId: string;
        messageId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'image/jpeg': components['schemas']['Jpeg'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listMessages: {
    parameters: {
      query?: {
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path: {
        threadId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_Message'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  sendMessage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        threadId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SendMessageRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Message'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  markThreadRead: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        threadId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ThreadPosition'];
      };
    };
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  listTreatments: {
    parameters: {
      query?: {
        /** @description Defaults to every profile of the account. */
        profileId?: string | null;
        /** @description The maximum number of items; defaults to 20. */
        limit?: number | null;
        /** @description The `nextCursor` of the previous page. */
        cursor?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Page_HealthRecord'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  saveTreatment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        recordId: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SaveHealthRecordRequest_TreatmentFields'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthEditResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
  deleteTreatment: {
    parameters: {
      query: {
        /** @description When the user deleted the record. */
        updatedAt: string;
      };
      header?: never;
      path: {
        recordId: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['HealthEditResult'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorBody'];
        };
      };
    };
  };
}
