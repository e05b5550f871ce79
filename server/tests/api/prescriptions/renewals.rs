use arnica_server::prescriptions::send_renewal_reminders;

use crate::support::*;

const REMINDERS: &str = "notifications WHERE kind = 'prescription_renewal'";

async fn set_renewal(patient: &TestUser, id: &str, weeks: u8) -> TestResponse {
    let body = json!({ "validUntil": "2099-06-30", "renewalWeeks": weeks });
    patient.put(&format!("/prescriptions/{id}/renewal"), body).await
}

async fn spawn_with_weekly_renewal() -> (TestApp, PrescriptionFixture, String) {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("collected").await;
    set_renewal(&fixture.patient, &id, 1).await.expect_json();
    (app, fixture, id)
}

async fn list_due_ids(patient: &mut TestUser) -> Vec<String> {
    patient.renew_access_token().await;
    collect_field(&patient.get("/home-summary").await.expect_json()["dueRenewals"], "id")
}

#[tokio::test]
async fn renewal_is_on_home_from_three_days_before_it_is_due() {
    let (app, mut fixture, id) = spawn_with_weekly_renewal().await;

    for (days, expected_ids) in [(3, vec![]), (1, vec![id])] {
        app.clock.advance(TimeDelta::days(days));

        assert_eq!(list_due_ids(&mut fixture.patient).await, expected_ids);
    }
}

#[tokio::test]
async fn due_renewal_is_notified_once() {
    let (app, _fixture, _id) = spawn_with_weekly_renewal().await;

    for (days, expected_count) in [(6, 0), (1, 1), (1, 1)] {
        app.clock.advance(TimeDelta::days(days));
        tokio::join!(app.run_job(send_renewal_reminders), app.run_job(send_renewal_reminders));

        assert_eq!(app.count_rows(REMINDERS).await, expected_count);
    }
}

#[tokio::test]
async fn sending_again_moves_the_renewal_to_the_copy() {
    let (app, mut fixture, id) = spawn_with_weekly_renewal().await;
    app.clock.advance(TimeDelta::weeks(1));
    fixture.patient.renew_access_token().await;

    let copy = fixture.repeat_prescription(&id, Uuid::new_v4()).await.expect_json();

    assert_eq!(copy["renewalWeeks"], 1);
    assert_eq!(copy["validUntil"], "2099-06-30");
    assert!(list_due_ids(&mut fixture.patient).await.is_empty());
}

#[tokio::test]
async fn interval_is_from_1_to_52_weeks() {
    let (_app, fixture, id) = spawn_with_weekly_renewal().await;

    for weeks in [0, 53] {
        set_renewal(&fixture.patient, &id, weeks).await.assert_invalid_field("renewalWeeks");
    }
}

#[tokio::test]
async fn stored_prescription_takes_no_interval() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("stored").await;

    set_renewal(&fixture.patient, &id, 4).await.assert_status_conflict("stored");
}

#[tokio::test]
async fn other_patient_gets_404() {
    let (app, _fixture, id) = spawn_with_weekly_renewal().await;

    set_renewal(&app.create_patient().await, &id, 4).await.assert_not_found();
}
