//! The authorization matrix: every operation and socket room, with real ids, for each kind of caller.

use super::access_rules::Access;
use super::fixture::AccountFixture;
use super::operations::{OPERATIONS, Operation, get_operation};
use crate::support::*;

const RECORD_ROOMS: [&str; 2] = ["prescription:{prescriptionId}", "{chatRef}"];

impl AccountFixture {
    /// Gives `signOut` a session of its own, so that `user` can go on.
    async fn call_as_user(&self, operation: &Operation, user: &TestUser) -> TestResponse {
        if operation.id == "signOut" {
            let session = self.app.create_session(&user.email).await;
            return operation.send_request(&session, self).await;
        }
        operation.send_request(user, self).await
    }

    fn has_private_value(&self, response: &TestResponse) -> bool {
        let text = String::from_utf8_lossy(&response.bytes);
        self.list_private_values().iter().any(|value| text.contains(value))
    }

    /// Calls each operation for which `get_status` gives a refusal. None may change a row.
    async fn assert_refusals(
        &self,
        client: &TestClient,
        get_status: impl Fn(Access) -> Option<StatusCode>,
    ) {
        self.app.wait_until_empty("email_outbox").await;
        let expected_rows = self.app.dump_rows().await;
        let mut failures = Vec::new();
        for operation in OPERATIONS.iter() {
            let Some(expected_status) = get_status(operation.access) else { continue };
            let response = operation.send_request(client, self).await;
            if response.status != expected_status || self.has_private_value(&response) {
                failures.push(describe_response(operation, &response));
            }
        }
        failures.extend(self.app.dump_rows().await.symmetric_difference(&expected_rows).cloned());
        assert!(failures.is_empty(), "{failures:#?}");
    }

    async fn assert_unauthenticated(&self, client: &TestClient) {
        let get_status = |access| (access != Access::Public).then_some(StatusCode::UNAUTHORIZED);
        self.assert_refusals(client, get_status).await;
    }

    /// Checks the refusals, and that the other operations neither return nor change fixture data.
    async fn assert_isolation(&self, is_staff: bool) {
        let fixture_rows = self.app.dump_rows().await;
        let user = self.create_unrelated_user(is_staff).await;
        self.assert_refusals(&user, |access| access.get_refusal_status(is_staff)).await;

        let mut failures = Vec::new();
        let is_allowed =
            |operation: &&Operation| operation.access.get_refusal_status(is_staff).is_none();
        for operation in OPERATIONS.iter().filter(is_allowed) {
            let response = self.call_as_user(operation, &user).await;
            let is_answered = response.status.is_success()
                || (operation.access == Access::Public && response.status.is_client_error());
            if !is_answered || self.has_private_value(&response) {
                failures.push(describe_response(operation, &response));
            }
        }
        failures.extend(fixture_rows.difference(&self.app.dump_rows().await).cloned());
        assert!(failures.is_empty(), "{failures:#?}");
    }

    async fn create_unrelated_user(&self, is_staff: bool) -> TestUser {
        if !is_staff {
            let patient = self.app.create_patient().await;
            patient.create_profile("Malik", "self").await;
            return patient;
        }
        let pharmacist = self.app.create_other_pharmacist().await;
        // Without the program, loyalty routes would refuse before they look at the id.
        get_operation("updateStaffPharmacy").send_request(&pharmacist, self).await.expect_json();
        pharmacist
    }

    /// Returns the staff lists in which something of the patient appears.
    async fn list_revealing_operations(&self) -> Vec<&str> {
        let mut operation_ids = Vec::new();
        for operation in OPERATIONS.iter().filter(|operation| operation.method == Method::GET) {
            if operation.access == Access::AnyStaff
                && self.has_private_value(&operation.send_request(&self.pharmacist, self).await)
            {
                operation_ids.push(operation.id.as_str());
            }
        }
        operation_ids
    }

    async fn count_joinable_rooms(&self, user: &TestUser, rooms: &[&str]) -> usize {
        let mut socket = user.open_socket().await;
        let mut room_count = 0;
        for room in rooms {
            let reply = socket.join_room(&self.fill_placeholders(room)).await;
            room_count += usize::from(reply["type"] == "joined");
        }
        room_count
    }
}

fn describe_response(operation: &Operation, response: &TestResponse) -> String {
    format!("{}: {} {}", operation.id, response.status, response.json)
}

/// Shows that the other tests' refusals come from the caller, not from a wrong id or body.
#[tokio::test]
async fn owners_reach_every_operation() {
    let fixture = AccountFixture::spawn().await;

    let mut failures = Vec::new();
    for operation in OPERATIONS.iter().filter(|operation| operation.access != Access::Public) {
        let response =
            fixture.call_as_user(operation, fixture.get_authorized_user(operation)).await;
        if !response.status.is_success() && response.status != StatusCode::CONFLICT {
            failures.push(describe_response(operation, &response));
        }
    }

    assert!(failures.is_empty(), "{failures:#?}");
}

#[tokio::test]
async fn anonymous_caller_is_refused() {
    let fixture = AccountFixture::spawn().await;

    fixture.assert_unauthenticated(&fixture.app.client).await;
}

#[tokio::test]
async fn other_patient_reads_and_changes_nothing() {
    AccountFixture::spawn().await.assert_isolation(false).await;
}

#[tokio::test]
async fn staff_of_another_pharmacy_read_and_change_nothing() {
    AccountFixture::spawn().await.assert_isolation(true).await;
}

#[tokio::test]
async fn deactivated_staff_are_refused() {
    let fixture = AccountFixture::spawn().await;
    let arguments = ["staff", "deactivate", "--email", &fixture.pharmacist.email];

    assert_success(&mut fixture.app.build_command(&arguments));

    fixture.assert_unauthenticated(&fixture.pharmacist).await;
    fixture.pharmacist.authenticate_socket().await.assert_unauthorized("session_revoked").await;
}

#[tokio::test]
async fn frozen_account_is_refused() {
    let fixture = AccountFixture::spawn().await;

    fixture.run_operation("deleteAccount").await;

    fixture.assert_unauthenticated(&fixture.patient).await;
    fixture.patient.authenticate_socket().await.assert_unauthorized("session_revoked").await;
}

#[tokio::test]
async fn staff_lose_every_record_and_room_of_a_frozen_account() {
    let fixture = AccountFixture::spawn().await;

    fixture.run_operation("deleteAccount").await;

    let get_status = |access| {
        matches!(access, Access::PatientRecordForStaff | Access::Thread)
            .then_some(StatusCode::NOT_FOUND)
    };
    fixture.assert_refusals(&fixture.pharmacist, get_status).await;
    assert_eq!(fixture.count_joinable_rooms(&fixture.pharmacist, &RECORD_ROOMS).await, 0);
}

#[tokio::test]
async fn staff_lists_omit_a_frozen_account() {
    let fixture = AccountFixture::spawn().await;
    assert_eq!(fixture.list_revealing_operations().await.len(), 4);

    fixture.run_operation("deleteAccount").await;

    assert_eq!(fixture.list_revealing_operations().await, Vec::<&str>::new());
    for path in ["/staff/prescriptions?status=rejected", "/staff/reservations?status=cancelled"] {
        assert_eq!(fixture.pharmacist.get(path).await.expect_json()["items"], json!([]));
    }
}

#[tokio::test]
async fn staff_counts_omit_a_frozen_account() {
    let fixture = AccountFixture::spawn().await;

    fixture.run_operation("deleteAccount").await;

    for operation_id in ["countStaffPrescriptions", "countStaffReservations", "countStaffThreads"] {
        let counts = fixture.run_operation(operation_id).await;
        assert!(counts.as_object().unwrap().values().all(|count| count == 0), "{counts}");
    }
}

#[tokio::test]
async fn profile_filter_reveals_nothing_to_another_patient() {
    let fixture = AccountFixture::spawn().await;
    let other_patient = fixture.create_unrelated_user(false).await;

    for resource in ["prescriptions", "treatments", "allergies", "health-entries"] {
        let path = format!("/{resource}?profileId={}", fixture.values["profileId"]);

        assert!(fixture.has_private_value(&fixture.patient.get(&path).await), "{resource}");
        assert!(!fixture.has_private_value(&other_patient.get(&path).await), "{resource}");
    }
}

#[tokio::test]
async fn only_participants_join_a_private_room() {
    let fixture = AccountFixture::spawn().await;
    let user_room = format!("user:{}", fixture.patient.id);
    let rooms =
        [&RECORD_ROOMS[..], &[&user_room, "pharmacy:{pharmacyId}", "session:{sessionId}"]].concat();

    for participant in [&fixture.patient, &fixture.pharmacist] {
        assert_eq!(fixture.count_joinable_rooms(participant, &RECORD_ROOMS).await, 2);
    }
    for is_staff in [false, true] {
        let user = fixture.create_unrelated_user(is_staff).await;
        assert_eq!(fixture.count_joinable_rooms(&user, &rooms).await, 0);
    }
}

#[tokio::test]
async fn public_room_of_a_pharmacy_carries_nothing_of_a_patient() {
    let fixture = AccountFixture::spawn().await;
    let mut socket = fixture.create_unrelated_user(false).await.open_socket().await;
    socket.join_room(&fixture.fill_placeholders("directory:{pharmacyId}")).await;

    fixture.run_operation("cancelAppointment").await;
    fixture.run_operation("cancelReservation").await;

    let expected_events = ["availability:updated", "catalogue:updated"]
        .map(|event_type| json!({ "type": event_type, "pharmacyId": fixture.pharmacy.id }));
    assert_eq!(socket.drain_events().await, expected_events);
}
