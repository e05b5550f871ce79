use arnica_server::sharing::delete_expired_accesses;

use crate::support::*;

fn build_unshared_record() -> Value {
    json!({ "treatments": null, "allergies": null, "health": null })
}

/// Also returns the id of a sent prescription, whose profile has a record of each type.
async fn spawn_with_records() -> (TestApp, PrescriptionFixture, String) {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    fixture.create_record_of_each_type().await;
    let id = fixture.create_prescription("sent").await;
    (app, fixture, id)
}

async fn set_consent(fixture: &PrescriptionFixture, category: &str, granted: bool) -> TestResponse {
    let body =
        json!({ "pharmacyId": fixture.pharmacy.id, "category": category, "granted": granted });
    fixture.patient.put("/consents", body).await
}

async fn get_shared_record(pharmacist: &TestUser, prescription_id: &str) -> TestResponse {
    pharmacist.get(&format!("/staff/prescriptions/{prescription_id}/shared-record")).await
}

async fn list_logged_subjects(fixture: &PrescriptionFixture) -> Vec<String> {
    fixture.patient.list_field("/account/access-log?limit=1", "subject").await
}

#[tokio::test]
async fn nothing_is_shared_or_logged_by_default() {
    let (_app, fixture, id) = spawn_with_records().await;

    let record = get_shared_record(&fixture.pharmacist, &id).await.expect_json();

    assert_eq!(record, build_unshared_record());
    assert!(list_logged_subjects(&fixture).await.is_empty());
}

#[tokio::test]
async fn only_the_currently_granted_category_is_returned() {
    let (_app, fixture, id) = spawn_with_records().await;

    for (category, record_type) in
        [("treatments", "treatment"), ("allergies", "allergy"), ("health", "healthEntry")]
    {
        set_consent(&fixture, category, true).await;
        let mut record = get_shared_record(&fixture.pharmacist, &id).await.expect_json();
        set_consent(&fixture, category, false).await;

        assert_eq!(collect_field(&record[category].take(), "type"), [record_type]);
        assert_eq!(record, build_unshared_record());
    }
}

#[tokio::test]
async fn prescription_of_a_child_returns_nothing_of_the_parent() {
    let (_app, mut fixture, _) = spawn_with_records().await;
    set_consent(&fixture, "allergies", true).await;
    fixture.profile_id = fixture.patient.create_profile("Léo", "child").await;
    let id = fixture.create_prescription("sent").await;

    let record = get_shared_record(&fixture.pharmacist, &id).await.expect_json();

    assert_eq!(record["allergies"], json!([]));
}

#[tokio::test]
async fn record_is_shared_only_while_in_progress() {
    let (_app, fixture, _) = spawn_with_records().await;
    set_consent(&fixture, "allergies", true).await;

    for (status, is_shared) in
        [("ready", true), ("collected", false), ("rejected", false), ("cancelled", false)]
    {
        let id = fixture.create_prescription(status).await;
        let record = get_shared_record(&fixture.pharmacist, &id).await.expect_json();

        assert_eq!(record["allergies"].is_array(), is_shared, "{status}");
    }
}

#[tokio::test]
async fn consent_for_another_pharmacy_opens_the_record_to_neither() {
    let (app, mut fixture, id) = spawn_with_records().await;
    fixture.pharmacy = app.create_pharmacy("Pharmacie de la Gare").await;
    let other_pharmacist = app.create_pharmacist(&fixture.pharmacy).await;

    set_consent(&fixture, "allergies", true).await.expect_json();

    assert_eq!(get_shared_record(&fixture.pharmacist, &id).await.json, build_unshared_record());
    get_shared_record(&other_pharmacist, &id).await.assert_not_found();
}

#[tokio::test]
async fn revocation_is_pushed_to_the_pharmacy() {
    let (_app, fixture, id) = spawn_with_records().await;
    set_consent(&fixture, "allergies", true).await;
    let mut socket = fixture.pharmacist.open_socket().await;

    set_consent(&fixture, "allergies", false).await;

    assert_eq!(
        socket.drain_events().await,
        [json!({ "type": "sharing:updated", "prescriptionId": id })]
    );
}

#[tokio::test]
async fn pharmacy_gets_events_only_for_edits_of_shared_categories() {
    let (_app, fixture, _) = spawn_with_records().await;
    set_consent(&fixture, "allergies", true).await;
    let mut socket = fixture.pharmacist.open_socket().await;

    for (resource, expected_count) in [("treatments", 0), ("allergies", 1)] {
        fixture.create_record(resource, json!({})).await.expect_json();

        assert_eq!(socket.drain_events().await.len(), expected_count);
    }
}

#[tokio::test]
async fn pharmacy_without_the_app_can_be_revoked_but_not_granted() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    set_consent(&fixture, "allergies", true).await;

    app.disable_offers_app(&fixture.pharmacy).await;

    set_consent(&fixture, "allergies", false).await.assert_status(StatusCode::OK);
    set_consent(&fixture, "allergies", true).await.assert_status(StatusCode::CONFLICT);
}

#[tokio::test]
async fn history_lists_changes_and_omits_repeats() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for (category, granted) in [
        ("health", false),
        ("allergies", true),
        ("allergies", true),
        ("treatments", true),
        ("treatments", false),
    ] {
        set_consent(&fixture, category, granted).await.expect_json();
    }

    let categories = fixture.patient.list_field("/consents/history?limit=1", "category").await;
    assert_eq!(categories, ["treatments", "treatments", "allergies"]);
}

#[tokio::test]
async fn log_entry_names_pharmacist_pharmacy_and_profile() {
    let (_app, fixture, id) = spawn_with_records().await;
    set_consent(&fixture, "allergies", true).await;

    get_shared_record(&fixture.pharmacist, &id).await;

    let entry = &fixture.patient.get("/account/access-log").await.expect_json()["items"][0];
    assert_eq!(entry["pharmacistName"], "Sarah B.");
    assert_eq!(entry["pharmacyName"], fixture.pharmacy.name);
    assert_eq!(entry["profileFirstName"], "Camille");
}

#[tokio::test]
async fn concurrent_requests_and_thumbnails_share_one_entry() {
    let (_app, fixture, id) = spawn_with_records().await;
    let path = format!("/staff{}", fixture.get_first_page_path(&id).await);
    let thumbnail_path = format!("{path}?size=thumbnail");

    tokio::join!(fixture.pharmacist.get(&path), fixture.pharmacist.get(&thumbnail_path));

    assert_eq!(list_logged_subjects(&fixture).await, ["pages"]);
}

#[tokio::test]
async fn repeated_access_is_logged_again_only_after_an_hour() {
    let (app, fixture, id) = spawn_with_records().await;
    set_consent(&fixture, "allergies", true).await;

    for expected_count in [1, 1, 2] {
        get_shared_record(&fixture.pharmacist, &id).await;

        assert_eq!(list_logged_subjects(&fixture).await.len(), expected_count);
        app.execute_sql("UPDATE access_log SET accessed_at = accessed_at - INTERVAL 40 MINUTE")
            .await;
    }
}

#[tokio::test]
async fn entries_are_kept_for_12_months() {
    let (app, fixture, id) = spawn_with_records().await;
    set_consent(&fixture, "allergies", true).await;
    get_shared_record(&fixture.pharmacist, &id).await;

    for (day_count, expected_count) in [(364, 1), (3, 0)] {
        let sql =
            format!("UPDATE access_log SET accessed_at = accessed_at - INTERVAL {day_count} DAY");
        app.execute_sql(&sql).await;

        assert_eq!(list_logged_subjects(&fixture).await.len() as i64, expected_count);
        app.run_job(delete_expired_accesses).await;
        assert_eq!(app.count_rows("access_log").await, expected_count);
    }
}
