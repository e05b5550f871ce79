use crate::support::*;

async fn assert_hidden_from_staff(fixture: &PrescriptionFixture, pharmacist: &TestUser, id: &str) {
    let page_path = fixture.get_first_page_path(id).await;
    let responses = [
        pharmacist.get(&format!("/staff/prescriptions/{id}")).await,
        pharmacist.get(&format!("/staff{page_path}")).await,
        pharmacist.set_prescription_status(id, "received").await,
    ];
    responses.iter().for_each(TestResponse::assert_not_found);

    let inbox = pharmacist.get("/staff/prescriptions?status=stored,sent").await;
    let counts = pharmacist.get("/staff/prescriptions/counts").await;
    assert_eq!(inbox.expect_json()["items"], json!([]));
    assert_eq!(counts.expect_json()["sent"], 0);
    assert_room_not_found(pharmacist, id).await;
}

async fn assert_room_not_found(user: &TestUser, id: &str) {
    let room = format!("prescription:{id}");
    let reply = user.open_socket().await.join_room(&room).await;
    let expected = json!({ "type": "error", "room": room, "code": "not_found", "status": 404 });
    assert_eq!(reply, expected);
}

#[tokio::test]
async fn another_patient_gets_404_everywhere() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;
    let other = app.create_patient().await;

    let responses = [
        other.get(&format!("/prescriptions/{id}")).await,
        other.get(&fixture.get_first_page_path(&id).await).await,
        other.upload_page(&id, 1).await,
        other.send_prescription(&id, &fixture.pharmacy, 1).await,
        other.cancel_prescription(&id).await,
        other.delete(&format!("/prescriptions/{id}")).await,
    ];

    responses.iter().for_each(TestResponse::assert_not_found);
    assert_room_not_found(&other, &id).await;
}

#[tokio::test]
async fn staff_of_another_pharmacy_see_nothing() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    let id = fixture.create_prescription("sent").await;

    assert_hidden_from_staff(&fixture, &app.create_other_pharmacist().await, &id).await;
}

#[tokio::test]
async fn staff_see_nothing_of_a_stored_prescription() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    let id = fixture.create_prescription("stored").await;

    assert_hidden_from_staff(&fixture, &fixture.pharmacist, &id).await;
}

#[tokio::test]
async fn only_staff_lose_the_pages_of_a_cancelled_prescription() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let (patient, pharmacist) = (&fixture.patient, &fixture.pharmacist);

    let id = fixture.create_prescription("cancelled").await;

    let page_path = fixture.get_first_page_path(&id).await;
    patient.get(&page_path).await.assert_status(StatusCode::OK);
    pharmacist.get(&format!("/staff{page_path}")).await.assert_not_found();
    assert_eq!(fixture.get_staff_detail(&id).await["pages"], json!([]));
    let inbox = pharmacist.get("/staff/prescriptions").await.expect_json();
    assert_eq!(inbox["items"][0]["pageCount"], 0);
    assert_eq!(inbox["items"][0]["firstPageId"], Value::Null);
}

#[tokio::test]
async fn page_is_not_served_under_another_prescription() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let cancelled_id = fixture.create_prescription("cancelled").await;
    let sent_id = fixture.create_prescription("sent").await;
    let page_path = fixture.get_first_page_path(&cancelled_id).await;

    let path = format!("/staff{}", page_path.replace(&cancelled_id, &sent_id));

    fixture.pharmacist.get(&path).await.assert_not_found();
}

#[tokio::test]
async fn create_for_the_profile_of_another_account_returns_404() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let other = app.create_patient().await;

    let response = other.post("/prescriptions", fixture.build_prescription()).await;

    response.assert_not_found();
}

#[tokio::test]
async fn create_with_the_prescription_id_of_another_account_returns_404() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_empty_prescription().await;
    let other = app.create_patient().await;

    let body = json!({ "id": id, "profileId": other.create_profile("Eve", "self").await });

    other.post("/prescriptions", body).await.assert_not_found();
}

#[tokio::test]
async fn wrong_role_gets_403() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;

    let responses = [
        fixture.patient.get("/staff/prescriptions").await,
        fixture.patient.set_prescription_status(&id, "received").await,
        fixture.pharmacist.get(&format!("/prescriptions/{id}")).await,
        fixture.pharmacist.cancel_prescription(&id).await,
    ];

    for response in responses {
        response.assert_error(StatusCode::FORBIDDEN, "forbidden");
    }
}
