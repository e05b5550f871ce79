//! A valid request on the fixture's records for each operation of the OpenAPI document.

use std::sync::LazyLock;

use arnica_server::http::openapi::build_document;
use reqwest::multipart::Form;

use super::access_rules::{Access, get_access};
use super::fixture::{AccountFixture, MARKER};
use crate::support::*;

/// Ordered so that none removes a record or a session that a later one needs.
pub static OPERATIONS: LazyLock<Vec<Operation>> = LazyLock::new(|| {
    let document = serde_json::to_value(build_document()).unwrap();
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, definition) in path_item.as_object().unwrap() {
            operations.push(Operation::new(path, method, definition));
        }
    }
    operations.sort_by_key(|Operation { id, method, .. }| {
        (id == "deleteAccount", id == "deleteProfile", method == Method::DELETE, !method.is_safe())
    });
    operations
});

pub struct Operation {
    pub id: String,
    pub access: Access,
    pub method: Method,
    path: String,
    body: Option<Value>,
    is_upload: bool,
}

pub fn get_operation(operation_id: &str) -> &'static Operation {
    OPERATIONS.iter().find(|operation| operation.id == operation_id).expect(operation_id)
}

impl Operation {
    fn new(path: &str, method: &str, definition: &Value) -> Self {
        let id = definition["operationId"].as_str().unwrap();
        let content = definition["requestBody"]["content"].as_object();
        let path = path
            .replace("allergies/{recordId}", "allergies/{allergyId}")
            .replace("health-entries/{recordId}", "health-entries/{healthEntryId}")
            .replace("treatments/{recordId}", "treatments/{treatmentId}");
        Self {
            id: id.to_owned(),
            access: get_access(id),
            method: method.to_uppercase().parse().unwrap(),
            path: path + get_query_string(id),
            body: content.map(|_| build_body(id)),
            is_upload: content.is_some_and(|content| content.contains_key("multipart/form-data")),
        }
    }

    pub async fn send_request(
        &self,
        client: &TestClient,
        fixture: &AccountFixture,
    ) -> TestResponse {
        let path = fixture.fill_placeholders(&self.path);
        let request = client.build_request(self.method.clone(), &path);
        let Some(template) = &self.body else {
            return TestResponse::fetch(request).await;
        };
        let body: Value = fixture.fill_placeholders(&template.to_string()).parse().unwrap();
        if !self.is_upload {
            return TestResponse::fetch(request.json(&body)).await;
        }
        let form = body.as_object().unwrap().iter().fold(Form::new(), |form, (name, value)| {
            form.text(name.clone(), value.as_str().unwrap().to_owned())
        });
        client.upload_image(&path, form, images::build_jpeg(32, 48)).await
    }
}

fn get_query_string(operation_id: &str) -> &'static str {
    match operation_id {
        "deleteAllergy" | "deleteHealthEntry" | "deleteTreatment" => {
            "?updatedAt={slotDate}T00:00:00Z"
        }
        "getAgendaWeek" | "listStaffAppointments" => "?date={slotDate}",
        _ => "",
    }
}

fn build_body(operation_id: &str) -> Value {
    build_account_body(operation_id)
        .or_else(|| build_patient_body(operation_id))
        .or_else(|| build_staff_body(operation_id))
        .unwrap_or_else(|| panic!("{operation_id} has no request body in operations.rs"))
}

fn build_account_body(operation_id: &str) -> Option<Value> {
    Some(match operation_id {
        "changePassword" => json!({ "currentPassword": PASSWORD, "newPassword": PASSWORD }),
        "checkPassword" | "deleteAccount" | "exportAccount" => json!({ "password": PASSWORD }),
        "checkResetCode" | "resetPassword" | "verifyEmail" => {
            json!({ "email": EMAIL, "password": PASSWORD, "code": "000000" })
        }
        "refreshSession" => json!({ "refreshToken": "unknown" }),
        "requestPasswordReset" | "resendCode" => json!({ "email": EMAIL }),
        "signIn" | "signUp" => build_sign_up(EMAIL, PASSWORD),
        "updateAccount" => json!({ "language": "en" }),
        "updateNotificationSettings" => {
            json!({ "categories": [{ "category": "messages", "isEnabled": false }] })
        }
        _ => return None,
    })
}

fn build_patient_body(operation_id: &str) -> Option<Value> {
    Some(match operation_id {
        "bookAppointment" => {
            json!({ "id": "{appointmentId}", "profileId": "{profileId}", "slotId": "{slotId}" })
        }
        "createPrescription" => json!({
            "id": "{prescriptionId}", "profileId": "{profileId}", "title": MARKER, "note": MARKER,
        }),
        "createReservation" => json!({
            "id": "{reservationId}", "pharmacyId": "{pharmacyId}",
            "lines": [{ "productId": "{productId}", "qty": 2 }],
        }),
        "markThreadRead" | "resolveThread" => json!({ "sequenceNumber": 1 }),
        "openThread" | "setFavouritePharmacy" => json!({ "pharmacyId": "{pharmacyId}" }),
        "redeemReward" => json!({ "id": "{voucherId}", "rewardId": "{rewardId}" }),
        "repeatPrescription" => json!({ "id": Uuid::new_v4() }),
        "rescheduleAppointment" => json!({ "slotId": "{slotId}" }),
        "saveAllergy" => json!({
            "profileId": "{profileId}", "updatedAt": "{now}", "substance": MARKER,
            "severity": "severe",
        }),
        "saveConsent" => {
            json!({ "pharmacyId": "{pharmacyId}", "category": "allergies", "granted": true })
        }
        "saveDoseLog" => json!({
            "treatmentId": "{treatmentId}", "profileId": "{profileId}", "date": "{today}",
            "time": "08:00", "status": "taken", "updatedAt": "{now}",
        }),
        // An edit that is dated in the future adds a row to `clamped_edits`.
        "saveHealthEntry" => json!({
            "profileId": "{profileId}", "updatedAt": "{tomorrow}", "kind": "note", "value": MARKER,
            "recordedAt": "{now}",
        }),
        "saveProfile" => build_profile(MARKER, "child"),
        "saveTreatment" => json!({
            "profileId": "{profileId}", "updatedAt": "{now}", "name": MARKER, "dosage": MARKER,
            "startDate": "{today}",
        }),
        "sendImageMessage" => json!({ "id": "{messageId}" }),
        "sendMessage" => {
            json!({ "id": Uuid::new_v4(), "text": MARKER, "prescriptionId": "{prescriptionId}" })
        }
        "sendPrescription" => json!({ "pharmacyId": "{pharmacyId}", "pageCount": 1 }),
        "setPrescriptionRenewal" => json!({ "renewalWeeks": 1 }),
        "uploadPrescriptionPage" => json!({ "order": "1" }),
        _ => return None,
    })
}

fn build_staff_body(operation_id: &str) -> Option<Value> {
    Some(match operation_id {
        "addPrescriptionNotice" => json!({ "kind": "question" }),
        "adjustProductStock" => json!({ "id": Uuid::new_v4(), "delta": 10 }),
        "blockPeriod" | "previewBlockedPeriod" => json!({
            "startDate": "{closureDate}", "startTime": "09:00",
            "endDate": "{closureDate}", "endTime": "10:00",
        }),
        "lookUpCode" => json!({ "code": "{memberCode}" }),
        "markVoucherUsed" => json!({ "requestId": Uuid::new_v4() }),
        "openStaffThread" => {
            json!({ "recordKind": "prescription", "recordId": "{prescriptionId}" })
        }
        "previewSlotTemplate" | "saveSlotTemplate" => json!({
            "weekdays": [0, 1, 2, 3, 4, 5, 6], "capacity": 1,
            "intervals": [{ "opens": "09:00", "closes": "10:00" }],
            "startDate": "{slotDate}", "endDate": "{slotDate}",
        }),
        "recordPurchase" => json!({ "id": "{eventId}", "amountCents": 20_000 }),
        "saveAdvice" => json!({ "title": "Flu season", "body": "Wash your hands." }),
        "saveOpeningException" => {
            json!({ "startDate": "{closureDate}", "endDate": "{closureDate}", "intervals": [] })
        }
        "saveProduct" => ShopFixture::build_product("Cream", 690, 0),
        "saveReply" => json!({ "text": "It is ready." }),
        "saveReward" => json!({ "title": "Lip balm", "costPoints": 100 }),
        "saveService" => {
            json!({ "name": "Flu", "category": "vaccination", "durationMin": 30, "active": true })
        }
        "setPrescriptionReadyBy" => json!({ "readyBy": "{tomorrow}" }),
        "setProductArchived" => json!({ "isArchived": false }),
        "updateAppointmentStatus" => json!({ "status": "cancelled" }),
        "updatePrescriptionStatus" => json!({ "status": "received" }),
        "updateReservationStatus" => json!({ "status": "preparing" }),
        "updateStaffPharmacy" => json!({ "loyaltyEnabled": true }),
        "uploadProductPhoto" => json!({}),
        _ => return None,
    })
}
