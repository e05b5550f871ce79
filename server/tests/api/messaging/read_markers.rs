use crate::support::*;

async fn spawn_with_two_staff_messages() -> (TestApp, PrescriptionFixture, String) {
    let (app, fixture, path) = TestApp::spawn_with_thread().await;
    for text in ["First", "Second"] {
        fixture.pharmacist.send_text(&path, text).await.expect_json();
    }
    (app, fixture, path)
}

async fn get_unread_count(patient: &TestUser) -> Value {
    patient.get("/threads").await.expect_json()["items"][0]["unreadCount"].take()
}

#[tokio::test]
async fn sending_a_message_leaves_earlier_ones_unread() {
    let (_app, fixture, path) = spawn_with_two_staff_messages().await;

    fixture.patient.send_text(&path, "Written offline").await.expect_json();

    assert_eq!(get_unread_count(&fixture.patient).await, 2);
}

#[tokio::test]
async fn home_counts_the_messages_after_the_marker() {
    let (_app, fixture, path) = spawn_with_two_staff_messages().await;

    fixture.patient.mark_thread_read(&path, 1).await;

    assert_eq!(fixture.patient.get("/home-summary").await.expect_json()["unreadMessageCount"], 1);
}

#[tokio::test]
async fn marker_never_moves_back() {
    let (_app, fixture, path) = spawn_with_two_staff_messages().await;
    fixture.patient.mark_thread_read(&path, 2).await;

    fixture.patient.mark_thread_read(&path, 1).await;

    assert_eq!(get_unread_count(&fixture.patient).await, 0);
}

#[tokio::test]
async fn marker_never_covers_future_messages() {
    let (_app, fixture, path) = spawn_with_two_staff_messages().await;
    fixture.patient.mark_thread_read(&path, 99).await;

    fixture.pharmacist.send_text(&path, "Third").await.expect_json();

    assert_eq!(get_unread_count(&fixture.patient).await, 1);
}

#[tokio::test]
async fn reading_a_thread_cancels_its_fallback_emails() {
    let (app, fixture, path) = spawn_with_two_staff_messages().await;

    fixture.patient.mark_thread_read(&path, 2).await;

    assert_eq!(app.count_rows("notifications WHERE is_read AND email_due_at IS NULL").await, 2);
}

#[tokio::test]
async fn staff_count_has_only_the_patient_messages_after_their_marker() {
    let (_app, fixture, path) = TestApp::spawn_with_thread().await;
    for author in [&fixture.patient, &fixture.patient, &fixture.pharmacist, &fixture.patient] {
        author.send_text(&path, "Hello").await.expect_json();
    }

    fixture.pharmacist.mark_thread_read(&path, 1).await;

    let page = fixture.pharmacist.get("/staff/threads").await.expect_json();
    assert_eq!(page["items"][0]["unreadCount"], 2);
}
