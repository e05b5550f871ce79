use futures_util::future::join;

use crate::support::*;

const STATUSES: [&str; 8] =
    ["stored", "sent", "received", "in_preparation", "ready", "collected", "rejected", "cancelled"];

const STAFF_TRANSITIONS: [(&str, &[&str]); 7] = [
    ("sent", &["received"]),
    ("received", &["in_preparation", "rejected"]),
    ("in_preparation", &["ready", "rejected"]),
    ("ready", &["collected"]),
    ("collected", &[]),
    ("rejected", &[]),
    ("cancelled", &[]),
];

/// Locks every prescription until both requests have read the old status and wait to write. The
/// second starts once the first waits, so that each has its own transaction.
async fn run_race<T>(
    app: &TestApp,
    (first, second): (impl Future<Output = T>, impl Future<Output = T>),
) -> (T, T) {
    let lock = app.lock_rows("prescriptions").await;
    let delayed_second = async {
        app.wait_for_statements("UPDATE prescriptions", 1).await;
        second.await
    };
    let release_lock = async {
        app.wait_for_statements("UPDATE prescriptions", 2).await;
        drop(lock);
    };
    tokio::join!(join(first, delayed_second), release_lock).0
}

#[tokio::test]
async fn staff_can_make_each_allowed_transition() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for (current, allowed_statuses) in STAFF_TRANSITIONS {
        for &target in allowed_statuses {
            let id = fixture.create_prescription(current).await;
            let response = fixture.pharmacist.set_prescription_status(&id, target).await;

            assert_eq!(response.expect_json(), fixture.get_staff_detail(&id).await);
            assert_eq!(fixture.get_detail(&id).await["status"], target);
        }
    }
}

#[tokio::test]
async fn every_other_staff_transition_is_a_conflict() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let colleague = app.create_pharmacist(&fixture.pharmacy).await;

    for (current, allowed_statuses) in STAFF_TRANSITIONS {
        let id = fixture.create_prescription(current).await;
        for target in STATUSES.iter().filter(|status| !allowed_statuses.contains(status)) {
            let response = colleague.set_prescription_status(&id, target).await;

            response.assert_status_conflict(current);
        }
    }
}

#[tokio::test]
async fn staff_detail_lists_the_allowed_statuses() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for (current, allowed_statuses) in STAFF_TRANSITIONS {
        let id = fixture.create_prescription(current).await;
        let detail = fixture.get_staff_detail(&id).await;

        assert_eq!(detail["allowedStatuses"], json!(allowed_statuses));
    }
}

#[tokio::test]
async fn timeline_lists_each_reached_status_with_its_time() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("collected").await;

    let events = &fixture.get_detail(&id).await["events"];

    assert_eq!(collect_field(events, "status"), STATUSES[..6]);
    let times = collect_field(events, "createdAt").into_iter();
    let instants = times.map(|time| chrono::DateTime::parse_from_rfc3339(&time).unwrap());
    assert!(instants.is_sorted_by(|earlier, later| earlier < later));
}

#[tokio::test]
async fn replay_by_the_same_pharmacist_changes_nothing() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("received").await;
    let expected = fixture.get_staff_detail(&id).await;

    let response = fixture.pharmacist.set_prescription_status(&id, "received").await;

    assert_eq!(response.expect_json(), expected);
}

#[tokio::test]
async fn rejection_requires_a_reason_of_at_most_500_characters() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("received").await;
    let path = format!("/staff/prescriptions/{id}/status");

    for reason in [Value::Null, json!("  "), json!("a".repeat(501))] {
        let body = json!({ "status": "rejected", "rejectReason": reason });
        let response = fixture.pharmacist.post(&path, body).await;

        response.assert_invalid_field("rejectReason");
    }
}

#[tokio::test]
async fn patient_sees_a_reason_only_after_a_rejection() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for (status, expected) in [("rejected", json!("Page is illegible")), ("ready", Value::Null)] {
        let id = fixture.create_prescription(status).await;

        assert_eq!(fixture.get_detail(&id).await["rejectReason"], expected);
    }
}

#[tokio::test]
async fn cancel_is_a_conflict_unless_the_status_is_sent() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for status in ["stored", "received", "in_preparation", "ready", "collected", "rejected"] {
        let id = fixture.create_prescription(status).await;
        let response = fixture.patient.cancel_prescription(&id).await;

        response.assert_status_conflict(status);
    }
}

#[tokio::test]
async fn repeated_cancel_returns_the_same_prescription() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;
    let cancel_prescription = || fixture.patient.cancel_prescription(&id);

    let (first, concurrent) = run_race(&app, (cancel_prescription(), cancel_prescription())).await;
    let later = cancel_prescription().await;

    assert_eq!(concurrent.expect_json(), first.json);
    assert_eq!(later.expect_json(), first.json);
}

#[tokio::test]
async fn only_one_of_a_concurrent_cancel_and_receive_succeeds() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;
    let requests = (
        fixture.patient.cancel_prescription(&id),
        fixture.pharmacist.set_prescription_status(&id, "received"),
    );

    let (accepted, refused) = split_race(run_race(&app, requests).await);

    refused.assert_status_conflict(accepted["status"].as_str().unwrap());
    assert_eq!(fixture.get_detail(&id).await["status"], accepted["status"]);
}

#[tokio::test]
async fn only_one_of_two_pharmacists_pressing_the_same_button_succeeds() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let colleague = app.create_pharmacist(&fixture.pharmacy).await;
    let id = fixture.create_prescription("sent").await;
    let requests = (
        fixture.pharmacist.set_prescription_status(&id, "received"),
        colleague.set_prescription_status(&id, "received"),
    );

    let (_, refused) = split_race(run_race(&app, requests).await);

    refused.assert_status_conflict("received");
}
