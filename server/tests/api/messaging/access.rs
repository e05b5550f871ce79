use crate::support::*;

async fn send_reference(user: &TestUser, thread_path: &str, prescription_id: &str) -> TestResponse {
    let body = json!({ "id": Uuid::new_v4(), "text": "Hello", "prescriptionId": prescription_id });
    user.post(&format!("{thread_path}/messages"), body).await
}

#[tokio::test]
async fn non_participants_cannot_read_a_thread() {
    let (app, fixture, path) = TestApp::spawn_with_thread().await;
    let message_id = Uuid::new_v4();
    fixture.patient.send_image(&path, message_id).await.expect_json();

    for user in [app.create_patient().await, app.create_other_pharmacist().await] {
        for suffix in ["", "/messages", &format!("/images/{message_id}")] {
            user.get(&format!("{path}{suffix}")).await.assert_not_found();
        }
    }
}

#[tokio::test]
async fn non_participants_cannot_write_to_a_thread() {
    let (app, _fixture, path) = TestApp::spawn_with_thread().await;

    for user in [app.create_patient().await, app.create_other_pharmacist().await] {
        user.send_text(&path, "Hello").await.assert_not_found();
    }
}

#[tokio::test]
async fn only_participants_join_the_room() {
    let (app, fixture, path) = TestApp::spawn_with_thread().await;
    let thread = fixture.patient.get(&path).await.expect_json();
    let expectations = [
        (fixture.patient, "joined"),
        (fixture.pharmacist, "joined"),
        (app.create_patient().await, "error"),
        (app.create_other_pharmacist().await, "error"),
    ];

    for (user, expected_type) in expectations {
        let reply = user.open_socket().await.join_room(thread["chatRef"].as_str().unwrap()).await;

        assert_eq!(reply["type"], expected_type);
    }
}

#[tokio::test]
async fn reference_names_the_person_on_the_prescription() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;
    let prescription_id = fixture.create_prescription("sent").await;

    let message = send_reference(&fixture.pharmacist, &path, &prescription_id).await.expect_json();

    let detail = fixture.get_staff_detail(&prescription_id).await;
    assert_eq!(message["reference"]["prescriptionId"], prescription_id);
    assert_eq!(message["reference"]["person"]["firstName"], detail["patient"]["firstName"]);
}

#[tokio::test]
async fn reference_to_another_patients_prescription_is_not_found() {
    let (app, fixture, _) = TestApp::spawn_with_thread().await;
    let prescription_id = fixture.create_prescription("sent").await;
    let other_patient = app.create_patient().await;
    let path = other_patient.open_thread(&fixture.pharmacy).await;

    for user in [&other_patient, &fixture.pharmacist] {
        send_reference(user, &path, &prescription_id).await.assert_not_found();
    }
}

#[tokio::test]
async fn reference_to_a_stored_prescription_is_not_found() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;
    let prescription_id = fixture.create_prescription("stored").await;

    send_reference(&fixture.patient, &path, &prescription_id).await.assert_not_found();
}

#[tokio::test]
async fn message_outlives_its_referenced_prescription() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;
    let prescription_id = fixture.create_prescription("collected").await;
    send_reference(&fixture.patient, &path, &prescription_id).await.expect_json();

    fixture
        .patient
        .delete(&format!("/prescriptions/{prescription_id}"))
        .await
        .assert_status(StatusCode::NO_CONTENT);

    assert_eq!(fixture.patient.list_field(&format!("{path}/messages"), "text").await, ["Hello"]);
}
