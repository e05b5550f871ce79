use arnica_server::appointments::send_due_reminders;

use super::fixture::*;

#[tokio::test]
async fn reminder_is_sent_once_the_day_before() {
    let mut fixture = BookingFixture::spawn(1).await;
    fixture.book_slot(0).await;
    fixture.advance_to_minutes_before(24 * 60).await;

    tokio::join!(fixture.app.run_job(send_due_reminders), fixture.app.run_job(send_due_reminders));

    assert_eq!(fixture.list_notification_kinds().await, ["appointment_reminder"]);
}

#[tokio::test]
async fn reminder_is_not_sent_early_or_after_the_start() {
    let mut fixture = BookingFixture::spawn(1).await;
    fixture.book_slot(0).await;

    for minute_count in [25 * 60, 0] {
        fixture.advance_to_minutes_before(minute_count).await;
        fixture.app.run_job(send_due_reminders).await;
    }

    assert!(fixture.list_notification_kinds().await.is_empty());
}

#[tokio::test]
async fn cancelled_appointment_gets_no_reminder() {
    let mut fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;
    fixture.cancel_appointment(&path).await.expect_json();
    fixture.advance_to_minutes_before(24 * 60).await;

    fixture.app.run_job(send_due_reminders).await;

    assert!(fixture.list_notification_kinds().await.is_empty());
}
