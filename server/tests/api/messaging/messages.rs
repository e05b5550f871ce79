use futures_util::future::join_all;

use crate::support::images::read_dimensions;
use crate::support::*;

#[tokio::test]
async fn patient_has_one_thread_per_pharmacy() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;

    assert_eq!(fixture.patient.open_thread(&fixture.pharmacy).await, path);
}

#[tokio::test]
async fn thread_without_messages_is_not_listed() {
    let (_app, fixture, _) = TestApp::spawn_with_thread().await;

    assert!(fixture.pharmacist.list_field("/staff/threads", "id").await.is_empty());
}

#[tokio::test]
async fn text_is_returned_as_typed() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;
    let texts = ["👩🏽‍⚕️", "مرحبا", "<script>", "{{name}}", "$t(key)", &"😀".repeat(4000)];

    for text in texts.iter().rev() {
        fixture.patient.send_text(&path, text).await.expect_json();
    }

    assert_eq!(fixture.pharmacist.list_field(&format!("{path}/messages"), "text").await, texts);
}

#[tokio::test]
async fn blank_or_overlong_text_is_refused() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;

    for text in [" \n", &"x".repeat(4001)] {
        fixture.patient.send_text(&path, text).await.assert_invalid_field("text");
    }
}

#[tokio::test]
async fn text_is_encrypted_at_rest() {
    let (app, fixture, path) = TestApp::spawn_with_thread().await;

    fixture.patient.send_text(&path, "Amoxicillin").await.expect_json();

    assert_excludes_text(
        &app.query_scalar::<Vec<u8>>("SELECT text FROM messages").await,
        "Amoxicillin",
    );
}

#[tokio::test]
async fn repeated_message_is_stored_and_notified_once() {
    let (app, fixture, path) = TestApp::spawn_with_thread().await;
    let (path, body) =
        (format!("{path}/messages"), json!({ "id": Uuid::new_v4(), "text": "Hello" }));

    let (first, second) =
        tokio::join!(fixture.patient.post(&path, body.clone()), fixture.patient.post(&path, body));

    assert_eq!(first.expect_json(), second.expect_json());
    assert_eq!(app.count_rows("messages").await, 1);
    assert_eq!(app.count_rows("notifications").await, 1);
}

#[tokio::test]
async fn concurrent_messages_get_consecutive_numbers() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;

    let responses = join_all((0..8).map(|_| fixture.patient.send_text(&path, "Hello"))).await;

    let mut numbers: Vec<_> = responses
        .into_iter()
        .map(|response| response.expect_json()["sequenceNumber"].as_u64().unwrap())
        .collect();
    numbers.sort_unstable();
    assert_eq!(numbers, [1, 2, 3, 4, 5, 6, 7, 8]);
}

#[tokio::test]
async fn equal_timestamps_across_a_page_boundary_are_listed_once() {
    let (app, fixture, path) = TestApp::spawn_with_thread().await;
    for text in ["1", "2", "3"] {
        fixture.patient.send_text(&path, text).await.expect_json();
    }
    app.execute_sql("UPDATE messages SET created_at = '2027-01-04 08:00:00'").await;

    let first_page = fixture.patient.get(&format!("{path}/messages?limit=2")).await.expect_json();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = fixture
        .patient
        .get(&format!("{path}/messages?limit=2&cursor={cursor}"))
        .await
        .expect_json();

    assert_eq!(collect_field(&first_page["items"], "text"), ["3", "2"]);
    assert_eq!(collect_field(&second_page["items"], "text"), ["1"]);
}

#[tokio::test]
async fn image_reaches_the_other_side() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;
    let message_id = Uuid::new_v4();
    fixture.patient.send_image(&path, message_id).await.expect_json();

    let response = fixture.pharmacist.get(&format!("{path}/images/{message_id}")).await;

    assert_eq!(read_dimensions(&response.bytes), (60, 40));
}

#[tokio::test]
async fn repeated_image_adds_no_file() {
    let (app, fixture, path) = TestApp::spawn_with_thread().await;
    let message_id = Uuid::new_v4();
    fixture.patient.send_image(&path, message_id).await.expect_json();
    let expected_paths = app.list_media_paths();

    fixture.patient.send_image(&path, message_id).await.expect_json();

    assert_eq!(app.list_media_paths(), expected_paths);
}

#[tokio::test]
async fn event_carries_only_ids() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;
    let mut socket = fixture.patient.open_socket().await;

    let message = fixture.pharmacist.send_text(&path, "Amoxicillin").await.expect_json();

    let expected = json!({ "type": "message:new", "threadId": path.strip_prefix("/threads/"), "messageId": message["id"] });
    assert_eq!(socket.drain_events_of_type("message:new").await, [expected]);
}

#[tokio::test]
async fn notification_says_only_that_there_is_a_message() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;

    fixture.pharmacist.send_text(&path, "Amoxicillin").await.expect_json();

    assert_eq!(
        fixture.patient.list_field("/notifications", "text").await,
        ["You have a new message."]
    );
}

#[tokio::test]
async fn message_is_refused_when_offers_app_is_off() {
    let (app, fixture, path) = TestApp::spawn_with_thread().await;
    app.disable_offers_app(&fixture.pharmacy).await;

    let response = fixture.patient.send_text(&path, "Hello").await;

    response.assert_error(StatusCode::CONFLICT, "pharmacy_unavailable");
}
