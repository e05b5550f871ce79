use crate::support::*;

async fn list_ids(fixture: &PrescriptionFixture, query: &str) -> Vec<String> {
    let path = format!("/staff/prescriptions?{query}");
    fixture.pharmacist.list_field(&path, "id").await
}

#[tokio::test]
async fn staff_detail_has_the_identity_and_the_note_but_no_title() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;
    let patient_detail = fixture.get_detail(&id).await;

    let detail = fixture.get_staff_detail(&id).await;

    let expected = json!({
        "id": id,
        "status": "sent",
        "patient": { "firstName": "Camille", "lastName": "Martin", "birthDate": "1988-04-12" },
        "note": "Generic is fine",
        "rejectReason": null,
        "pages": [{ "id": patient_detail["pages"][0]["id"], "order": 1 }],
        "events": [{ "status": "sent", "createdAt": patient_detail["sentAt"] }],
        "notices": [],
        "readyBy": null,
        "isRepeat": false,
        "handlerName": null,
        "allowedStatuses": ["received"],
        "sentAt": patient_detail["sentAt"],
        "updatedAt": patient_detail["updatedAt"],
    });
    assert_eq!(detail, expected);
}

#[tokio::test]
async fn inbox_row_and_detail_name_the_handler() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("received").await;

    let detail = fixture.get_staff_detail(&id).await;
    let response = fixture.pharmacist.get("/staff/prescriptions").await;

    let expected = json!([{
        "id": id,
        "status": "received",
        "patient": detail["patient"],
        "note": "Generic is fine",
        "isRepeat": false,
        "pageCount": 1,
        "firstPageId": detail["pages"][0]["id"],
        "handlerName": "Sarah B.",
        "sentAt": detail["sentAt"],
        "updatedAt": detail["updatedAt"],
    }]);
    assert_eq!(response.expect_json()["items"], expected);
    assert_eq!(detail["handlerName"], "Sarah B.");
}

#[tokio::test]
async fn open_statuses_page_by_oldest_send() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let last_id = fixture.create_prescription("stored").await;
    let first_id = fixture.create_prescription("received").await;
    fixture.create_prescription("ready").await;
    let second_id = fixture.create_prescription("sent").await;
    fixture.send_prescription(&last_id, 1).await;

    let ids = list_ids(&fixture, "status=sent,received&limit=2").await;

    assert_eq!(ids, [first_id, second_id, last_id]);
}

#[tokio::test]
async fn closed_statuses_page_newest_first() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let collected_id = fixture.create_prescription("collected").await;
    fixture.create_prescription("cancelled").await;
    let rejected_id = fixture.create_prescription("rejected").await;

    let ids = list_ids(&fixture, "status=collected,rejected&limit=1").await;

    assert_eq!(ids, [rejected_id, collected_id]);
}

#[tokio::test]
async fn unfiltered_inbox_has_everything_except_stored_prescriptions() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let collected_id = fixture.create_prescription("collected").await;
    fixture.create_prescription("stored").await;
    let sent_id = fixture.create_prescription("sent").await;

    let ids = list_ids(&fixture, "").await;

    assert_eq!(ids, [collected_id, sent_id]);
}

#[tokio::test]
async fn unfiltered_inbox_pages_open_and_closed_prescriptions_together() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let mut expected_ids = Vec::new();
    for status in ["sent", "cancelled", "cancelled", "sent", "cancelled"] {
        expected_ids.push(fixture.create_prescription(status).await);
    }

    let ids = list_ids(&fixture, "limit=2").await;

    assert_eq!(ids, expected_ids);
}

#[tokio::test]
async fn search_matches_the_names_in_either_order_without_accents() {
    let (_app, mut fixture) = TestApp::spawn_with_prescription_fixture().await;
    fixture.create_prescription("cancelled").await;
    fixture.profile_id = fixture.patient.create_profile("Anne-Zoé", "child").await;
    let id = fixture.create_prescription("cancelled").await;

    for query in [
        "search=zoe",
        "search=anne zoé MARTIN",
        "search=martin anne",
        "search=zoe&status=cancelled",
    ] {
        assert_eq!(list_ids(&fixture, query).await, [&*id], "{query}");
    }
}

#[tokio::test]
async fn counts_cover_the_statuses_in_progress() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    for status in ["stored", "sent", "sent", "in_preparation", "ready", "collected"] {
        fixture.create_prescription(status).await;
    }

    let response = fixture.pharmacist.get("/staff/prescriptions/counts").await;

    let expected = json!({ "sent": 2, "received": 0, "inPreparation": 1, "ready": 1 });
    assert_eq!(response.expect_json(), expected);
}
