use std::fs;
use std::sync::Arc;

use arnica_server::appointments::send_due_reminders;
use arnica_server::notifications::queue_fallback_emails;
use tempfile::NamedTempFile;

use super::fixture::{AccountFixture, MARKER};
use crate::support::*;

#[tokio::test]
async fn main_flows_put_no_private_value_in_the_log() {
    let log_file = NamedTempFile::new().unwrap();
    let subscriber = tracing_subscriber::fmt()
        .with_env_filter("info,arnica_server=trace,sqlx=debug")
        .with_writer(Arc::new(log_file.reopen().unwrap()))
        .finish();
    // The server's tasks run on this test's thread.
    let _guard = tracing::subscriber::set_default(subscriber);

    let fixture = AccountFixture::spawn().await;
    fixture.pharmacist.get(&format!("/staff/prescriptions?search={MARKER}")).await.expect_json();
    fixture.patient.post("/prescriptions", json!({ "id": MARKER })).await;
    fixture.patient.get(&format!("/{MARKER}")).await;
    fixture.run_operation("exportAccount").await;
    fixture.run_operation("deleteAccount").await;
    fixture.run_erasure_after(TimeDelta::days(7)).await;

    let log = fs::read_to_string(log_file).unwrap();
    assert!(log.contains("/threads/{threadId}/messages"));
    assert!(log.contains("account deletion requested"));
    let TestUser { refresh_token, .. } = &fixture.patient;
    let secrets = [PASSWORD, refresh_token, fixture.patient.access_token.as_ref().unwrap()];
    for value in fixture.list_private_values().into_iter().chain(secrets) {
        assert_excludes_text(log.as_bytes(), value);
    }
}

#[tokio::test]
async fn main_flows_put_no_marker_in_notifications_or_emails() {
    let AccountFixture { app, patient, pharmacist, values, .. } = AccountFixture::spawn().await;

    app.clock.advance_to(format!("{}T00:00:00Z", values["slotDate"]).parse().unwrap());
    app.run_job(send_due_reminders).await;
    app.run_job(queue_fallback_emails).await;

    assert_eq!(app.count_rows("notifications WHERE kind = 'appointment_reminder'").await, 1);
    assert!(app.count_rows("users WHERE fallback_email_sent_at IS NOT NULL").await > 0);
    for mut user in [patient, pharmacist] {
        user.renew_access_token().await;
        let notifications = user.get("/notifications?limit=100").await.expect_json();
        assert_ne!(notifications["items"], json!([]));
        let text = json!([notifications, app.take_emails(&user.email).await]).to_string();
        for value in [MARKER, "Flu", "Cream", "Lip balm"] {
            assert_excludes_text(text.as_bytes(), value);
        }
    }
}
