use arnica_server::infra::email::{DeliveryError, Mailer, SmtpMailer, deliver_due_emails};

use crate::support::smtp::TestSmtpServer;
use crate::support::*;

/// Spawns an app whose first attempt to email `EMAIL` has failed.
async fn spawn_with_failed_email(build_error: fn(String) -> DeliveryError) -> TestApp {
    let app = TestApp::spawn().await;
    let error = build_error("SMTP failure".to_owned());
    app.mailer.fail_delivery(error, app.sign_up(EMAIL, PASSWORD)).await;
    app
}

#[tokio::test]
async fn transient_failure_is_not_retried_before_its_delay() {
    let app = spawn_with_failed_email(DeliveryError::Transient).await;

    app.run_job(deliver_due_emails).await;

    assert_eq!(app.count_rows("email_outbox").await, 1);
}

#[tokio::test]
async fn transient_failure_is_retried_once_by_concurrent_workers() {
    let app = spawn_with_failed_email(DeliveryError::Transient).await;
    app.clock.advance(TimeDelta::minutes(1));

    tokio::join!(app.run_job(deliver_due_emails), app.run_job(deliver_due_emails));

    assert_eq!(app.take_emails(EMAIL).await.len(), 1);
}

#[tokio::test]
async fn permanent_failure_discards_the_email() {
    let app = spawn_with_failed_email(DeliveryError::Permanent).await;

    assert_eq!(app.take_emails(EMAIL).await.len(), 0);
}

#[tokio::test]
async fn email_that_still_fails_after_three_days_is_discarded() {
    let app = spawn_with_failed_email(DeliveryError::Transient).await;

    let error = DeliveryError::Transient("SMTP failure".to_owned());
    let retry = async {
        app.clock.advance(TimeDelta::days(3));
        app.run_job(deliver_due_emails).await;
    };
    app.mailer.fail_delivery(error, retry).await;

    assert_eq!(app.take_emails(EMAIL).await.len(), 0);
}

#[tokio::test]
async fn queued_email_is_encrypted() {
    let app = spawn_with_failed_email(DeliveryError::Transient).await;

    let content: Vec<u8> = app.query_scalar("SELECT content FROM email_outbox").await;

    assert_excludes_text(&content, "Confirm your email");
}

#[tokio::test]
async fn smtp_refusal_is_classified_and_omits_the_recipient() {
    let app = TestApp::spawn().await;
    app.sign_up(EMAIL, PASSWORD).await;
    let content = app.take_emails(EMAIL).await.remove(0);
    let cases = [
        ("550 camille@example.com is unknown", r#"Permanent("SMTP reply 550")"#),
        ("451 camille@example.com is busy", r#"Transient("SMTP reply 451")"#),
    ];

    for (reply, expected) in cases {
        let server = TestSmtpServer::start(reply);
        let mailer = SmtpMailer::new(&server.url, EMAIL.parse().unwrap()).unwrap();
        let result = mailer.send_email(EMAIL.to_owned(), content.clone()).await;

        assert_eq!(format!("{:?}", result.unwrap_err()), expected);
    }
}
