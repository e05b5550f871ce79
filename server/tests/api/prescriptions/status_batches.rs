//! Status changes that share one transaction.

use arnica_server::auth::Pharmacist;
use arnica_server::prescriptions::{PrescriptionStatus, StatusChange};
use futures_util::future::join_all;

use crate::support::*;

async fn build_change(user: &TestUser, id: &str, status: PrescriptionStatus) -> StatusChange {
    let account = user.get("/account").await.expect_json();
    let pharmacist = Pharmacist {
        user_id: user.id.parse().unwrap(),
        pharmacy_id: account["pharmacyId"].as_str().unwrap().parse().unwrap(),
    };
    StatusChange {
        pharmacist,
        prescription_id: id.parse().unwrap(),
        status,
        encrypted_reason: None,
    }
}

/// Returns the HTTP status of each change. A test has one thread, so all the changes are queued
/// before the first batch starts.
async fn commit_in_one_batch(app: &TestApp, changes: Vec<StatusChange>) -> Vec<u16> {
    let calls = changes.into_iter().map(|change| app.state.status_queue.commit_change(change));
    let errors = join_all(calls).await.into_iter().map(Result::err);
    errors.map(|error| error.map_or(200, |error| error.to_body().status.as_u16())).collect()
}

async fn receive_in_one_batch(app: &TestApp, requests: &[(&TestUser, &str)]) -> Vec<u16> {
    let changes =
        requests.iter().map(|(user, id)| build_change(user, id, PrescriptionStatus::Received));
    commit_in_one_batch(app, join_all(changes).await).await
}

async fn count_unread_status_notifications(app: &TestApp) -> i64 {
    app.count_rows("notifications WHERE kind = 'prescription_status' AND NOT is_read").await
}

#[tokio::test]
async fn batch_commits_its_changes_at_one_time() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let first_id = fixture.create_prescription("sent").await;
    let second_id = fixture.create_prescription("sent").await;
    let pharmacist = &fixture.pharmacist;

    let statuses =
        receive_in_one_batch(&app, &[(pharmacist, &first_id), (pharmacist, &second_id)]).await;

    assert_eq!(statuses, [200, 200]);
    let sql = "SELECT COUNT(DISTINCT received_at) FROM prescriptions";
    assert_eq!(app.query_scalar::<i64>(sql).await, 1);
}

#[tokio::test]
async fn each_prescription_of_a_batch_gets_its_own_status_and_reason() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let cases = [
        ("sent", PrescriptionStatus::Received, None),
        ("received", PrescriptionStatus::Rejected, Some("Ordonnance expirée")),
        ("ready", PrescriptionStatus::Collected, None),
    ];
    let mut changes = Vec::new();
    for (initial_status, status, reason) in cases {
        let id = fixture.create_prescription(initial_status).await;
        let change = build_change(&fixture.pharmacist, &id, status).await;
        let label = "prescriptions.reject_reason";
        let encrypted_reason =
            app.state.cipher.encrypt_optional_text(label, change.prescription_id, reason);
        changes.push(StatusChange { encrypted_reason, ..change });
    }

    commit_in_one_batch(&app, changes.clone()).await;

    for (change, (_, status, reason)) in changes.iter().zip(cases) {
        let detail = fixture.get_detail(&change.prescription_id.to_string()).await;
        let expected_event = json!({ "status": status, "createdAt": detail["updatedAt"] });
        assert_eq!(detail["events"].as_array().unwrap().last(), Some(&expected_event));
        assert_eq!(detail["rejectReason"], json!(reason));
    }
}

#[tokio::test]
async fn batch_notifies_each_owner_of_their_own_prescription() {
    let (app, mut fixture) = TestApp::spawn_with_prescription_fixture().await;
    let first_id = fixture.create_prescription("sent").await;
    let first_patient = std::mem::replace(&mut fixture.patient, app.create_patient().await);
    fixture.profile_id = fixture.patient.create_profile("Inès", "self").await;
    let second_id = fixture.create_prescription("sent").await;
    let pharmacist = &fixture.pharmacist;

    receive_in_one_batch(&app, &[(pharmacist, &second_id), (pharmacist, &first_id)]).await;

    for (patient, id) in [(&first_patient, first_id), (&fixture.patient, second_id)] {
        assert_eq!(patient.list_field("/notifications", "targetId").await, [&*id, &id]);
    }
}

#[tokio::test]
async fn other_pharmacy_cannot_use_a_row_that_its_batch_has_read() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;
    let other_pharmacist = app.create_other_pharmacist().await;

    let statuses =
        receive_in_one_batch(&app, &[(&other_pharmacist, &id), (&fixture.pharmacist, &id)]).await;

    assert_eq!(statuses, [404, 200]);
}

#[tokio::test]
async fn conflict_does_not_undo_the_rest_of_its_batch() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let sent_id = fixture.create_prescription("sent").await;
    let cancelled_id = fixture.create_prescription("cancelled").await;
    let pharmacist = &fixture.pharmacist;

    let statuses =
        receive_in_one_batch(&app, &[(pharmacist, &sent_id), (pharmacist, &cancelled_id)]).await;

    assert_eq!(statuses, [200, 409]);
    assert_eq!(fixture.get_detail(&sent_id).await["status"], "received");
}

#[tokio::test]
async fn prescription_that_is_several_times_in_a_batch_changes_once() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;
    let (pharmacist, colleague) =
        (&fixture.pharmacist, &app.create_pharmacist(&fixture.pharmacy).await);

    let statuses =
        receive_in_one_batch(&app, &[(pharmacist, &id), (pharmacist, &id), (colleague, &id)]).await;

    assert_eq!(statuses, [200, 200, 409]);
    assert_eq!(count_unread_status_notifications(&app).await, 1);
}

#[tokio::test]
async fn each_prescription_of_a_batch_gets_its_own_handler() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let first_id = fixture.create_prescription("sent").await;
    let second_id = fixture.create_prescription("sent").await;
    let colleague = app.create_pharmacist(&fixture.pharmacy).await;
    let requests = [(&fixture.pharmacist, &*first_id), (&colleague, &*second_id)];
    receive_in_one_batch(&app, &requests).await;

    let replay_statuses = receive_in_one_batch(&app, &requests).await;

    assert_eq!(replay_statuses, [200, 200]);
}

#[tokio::test]
async fn failing_statement_fails_only_its_own_change() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let valid_id = fixture.create_prescription("sent").await;
    let failing_id = fixture.create_prescription("sent").await;
    app.execute_sql(&format!(
        "CREATE TRIGGER fail_update BEFORE UPDATE ON prescriptions FOR EACH ROW
         IF OLD.id = 0x{} THEN SIGNAL SQLSTATE '45000'; END IF",
        failing_id.replace('-', "")
    ))
    .await;
    let pharmacist = &fixture.pharmacist;

    let statuses =
        receive_in_one_batch(&app, &[(pharmacist, &valid_id), (pharmacist, &failing_id)]).await;

    assert_eq!(statuses, [200, 500]);
    assert_eq!(count_unread_status_notifications(&app).await, 1);
}
