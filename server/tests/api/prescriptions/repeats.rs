use crate::support::*;

async fn create_original_and_copy(fixture: &PrescriptionFixture) -> (String, String) {
    let id = fixture.create_prescription("collected").await;
    let copy_id = get_id(&fixture.repeat_prescription(&id, Uuid::new_v4()).await.expect_json());
    (id, copy_id)
}

async fn delete_prescription(fixture: &PrescriptionFixture, id: &str) {
    let response = fixture.patient.delete(&format!("/prescriptions/{id}")).await;
    response.assert_status(StatusCode::NO_CONTENT);
}

#[tokio::test]
async fn closed_prescription_is_sent_again_as_a_repeat() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for status in ["collected", "rejected", "cancelled"] {
        let id = fixture.create_prescription(status).await;
        let copy = fixture.repeat_prescription(&id, Uuid::new_v4()).await.expect_json();

        assert_eq!(copy["status"], "sent");
        assert_eq!(copy["title"], "Asthma renewal");
        assert_eq!(fixture.get_staff_detail(&get_id(&copy)).await["isRepeat"], true);
        assert_eq!(fixture.get_staff_detail(&id).await["isRepeat"], false);
    }
}

#[tokio::test]
async fn open_prescription_is_not_repeated() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for status in ["stored", "ready"] {
        let id = fixture.create_prescription(status).await;

        fixture.repeat_prescription(&id, Uuid::new_v4()).await.assert_status_conflict(status);
    }
    assert_eq!(app.count_rows("prescriptions").await, 2);
}

#[tokio::test]
async fn concurrent_replays_make_one_copy() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let (id, copy_id) = (fixture.create_prescription("collected").await, Uuid::new_v4());

    let (first, second) = tokio::join!(
        fixture.repeat_prescription(&id, copy_id),
        fixture.repeat_prescription(&id, copy_id)
    );

    assert_eq!(first.expect_json()["pages"], second.expect_json()["pages"]);
    assert_eq!(app.count_rows("prescriptions").await, 2);
}

#[tokio::test]
async fn copy_keeps_its_pages_after_the_original_is_deleted() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let (id, copy_id) = create_original_and_copy(&fixture).await;

    delete_prescription(&fixture, &id).await;
    app.wait_until_empty("media_deletions").await;

    let page_path = fixture.get_first_page_path(&copy_id).await;
    fixture.patient.get(&page_path).await.assert_status(StatusCode::OK);
}

#[tokio::test]
async fn deleting_both_at_once_deletes_the_files() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let (id, copy_id) = create_original_and_copy(&fixture).await;
    fixture.patient.cancel_prescription(&copy_id).await.expect_json();

    tokio::join!(delete_prescription(&fixture, &id), delete_prescription(&fixture, &copy_id));
    app.wait_until_empty("media_deletions").await;

    assert!(app.list_media_paths().is_empty());
}

#[tokio::test]
async fn unavailable_pharmacy_leaves_no_copy() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("collected").await;
    app.disable_offers_app(&fixture.pharmacy).await;

    let response = fixture.repeat_prescription(&id, Uuid::new_v4()).await;

    response.assert_error(StatusCode::CONFLICT, "pharmacy_unavailable");
    assert_eq!(app.count_rows("prescriptions").await, 1);
}

#[tokio::test]
async fn other_patient_gets_404() {
    let (app, mut fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("collected").await;
    fixture.patient = app.create_patient().await;

    fixture.repeat_prescription(&id, Uuid::new_v4()).await.assert_not_found();
}
