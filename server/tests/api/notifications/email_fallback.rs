use arnica_server::infra::email::EmailContent;
use arnica_server::notifications::queue_fallback_emails;

use super::{get_latest_path, mute_prescriptions};
use crate::support::*;

async fn spawn_with_notification() -> (TestApp, PrescriptionFixture) {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    fixture.create_prescription("received").await;
    (app, fixture)
}

async fn take_emails_after(app: &TestApp, user: &TestUser, minutes: i64) -> Vec<EmailContent> {
    app.clock.advance(TimeDelta::minutes(minutes));
    app.run_job(queue_fallback_emails).await;
    app.take_emails(&user.email).await
}

#[tokio::test]
async fn email_goes_out_once_after_two_minutes() {
    let (app, fixture) = spawn_with_notification().await;

    for (minutes, expected_count) in [(1, 0), (1, 1), (60, 0)] {
        assert_eq!(take_emails_after(&app, &fixture.patient, minutes).await.len(), expected_count);
    }
}

#[tokio::test]
async fn email_is_generic_and_in_the_language_of_the_user() {
    let (app, fixture) = spawn_with_notification().await;
    fixture.create_prescription("rejected").await;
    fixture.patient.patch("/account", json!({ "language": "fr" })).await;

    let emails = take_emails_after(&app, &fixture.patient, 2).await;

    let expected = [
        "Le statut de votre ordonnance a changé.",
        "Ouvrez l’application Arnica pour en savoir plus.",
    ];
    assert_eq!(emails[0].paragraphs, expected);
}

#[tokio::test]
async fn later_notifications_wait_fifteen_minutes_and_share_one_email() {
    let (app, fixture) = spawn_with_notification().await;
    take_emails_after(&app, &fixture.patient, 2).await;

    fixture.create_prescription("ready").await;

    assert_eq!(take_emails_after(&app, &fixture.patient, 14).await.len(), 0);
    assert_eq!(take_emails_after(&app, &fixture.patient, 1).await.len(), 1);
}

#[tokio::test]
async fn acknowledged_or_read_notification_is_not_emailed() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for action in ["acknowledge", "read"] {
        fixture.create_prescription("received").await;
        let path = get_latest_path(&fixture.patient).await;
        fixture.patient.post(&format!("{path}/{action}"), json!({})).await;
    }

    assert!(take_emails_after(&app, &fixture.patient, 2).await.is_empty());
}

#[tokio::test]
async fn own_action_is_not_emailed() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    fixture.create_prescription("cancelled").await;

    assert!(take_emails_after(&app, &fixture.patient, 2).await.is_empty());
}

#[tokio::test]
async fn muting_a_category_cancels_its_pending_email() {
    let (app, fixture) = spawn_with_notification().await;

    mute_prescriptions(&fixture.patient).await;

    assert!(take_emails_after(&app, &fixture.patient, 2).await.is_empty());
}

#[tokio::test]
async fn disabled_fallback_sends_nothing() {
    let (app, fixture) = spawn_with_notification().await;

    let body = json!({ "isEmailFallbackEnabled": false });
    fixture.patient.patch("/notifications/settings", body).await;

    assert!(take_emails_after(&app, &fixture.patient, 2).await.is_empty());
}
