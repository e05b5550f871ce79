use std::collections::BTreeMap;

use arnica_server::account::erase_due_accounts;

use super::operations::{Operation, get_operation};
use crate::support::*;

/// Part of every name and free text that belongs to the fixture's patient.
pub const MARKER: &str = "zqxmarker";

/// The placeholders of ids that only the patient and their pharmacy know.
const PRIVATE_ID_NAMES: &[&str] = &[
    "accountId",
    "allergyId",
    "appointmentId",
    "eventId",
    "healthEntryId",
    "messageId",
    "pageId",
    "prescriptionId",
    "profileId",
    "reservationId",
    "threadId",
    "treatmentId",
    "voucherId",
];
const PHARMACY_ID_NAMES: &[&str] = &[
    "adviceId",
    "exceptionId",
    "periodId",
    "productId",
    "replyId",
    "rewardId",
    "serviceId",
    "templateId",
];

/// A patient who has used every feature at one pharmacy.
pub struct AccountFixture {
    pub app: TestApp,
    pub patient: TestUser,
    pub pharmacy: TestPharmacy,
    pub pharmacist: TestUser,
    /// What replaces each `{placeholder}` in the path and the body of an `Operation`.
    pub values: BTreeMap<&'static str, String>,
}

impl AccountFixture {
    pub async fn spawn() -> Self {
        let (app, PharmacyFixture { pharmacy, pharmacist, patient }) =
            TestApp::spawn_with_pharmacy_fixture().await;
        let mut values = BTreeMap::from([
            ("pharmacyId", pharmacy.id.clone()),
            ("now", app.state.clock.now().to_rfc3339()),
            ("tomorrow", (app.state.clock.now() + TimeDelta::days(1)).to_rfc3339()),
            ("today", app.get_local_date(0).to_string()),
            ("slotDate", app.get_local_date(3).to_string()),
            ("closureDate", app.get_local_date(20).to_string()),
        ]);
        let id_names = PRIVATE_ID_NAMES.iter().chain(PHARMACY_ID_NAMES);
        values.extend(id_names.map(|&name| (name, Uuid::new_v4().to_string())));

        let mut fixture = Self { app, patient, pharmacy, pharmacist, values };
        fixture.populate_pharmacy().await;
        fixture.populate_health_data().await;
        fixture.populate_services().await;
        fixture.add_refused_requests().await;
        // `sessionId` is this second device, so that revoking it leaves `patient` signed in.
        fixture.app.create_session(&fixture.patient.email).await;
        for (name, operation_id) in
            [("sessionId", "listSessions"), ("notificationId", "listNotifications")]
        {
            fixture.store_value(name, operation_id, "/items/0/id").await;
        }
        fixture
    }

    pub fn fill_placeholders(&self, template: &str) -> String {
        self.values.iter().fold(template.to_owned(), |text, (name, value)| {
            text.replace(&format!("{{{name}}}"), value)
        })
    }

    /// Returns the strings that identify the patient or one of their records.
    pub fn list_private_values(&self) -> Vec<&str> {
        let record_ids = PRIVATE_ID_NAMES.iter().map(|name| self.values[name].as_str());
        record_ids.chain([MARKER, &self.patient.id, &self.patient.email]).collect()
    }

    pub fn get_authorized_user(&self, operation: &Operation) -> &TestUser {
        if operation.access.is_staff_only() { &self.pharmacist } else { &self.patient }
    }

    /// Calls an operation as the user to whom its records belong.
    pub async fn run_operation(&self, operation_id: &str) -> Value {
        let operation = get_operation(operation_id);
        let response = operation.send_request(self.get_authorized_user(operation), self).await;
        assert!(response.status.is_success(), "{operation_id}: {}", response.json);
        response.json
    }

    pub async fn run_erasure_after(&self, duration: TimeDelta) {
        self.app.clock.advance(duration);
        self.app.run_job(erase_due_accounts).await;
        self.app.wait_until_empty("media_deletions").await;
    }

    async fn run_operations(&self, operation_ids: &[&str]) {
        for operation_id in operation_ids {
            self.run_operation(operation_id).await;
        }
    }

    async fn store_value(&mut self, name: &'static str, operation_id: &str, json_pointer: &str) {
        let response = self.run_operation(operation_id).await;
        let value = response.pointer(json_pointer).and_then(Value::as_str);
        self.values.insert(name, value.unwrap_or_else(|| panic!("{response}")).to_owned());
    }

    async fn populate_pharmacy(&mut self) {
        self.run_operations(&["updateStaffPharmacy", "saveOpeningException", "saveAdvice"]).await;
        self.run_operations(&["saveProduct", "adjustProductStock", "saveReward", "saveReply"])
            .await;
        self.run_operations(&["saveService", "saveSlotTemplate", "blockPeriod"]).await;
        self.store_value("photoId", "uploadProductPhoto", "/photoId").await;
        self.store_value("slotId", "listServiceSlots", "/items/0/id").await;
    }

    async fn populate_health_data(&mut self) {
        self.patient.create_profile(MARKER, "self").await;
        let profile_path =
            format!("/profiles/{}", self.patient.create_profile(MARKER, "other").await);
        self.patient.delete(&profile_path).await.assert_status(StatusCode::NO_CONTENT);
        self.run_operations(&["saveProfile", "saveConsent", "createPrescription"]).await;
        self.run_operations(&["saveTreatment", "saveDoseLog", "saveAllergy", "saveHealthEntry"])
            .await;
        self.store_value("pageId", "uploadPrescriptionPage", "/id").await;
        self.run_operations(&["sendPrescription", "updatePrescriptionStatus", "getSharedRecord"])
            .await;
    }

    async fn populate_services(&mut self) {
        self.run_operations(&["setFavouritePharmacy", "updateNotificationSettings"]).await;
        self.store_value("threadId", "openThread", "/id").await;
        self.store_value("chatRef", "getThread", "/chatRef").await;
        self.store_value("accountId", "joinLoyaltyProgram", "/id").await;
        self.store_value("memberCode", "getLoyaltyCard", "/memberCode").await;
        let thread_path = self.fill_placeholders("/threads/{threadId}");
        self.pharmacist.send_image(&thread_path, Uuid::new_v4()).await.expect_json();
        self.run_operations(&["sendMessage", "sendImageMessage", "bookAppointment"]).await;
        self.run_operations(&["createReservation", "recordPurchase", "redeemReward"]).await;
    }

    /// Adds a prescription and a reservation that staff refused, each with a reason.
    async fn add_refused_requests(&mut self) {
        let original_values = self.values.clone();
        self.values.extend(
            ["prescriptionId", "reservationId"].map(|name| (name, Uuid::new_v4().to_string())),
        );
        self.run_operations(&["createReservation", "createPrescription", "uploadPrescriptionPage"])
            .await;
        self.run_operations(&["sendPrescription", "updatePrescriptionStatus"]).await;
        for (path, body) in [
            (
                "/staff/prescriptions/{prescriptionId}/status",
                json!({ "status": "rejected", "rejectReason": MARKER }),
            ),
            (
                "/staff/reservations/{reservationId}/status",
                json!({ "status": "cancelled", "cancelReason": MARKER }),
            ),
        ] {
            self.pharmacist.post(&self.fill_placeholders(path), body).await.expect_json();
        }
        self.values = original_values;
    }
}
