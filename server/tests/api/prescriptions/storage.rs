use crate::support::*;

#[tokio::test]
async fn create_stores_a_prescription_without_a_pharmacy() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let body = fixture.build_prescription();

    let detail = fixture.patient.post("/prescriptions", body.clone()).await.expect_json();

    let expected = json!({
        "id": body["id"],
        "profileId": fixture.profile_id,
        "pharmacyId": null,
        "pharmacy": null,
        "status": "stored",
        "title": "Asthma renewal",
        "note": "Generic is fine",
        "rejectReason": null,
        "pages": [],
        "events": [{ "status": "stored", "createdAt": detail["createdAt"] }],
        "notices": [],
        "pickupCode": null,
        "readyBy": null,
        "validUntil": null,
        "renewalWeeks": null,
        "renewalDueAt": null,
        "createdAt": detail["createdAt"],
        "sentAt": null,
        "updatedAt": detail["createdAt"],
    });
    assert_eq!(detail, expected);
}

#[tokio::test]
async fn concurrent_creates_with_one_id_store_one_prescription() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let body = fixture.build_prescription();
    let create_prescription = || fixture.patient.post("/prescriptions", body.clone());

    let (first, second) = tokio::join!(create_prescription(), create_prescription());

    assert_eq!(first.expect_json(), second.expect_json());
    assert_eq!(app.count_rows("prescriptions").await, 1);
}

#[tokio::test]
async fn text_limits_count_characters() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for (field, max_length) in [("title", 120), ("note", 1000)] {
        let mut body = fixture.build_prescription();
        body[field] = json!("💊".repeat(max_length + 1));
        let refused = fixture.patient.post("/prescriptions", body.clone()).await;
        body[field] = json!("💊".repeat(max_length));
        let accepted = fixture.patient.post("/prescriptions", body.clone()).await;

        refused.assert_invalid_field(field);
        assert_eq!(accepted.expect_json()[field], body[field]);
    }
}

#[tokio::test]
async fn blank_title_is_stored_as_null() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let mut body = fixture.build_prescription();
    body["title"] = json!("  ");

    let response = fixture.patient.post("/prescriptions", body).await;

    assert_eq!(response.expect_json()["title"], Value::Null);
}

#[tokio::test]
async fn free_text_is_encrypted_at_rest() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    fixture.create_prescription("rejected").await;

    for (column, text) in [("title", "Asthma"), ("note", "Generic"), ("reject_reason", "illegible")]
    {
        let sql = format!("SELECT {column} FROM prescriptions");
        assert_excludes_text(&app.query_scalar::<Vec<u8>>(&sql).await, text);
    }
}

#[tokio::test]
async fn delete_removes_a_prescription_that_is_not_in_progress() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for status in ["stored", "collected", "rejected", "cancelled"] {
        let path = format!("/prescriptions/{}", fixture.create_prescription(status).await);
        let response = fixture.patient.delete(&path).await;

        response.assert_status(StatusCode::NO_CONTENT);
        fixture.patient.get(&path).await.assert_not_found();
    }
}

#[tokio::test]
async fn delete_returns_409_while_in_progress() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for status in ["sent", "received", "in_preparation", "ready"] {
        let id = fixture.create_prescription(status).await;
        let response = fixture.patient.delete(&format!("/prescriptions/{id}")).await;

        response.assert_error(StatusCode::CONFLICT, "prescription_in_progress");
    }
}

#[tokio::test]
async fn delete_removes_only_the_files_of_that_prescription() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    fixture.create_prescription("stored").await;
    let expected_paths = app.list_media_paths();
    let id = fixture.create_prescription("stored").await;

    fixture.patient.delete(&format!("/prescriptions/{id}")).await;

    app.wait_until_empty("media_deletions").await;
    assert_eq!(app.list_media_paths(), expected_paths);
}
