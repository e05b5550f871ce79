//! Who may call each operation of `openapi.json`. A new operation needs an entry here.

use self::Access::*;
use crate::support::StatusCode;

#[derive(Clone, Copy, PartialEq)]
pub enum Access {
    Public,
    /// The three `Any` rules read public data, or act on the caller's own.
    AnyUser,
    AnyPatient,
    AnyStaff,
    /// A record of one user of either role.
    UserRecord,
    PatientRecord,
    PharmacyRecord,
    /// A patient's record, on a route for the staff of its pharmacy.
    PatientRecordForStaff,
    /// Open to the thread's patient and to the staff of its pharmacy.
    Thread,
}

impl Access {
    pub fn is_staff_only(self) -> bool {
        matches!(self, AnyStaff | PharmacyRecord | PatientRecordForStaff)
    }

    /// Returns the status for a signed-in user who has no link to the records, if it is a refusal.
    pub fn get_refusal_status(self, is_staff: bool) -> Option<StatusCode> {
        match self {
            AnyPatient | PatientRecord if is_staff => Some(StatusCode::FORBIDDEN),
            _ if self.is_staff_only() && !is_staff => Some(StatusCode::FORBIDDEN),
            Public | AnyUser | AnyPatient | AnyStaff => None,
            _ => Some(StatusCode::NOT_FOUND),
        }
    }
}

pub fn get_access(operation_id: &str) -> Access {
    let rule = RULES.iter().find(|(_, ids)| ids.split_whitespace().any(|id| id == operation_id));
    rule.unwrap_or_else(|| panic!("{operation_id} has no entry in access_rules.rs")).0
}

const RULES: &[(Access, &str)] = &[
    (
        Public,
        "checkLiveness checkReadiness checkResetCode refreshSession requestPasswordReset
         resendCode resetPassword signIn signUp verifyEmail",
    ),
    (
        AnyUser,
        "changePassword checkPassword countUnreadNotifications estimateAccountExport
         exportAccount getAccount getAdvice getNotificationSettings getPharmacy getProductPhoto
         getServiceAvailability listNotifications listPharmacyAdvice listPharmacyPins
         listPharmacyServices listRewards listServiceSlots listSessions markAllNotificationsRead
         searchPharmacies signOut updateAccount updateNotificationSettings",
    ),
    (
        AnyPatient,
        "clearFavouritePharmacy deleteAccount getHomeSummary getPreparationTime getProduct
         joinLoyaltyProgram listAccessLog listAllergies listAppointments listConsentChanges
         listConsents listDoseLogs listHealthEntries listHealthRecordChanges listLoyaltyCards
         listPrescriptions listProductCategories listProducts listProfiles listReservations
         listThreads listTreatments openThread saveConsent setFavouritePharmacy",
    ),
    (
        AnyStaff,
        "countClosedDayAppointments countStaffPrescriptions countStaffReservations
         countStaffThreads deleteOpeningException deleteReward getAgendaWeek getStaffPharmacy
         listSavedReplies listStaffAdvice listStaffAppointments listStaffPrescriptions
         listStaffProducts listStaffReservations listStaffServices listStaffThreads
         previewBlockedPeriod saveOpeningException saveReward unblockPeriod updateStaffPharmacy",
    ),
    (UserRecord, "acknowledgeNotification markNotificationRead revokeSession"),
    (
        PatientRecord,
        "bookAppointment cancelAppointment cancelPrescription cancelReservation
         createPrescription createReservation deleteAllergy deleteHealthEntry deletePrescription
         deleteProfile deleteTreatment getAppointment getAppointmentCalendarFile getLoyaltyCard
         getPrescription getPrescriptionPage getReservation listLoyaltyEvents redeemReward
         repeatPrescription rescheduleAppointment saveAllergy saveDoseLog saveHealthEntry
         saveProfile saveTreatment sendPrescription setPrescriptionRenewal uploadPrescriptionPage",
    ),
    (
        PharmacyRecord,
        "adjustProductStock blockPeriod deleteAdvice deleteProductPhoto deleteSavedReply
         deleteSlotTemplate getStaffAdvice getStaffProduct previewSlotTemplate saveAdvice
         saveProduct saveReply saveService saveSlotTemplate setProductArchived uploadProductPhoto",
    ),
    (
        PatientRecordForStaff,
        "addPrescriptionNotice getMemberAccount getSharedRecord getStaffAppointment
         getStaffPrescription getStaffPrescriptionPage getStaffReservation getStaffVoucher
         listMemberEvents lookUpCode markVoucherUsed openStaffThread recordPurchase resolveThread
         setPrescriptionReadyBy updateAppointmentStatus updatePrescriptionStatus
         updateReservationStatus voidPurchase",
    ),
    (Thread, "getMessageImage getThread listMessages markThreadRead sendImageMessage sendMessage"),
];
