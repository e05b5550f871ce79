use crate::support::*;

fn build_status_event(id: &str, status: &str) -> Value {
    json!({ "type": "prescription:status", "prescriptionId": id, "status": status })
}

#[tokio::test]
async fn owner_and_staff_get_each_status_change_in_order() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("stored").await;
    let sockets = [fixture.patient.open_socket().await, fixture.pharmacist.open_socket().await];

    fixture.send_prescription(&id, 1).await;
    for status in ["received", "rejected"] {
        fixture.pharmacist.set_prescription_status(&id, status).await;
    }

    let expected = ["sent", "received", "rejected"].map(|status| build_status_event(&id, status));
    for mut socket in sockets {
        assert_eq!(socket.drain_events_of_type("prescription:status").await, expected);
    }
}

#[tokio::test]
async fn socket_that_also_joined_the_prescription_room_gets_an_event_once() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for user in [&fixture.patient, &fixture.pharmacist] {
        let id = fixture.create_prescription("sent").await;
        let room = format!("prescription:{id}");
        let mut socket = user.open_socket().await;
        let reply = socket.join_room(&room).await;
        fixture.patient.cancel_prescription(&id).await;

        assert_eq!(reply, json!({ "type": "joined", "room": room }));
        let events = socket.drain_events_of_type("prescription:status").await;
        assert_eq!(events, [build_status_event(&id, "cancelled")]);
    }
}

#[tokio::test]
async fn other_patients_and_other_pharmacies_get_no_event() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let mut patient_socket = app.create_patient().await.open_socket().await;
    let mut staff_socket = app.create_other_pharmacist().await.open_socket().await;

    fixture.create_prescription("collected").await;

    patient_socket.assert_no_events().await;
    staff_socket.assert_no_events().await;
}

#[tokio::test]
async fn only_the_owner_gets_events_for_a_stored_prescription() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let mut patient_socket = fixture.patient.open_socket().await;
    let mut staff_socket = fixture.pharmacist.open_socket().await;

    let id = fixture.create_empty_prescription().await;
    fixture.patient.delete(&format!("/prescriptions/{id}")).await;

    let expected = [
        build_status_event(&id, "stored"),
        json!({ "type": "prescription:deleted", "prescriptionId": id }),
    ];
    assert_eq!(patient_socket.drain_events().await, expected);
    staff_socket.assert_no_events().await;
}

#[tokio::test]
async fn replayed_and_refused_changes_publish_nothing() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("received").await;
    let mut socket = fixture.patient.open_socket().await;

    fixture.patient.upload_page(&id, 1).await;
    fixture.send_prescription(&id, 1).await;
    fixture.pharmacist.set_prescription_status(&id, "received").await;
    fixture.patient.cancel_prescription(&id).await;

    socket.assert_no_events().await;
}
