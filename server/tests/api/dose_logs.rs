use crate::support::*;

const EARLIER_TIME: &str = "2025-01-05T10:00:00Z";
const LATER_TIME: &str = "2025-01-05T10:05:00Z";

fn build_reminder(times: Value, weekdays: Value) -> Value {
    json!({ "reminder": { "times": times, "weekdays": weekdays, "effectiveDate": "2025-01-02" } })
}

/// Also returns an unsaved log of today's dose.
async fn spawn_with_treatment() -> (TestApp, PrescriptionFixture, Value) {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let treatment = fixture.create_record("treatments", json!({})).await.expect_json();
    let log = json!({
        "treatmentId": treatment["id"],
        "profileId": fixture.profile_id,
        "date": app.get_local_date(0),
        "time": "08:00",
        "status": "taken",
        "updatedAt": LATER_TIME,
    });
    (app, fixture, log)
}

#[tokio::test]
async fn treatment_keeps_its_reminder() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let fields = build_reminder(json!(["08:00", "20:00"]), json!([1, 3]));

    fixture.create_record("treatments", fields.clone()).await.expect_json();

    let page = fixture.patient.get("/treatments").await.expect_json();
    assert_eq!(page["items"][0]["reminder"], fields["reminder"]);
}

#[tokio::test]
async fn invalid_reminder_is_refused() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for (times, weekdays) in [
        (json!([]), json!([1])),
        (json!(["24:00"]), json!([1])),
        (json!(["08:00", "08:00"]), json!([1])),
        (json!(["08:00"]), json!([])),
        (json!(["08:00"]), json!([7])),
    ] {
        let response = fixture.create_record("treatments", build_reminder(times, weekdays)).await;

        response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
    }
}

#[tokio::test]
async fn most_recent_log_wins_in_any_order() {
    let (_app, fixture, later_log) = spawn_with_treatment().await;
    let mut earlier_log = later_log.clone();
    earlier_log["status"] = json!("skipped");
    earlier_log["updatedAt"] = json!(EARLIER_TIME);

    for log in [earlier_log.clone(), later_log, earlier_log] {
        fixture.patient.put("/dose-logs", log).await.expect_json();
    }

    let list = fixture.patient.get("/dose-logs").await.expect_json();
    assert_eq!(collect_field(&list["items"], "status"), ["taken"]);
}

#[tokio::test]
async fn other_patient_neither_reads_nor_writes_a_log() {
    let (app, fixture, mut log) = spawn_with_treatment().await;
    fixture.patient.put("/dose-logs", log.clone()).await.expect_json();
    let other_patient = app.create_patient().await;
    log["profileId"] = json!(other_patient.create_profile("Henri", "self").await);

    other_patient.put("/dose-logs", log).await.assert_not_found();
    assert_eq!(other_patient.get("/dose-logs").await.expect_json()["items"], json!([]));
}

#[tokio::test]
async fn deleted_treatment_has_no_logs() {
    let (app, fixture, log) = spawn_with_treatment().await;
    fixture.patient.put("/dose-logs", log.clone()).await.expect_json();
    let treatment_id = log["treatmentId"].as_str().unwrap();

    let path = format!("/treatments/{treatment_id}?updatedAt={LATER_TIME}");
    fixture.patient.delete(&path).await.expect_json();

    fixture.patient.put("/dose-logs", log).await.assert_not_found();
    assert_eq!(app.count_rows("dose_logs").await, 0);
}
