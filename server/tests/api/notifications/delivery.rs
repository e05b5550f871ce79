use crate::support::*;

async fn drain_notifications(socket: &mut TestSocket) -> Value {
    let events = socket.drain_events_of_type("notification:new").await;
    events.iter().map(|event| event["notification"].clone()).collect()
}

#[tokio::test]
async fn status_notification_holds_no_health_details() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("received").await;
    let mut socket = fixture.patient.open_socket().await;

    let response = fixture.pharmacist.set_prescription_status(&id, "rejected").await;

    let notifications = drain_notifications(&mut socket).await;
    let expected = json!([{
        "id": notifications[0]["id"],
        "kind": "prescription_status",
        "category": "prescriptions",
        "isRead": false,
        "targetId": id,
        "text": "Your prescription status changed.",
        "createdAt": response.expect_json()["updatedAt"],
    }]);
    assert_eq!(notifications, expected);
}

#[tokio::test]
async fn each_pharmacist_is_notified_of_a_new_prescription_in_their_language() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let colleague = app.create_pharmacist(&fixture.pharmacy).await;
    colleague.patch("/account", json!({ "language": "fr" })).await;
    let cases = [
        (fixture.pharmacist.open_socket().await, "A new prescription has arrived."),
        (colleague.open_socket().await, "Une nouvelle ordonnance est arrivée."),
    ];

    fixture.create_prescription("sent").await;

    for (mut socket, expected_text) in cases {
        let notifications = drain_notifications(&mut socket).await;
        assert_eq!(collect_field(&notifications, "kind"), ["prescription_new"]);
        assert_eq!(collect_field(&notifications, "text"), [expected_text]);
    }
}

#[tokio::test]
async fn each_status_change_is_stored_for_an_offline_patient() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    fixture.create_prescription("rejected").await;

    let source = "notifications JOIN users ON users.id = user_id WHERE role = 'patient'";
    assert_eq!(app.count_rows(source).await, 3);
}
