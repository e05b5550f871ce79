use arnica_server::prescriptions::send_collection_reminders;

use crate::support::*;

const REMINDERS: &str = "notifications WHERE kind = 'prescription_pickup_reminder'";

async fn look_up_code(pharmacist: &TestUser, detail: &Value) -> TestResponse {
    pharmacist.post("/staff/codes/lookup", json!({ "code": detail["pickupCode"] })).await
}

#[tokio::test]
async fn code_is_shown_only_while_ready() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for (status, is_shown) in [("in_preparation", false), ("ready", true), ("collected", false)] {
        let id = fixture.create_prescription(status).await;

        assert_eq!(fixture.get_detail(&id).await["pickupCode"].is_string(), is_shown, "{status}");
    }
}

#[tokio::test]
async fn code_opens_the_prescription_at_its_pharmacy_only() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("ready").await;
    let detail = fixture.get_detail(&id).await;

    let own_lookup = look_up_code(&fixture.pharmacist, &detail).await;
    let other_lookup = look_up_code(&app.create_other_pharmacist().await, &detail).await;

    assert_eq!(own_lookup.expect_json(), json!({ "kind": "prescription", "targetId": id }));
    other_lookup.assert_error(StatusCode::NOT_FOUND, "code_of_other_pharmacy");
}

#[tokio::test]
async fn code_is_refused_after_collection() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("ready").await;
    let detail = fixture.get_detail(&id).await;
    fixture.pharmacist.set_prescription_status(&id, "collected").await.expect_json();

    let response = look_up_code(&fixture.pharmacist, &detail).await;

    response.assert_error(StatusCode::CONFLICT, "prescription_collected");
}

#[tokio::test]
async fn code_is_deleted_with_its_prescription() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("collected").await;

    fixture.patient.delete(&format!("/prescriptions/{id}")).await;

    assert_eq!(app.count_rows("counter_codes").await, 0);
}

#[tokio::test]
async fn one_reminder_follows_three_days_uncollected() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    for status in ["in_preparation", "ready", "collected"] {
        fixture.create_prescription(status).await;
    }

    for (hours, expected_count) in [(71, 0), (1, 1), (72, 1)] {
        app.clock.advance(TimeDelta::hours(hours));
        tokio::join!(
            app.run_job(send_collection_reminders),
            app.run_job(send_collection_reminders)
        );

        assert_eq!(app.count_rows(REMINDERS).await, expected_count);
    }
}
