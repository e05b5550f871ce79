use crate::support::*;

const EARLIER_TIME: &str = "2025-01-04T10:00:00Z";
const LATER_TIME: &str = "2025-01-04T10:05:00Z";
const FUTURE_TIME: &str = "2130-01-01T00:00:00Z";

struct TestAllergy {
    fixture: PrescriptionFixture,
    path: String,
}

impl TestAllergy {
    async fn spawn() -> (TestApp, Self) {
        let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
        let id = get_id(&fixture.create_record("allergies", json!({})).await.expect_json());
        (app, Self { fixture, path: format!("/allergies/{id}") })
    }

    async fn set_severity(&self, severity: &str, updated_at: &str) -> Value {
        let overrides = json!({ "severity": severity, "updatedAt": updated_at });
        let body = self.fixture.build_record("allergies", overrides);
        self.fixture.patient.put(&self.path, body).await.expect_json()
    }

    async fn delete_at(&self, updated_at: &str) -> Value {
        let path = format!("{}?updatedAt={updated_at}", self.path);
        self.fixture.patient.delete(&path).await.expect_json()
    }

    async fn list_severities(&self) -> Vec<String> {
        self.fixture.patient.list_field("/allergies", "severity").await
    }
}

#[tokio::test]
async fn older_edit_loses_and_gets_the_current_version() {
    let (_app, allergy) = TestAllergy::spawn().await;
    allergy.set_severity("severe", LATER_TIME).await;

    let result = allergy.set_severity("mild", EARLIER_TIME).await;

    assert_eq!(result["isSuperseded"], true);
    assert_eq!(result["severity"], "severe");
    assert_eq!(allergy.list_severities().await, ["severe"]);
}

#[tokio::test]
async fn later_of_two_concurrent_edits_wins() {
    let (_app, allergy) = TestAllergy::spawn().await;

    tokio::join!(
        allergy.set_severity("severe", LATER_TIME),
        allergy.set_severity("mild", EARLIER_TIME)
    );

    assert_eq!(allergy.list_severities().await, ["severe"]);
}

#[tokio::test]
async fn older_edit_leaves_a_tombstone_without_content() {
    let (app, allergy) = TestAllergy::spawn().await;
    allergy.delete_at(LATER_TIME).await;

    let result = allergy.set_severity("mild", EARLIER_TIME).await;

    assert_eq!(result["type"], "tombstone");
    assert_eq!(app.count_rows("health_records WHERE content IS NULL").await, 1);
    assert!(allergy.list_severities().await.is_empty());
}

#[tokio::test]
async fn older_deletion_loses() {
    let (_app, allergy) = TestAllergy::spawn().await;
    allergy.set_severity("severe", LATER_TIME).await;

    let result = allergy.delete_at(EARLIER_TIME).await;

    assert_eq!(result["isSuperseded"], true);
    assert_eq!(allergy.list_severities().await, ["severe"]);
}

#[tokio::test]
async fn later_edit_restores_a_deleted_record() {
    let (_app, allergy) = TestAllergy::spawn().await;
    allergy.delete_at(EARLIER_TIME).await;

    allergy.set_severity("severe", LATER_TIME).await;

    assert_eq!(allergy.list_severities().await, ["severe"]);
}

#[tokio::test]
async fn replay_has_the_same_result_and_no_event() {
    let (_app, allergy) = TestAllergy::spawn().await;
    let expected = allergy.set_severity("severe", LATER_TIME).await;
    let mut socket = allergy.fixture.patient.open_socket().await;

    assert_eq!(allergy.set_severity("severe", LATER_TIME).await, expected);

    socket.assert_no_events().await;
}

#[tokio::test]
async fn future_edit_loses_to_a_later_edit_even_when_replayed() {
    let (app, allergy) = TestAllergy::spawn().await;
    allergy.set_severity("mild", FUTURE_TIME).await;

    allergy.set_severity("severe", &app.state.clock.now().to_rfc3339()).await;
    allergy.set_severity("mild", FUTURE_TIME).await;

    assert_eq!(allergy.list_severities().await, ["severe"]);
}

#[tokio::test]
async fn another_account_can_neither_read_nor_change_a_record() {
    let (app, allergy) = TestAllergy::spawn().await;
    let other_patient = app.create_patient().await;
    let other_profile_id = other_patient.create_profile("Henri", "self").await;

    for profile_id in [&other_profile_id, &allergy.fixture.profile_id] {
        let overrides = json!({ "profileId": profile_id, "updatedAt": LATER_TIME });
        let body = allergy.fixture.build_record("allergies", overrides);
        other_patient.put(&allergy.path, body).await.assert_not_found();
    }
    other_patient
        .delete(&format!("{}?updatedAt={LATER_TIME}", allergy.path))
        .await
        .assert_not_found();
    for path in ["/health-records", &format!("/allergies?profileId={}", allergy.fixture.profile_id)]
    {
        assert!(other_patient.list_field(path, "id").await.is_empty());
    }
}

#[tokio::test]
async fn changes_continue_after_a_revision_and_include_tombstones() {
    let (_app, allergy) = TestAllergy::spawn().await;
    allergy.fixture.create_record_of_each_type().await;
    allergy.delete_at(LATER_TIME).await;

    let types = allergy.fixture.patient.list_field("/health-records?afterRevision=3", "type").await;

    assert_eq!(types, ["healthEntry", "tombstone"]);
}

#[tokio::test]
async fn profile_deletion_removes_records_without_reusing_revisions() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let child_id = fixture.patient.create_profile("Léo", "child").await;
    fixture.create_record("allergies", json!({ "profileId": child_id })).await.expect_json();

    fixture.patient.delete(&format!("/profiles/{child_id}")).await;
    fixture.create_record("treatments", json!({})).await;

    let changes = fixture.patient.get("/health-records").await.expect_json();
    assert_eq!(collect_field(&changes["items"], "type"), ["treatment"]);
    assert_eq!(changes["items"][0]["revision"], 2);
    assert_eq!(changes["deletedProfileIds"], json!([child_id]));
}

#[tokio::test]
async fn invalid_input_names_the_field() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for (resource, overrides, field) in [
        ("treatments", json!({ "name": " " }), "name"),
        ("treatments", json!({ "endDate": "2025-01-01" }), "endDate"),
        ("treatments", json!({ "startDate": "2025-02-30" }), "startDate"),
        ("allergies", json!({ "severity": "fatal" }), "severity"),
        ("allergies", json!({ "notes": "é".repeat(2001) }), "notes"),
        ("allergies", json!({ "updatedAt": "0001-01-01T00:00:00Z" }), "updatedAt"),
        ("health-entries", json!({ "kind": "weight", "value": "642" }), "value"),
        ("health-entries", json!({ "kind": "weight", "value": "NaN" }), "value"),
        ("health-entries", json!({ "kind": "blood_pressure", "value": "79/128" }), "value"),
    ] {
        fixture.create_record(resource, overrides).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn measurement_accepts_both_decimal_separators() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for value in ["64,2", "64.2"] {
        let overrides = json!({ "kind": "weight", "value": value });
        fixture.create_record("health-entries", overrides).await.assert_status(StatusCode::OK);
    }
}

#[tokio::test]
async fn full_account_refuses_a_new_record_and_accepts_an_edit() {
    let (app, allergy) = TestAllergy::spawn().await;
    app.execute_sql(
        "INSERT INTO health_records
         WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 200)
         SELECT UNHEX(LPAD(HEX(a.n * 1000 + b.n), 32, '0')), owner_id, profile_id, category, 'x',
                a.n * 1000 + b.n, updated_at
         FROM health_records, numbers a, numbers b LIMIT 19999",
    )
    .await;

    let response = allergy.fixture.create_record("treatments", json!({})).await;

    response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "too_many_health_records");
    assert_eq!(allergy.set_severity("mild", LATER_TIME).await["severity"], "mild");
}

#[tokio::test]
async fn content_is_encrypted_at_rest() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    fixture.create_record_of_each_type().await;

    let content: Vec<u8> =
        app.query_scalar("SELECT GROUP_CONCAT(content) FROM health_records").await;

    for text in ["Amlodipine", "One tablet", "Penicillin", "moderate", "Swelling", "Dizziness"] {
        assert_excludes_text(&content, text);
    }
}
