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
    delete?: never;
    options?: never;
    head?: never;
    /** Changes the given settings of the caller's account. */
    patch: operations['updateAccount'];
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
    /** Sets a new password with a reset code and ends every session of the account. */
    post: operations['resetPassword'];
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
    /** Answers 200 while MySQL is reachable, and 503 otherwise. */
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
  '/pharmacies': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Lists the network's pharmacies by name, including those that do not offer the app. */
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
    /** Returns one pharmacy. */
    get: operations['getPharmacy'];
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
    /** Creates or replaces a profile, whose id the client generates. */
    put: operations['saveProfile'];
    post?: never;
    delete?: never;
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
  '/staff/prescriptions/{prescriptionId}/pages/{pageId}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Returns the image of a page that was sent to the caller's pharmacy and not cancelled. */
    get: operations['getStaffPrescriptionPage'];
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
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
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
    HomeSummary: {
      /** @description Prescriptions in progress, and those rejected in the last 3 days. */
      activePrescriptions: components['schemas']['PrescriptionSummary'][];
      profiles: components['schemas']['Profile'][];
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
    /**
     * Format: password
     * @description A password that is being set.
     */
    NewPassword: string;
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
    Page_Pharmacy: {
      items: {
        city: string;
        /** Format: uuid */
        id: string;
        /** Format: double */
        lat: number;
        /** Format: double */
        lng: number;
        loyaltyEnabled: boolean;
        name: string;
        offersApp: boolean;
        phone: string;
        postcode: string;
        street: string;
        /** @description An IANA time zone name. */
        timezone: string;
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
        /** Format: date-time */
        sentAt: string | null;
        status: components['schemas']['PrescriptionStatus'];
        title: string | null;
        /** Format: date-time */
        updatedAt: string;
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
    Page_StaffPrescriptionSummary: {
      items: {
        /** Format: uuid */
        firstPageId: string | null;
        /** @description Who made the latest status change, such as "Sarah B.". */
        handlerName: string | null;
        /** Format: uuid */
        id: string;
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
    /** @description All that staff see of a profile. */
    PatientIdentity: {
      /** Format: date */
      birthDate: string;
      firstName: string;
      lastName: string;
    };
    Pharmacy: {
      city: string;
      /** Format: uuid */
      id: string;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      loyaltyEnabled: boolean;
      name: string;
      offersApp: boolean;
      phone: string;
      postcode: string;
      street: string;
      /** @description An IANA time zone name. */
      timezone: string;
    };
    PrescriptionDetail: {
      /** Format: date-time */
      createdAt: string;
      /** @description Every status reached so far, oldest first, starting with `stored`. */
      events: components['schemas']['PrescriptionTimelineEvent'][];
      /** Format: uuid */
      id: string;
      note: string | null;
      pages: components['schemas']['PrescriptionPage'][];
      pharmacy: components['schemas']['Pharmacy'] | null;
      /** Format: uuid */
      pharmacyId: string | null;
      /** Format: uuid */
      profileId: string;
      rejectReason: string | null;
      /** Format: date-time */
      sentAt: string | null;
      status: components['schemas']['PrescriptionStatus'];
      title: string | null;
      /** Format: date-time */
      updatedAt: string;
    };
    PrescriptionPage: {
      /** Format: uuid */
      id: string;
      /** Format: int32 */
      order: number;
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
      /** Format: date-time */
      sentAt: string | null;
      status: components['schemas']['PrescriptionStatus'];
      title: string | null;
      /** Format: date-time */
      updatedAt: string;
    };
    PrescriptionTimelineEvent: {
      /** Format: date-time */
      createdAt: string;
      status: components['schemas']['PrescriptionStatus'];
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
    RefreshSessionRequest: {
      refreshToken: string;
    };
    /** @enum {string} */
    Relationship: 'self' | 'child' | 'partner' | 'parent' | 'other';
    ResetPasswordRequest: {
      code: string;
      email: components['schemas']['EmailAddress'];
      password: components['schemas']['NewPassword'];
    };
    /** @enum {string} */
    Role: 'patient' | 'pharmacist';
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
    SendPrescriptionRequest: {
      /**
       * Format: int32
       * @description How many pages the client scanned. The send fails unless all of them are uploaded.
       */
      pageCount: number;
      /** Format: uuid */
      pharmacyId: string;
    };
    SessionTokens: {
      /** @description A JWT that is valid for 15 minutes. */
      accessToken: string;
      refreshToken: string;
      user: components['schemas']['User'];
    };
    SignInRequest: {
      deviceName?: string | null;
      email: components['schemas']['EmailAddress'];
      /** Format: password */
      password: string;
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
      note: string | null;
      /** @description Empty once the patient has cancelled. */
      pages: components['schemas']['PrescriptionPage'][];
      patient: components['schemas']['PatientIdentity'];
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
    UpdateAccountRequest: {
      language?: components['schemas']['Language'] | null;
    };
    UpdatePrescriptionStatusRequest: {
      /** @description Required when `status` is `rejected`, and ignored otherwise. */
      rejectReason?: string | null;
      status: components['schemas']['PrescriptionStatus'];
    };
    UploadedPage: {
      /** Format: uuid */
      id: string;
      /** @description An opaque key, not a URL. */
      storagePath: string;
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
  searchPharmacies: {
    parameters: {
      query?: {
        /** @description Words of the name, street, postcode or city. */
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
}
