use chrono::SubsecRound;

use crate::support::*;

const UPDATES: &str = "notifications WHERE kind = 'prescription_update'";

fn build_ready_by(app: &TestApp, hours: i64) -> Value {
    json!((app.state.clock.now() + TimeDelta::hours(hours)).trunc_subsecs(0))
}

async fn set_ready_by(pharmacist: &TestUser, id: &str, ready_by: &Value) -> TestResponse {
    let path = format!("/staff/prescriptions/{id}/ready-by");
    pharmacist.put(&path, json!({ "readyBy": ready_by })).await
}

async fn add_notice(pharmacist: &TestUser, id: &str, kind: &str) -> TestResponse {
    pharmacist.post(&format!("/staff/prescriptions/{id}/notices"), json!({ "kind": kind })).await
}

#[tokio::test]
async fn ready_by_reaches_the_patient_with_one_notification() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("received").await;
    let ready_by = build_ready_by(&app, 1);

    for _ in 0..2 {
        set_ready_by(&fixture.pharmacist, &id, &ready_by).await.expect_json();
    }

    assert_eq!(fixture.get_detail(&id).await["readyBy"], ready_by);
    assert_eq!(app.count_rows(UPDATES).await, 1);
}

#[tokio::test]
async fn ready_by_must_be_within_the_next_30_days() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("received").await;

    for hours in [-1, 31 * 24] {
        let response = set_ready_by(&fixture.pharmacist, &id, &build_ready_by(&app, hours)).await;

        response.assert_invalid_field("readyBy");
    }
}

#[tokio::test]
async fn each_notice_is_added_once_and_keeps_the_status() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("received").await;

    for kind in ["item_on_order", "question", "question"] {
        add_notice(&fixture.pharmacist, &id, kind).await.expect_json();
    }

    let detail = fixture.get_detail(&id).await;
    assert_eq!(collect_field(&detail["notices"], "kind"), ["item_on_order", "question"]);
    assert_eq!(detail["status"], "received");
    assert_eq!(app.count_rows(UPDATES).await, 2);
}

#[tokio::test]
async fn notice_withdraws_the_ready_by_time() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("received").await;
    set_ready_by(&fixture.pharmacist, &id, &build_ready_by(&app, 1)).await.expect_json();

    add_notice(&fixture.pharmacist, &id, "item_on_order").await.expect_json();

    assert_eq!(fixture.get_detail(&id).await["readyBy"], Value::Null);
}

#[tokio::test]
async fn ready_prescription_takes_no_update() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("ready").await;
    let ready_by = build_ready_by(&app, 1);

    set_ready_by(&fixture.pharmacist, &id, &ready_by).await.assert_status_conflict("ready");
    add_notice(&fixture.pharmacist, &id, "question").await.assert_status_conflict("ready");
}

#[tokio::test]
async fn other_pharmacy_gets_404() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("received").await;
    let pharmacist = app.create_other_pharmacist().await;

    set_ready_by(&pharmacist, &id, &build_ready_by(&app, 1)).await.assert_not_found();
    add_notice(&pharmacist, &id, "question").await.assert_not_found();
}
