use arnica_server::account::{count_overdue_erasures, erase_due_accounts};

use super::database_dump::encode_hex;
use super::fixture::AccountFixture;
use super::schema_coverage::list_personal_tables;
use crate::support::*;

const GRACE_PERIOD: TimeDelta = TimeDelta::days(7);

/// Returns the rows that hold one of the patient's private values, or one of `extra_hex_ids`.
async fn find_traces(fixture: &AccountFixture, extra_hex_ids: &[String]) -> Vec<String> {
    let mut patterns = extra_hex_ids.to_vec();
    for value in fixture.list_private_values() {
        patterns.extend([encode_hex(value), value.replace('-', "").to_uppercase()]);
    }
    let rows = fixture.app.dump_rows().await.into_iter();
    rows.filter(|row| patterns.iter().any(|pattern| row.contains(pattern))).collect()
}

#[tokio::test]
async fn erasure_leaves_no_trace_in_any_table() {
    let fixture = AccountFixture::spawn().await;
    fixture.run_operation("deleteAccount").await;
    let sql = "SELECT HEX(id) FROM share_consents
               UNION SELECT HEX(id) FROM prescriptions UNION SELECT HEX(id) FROM reservations
               UNION SELECT HEX(id) FROM media_files WHERE user_id IS NOT NULL";
    let extra_hex_ids = fixture.app.list_strings(sql).await;
    let traces = find_traces(&fixture, &extra_hex_ids).await;
    for table in list_personal_tables() {
        let is_populated = traces.iter().any(|row| row.starts_with(&format!("{table} ")));
        assert!(is_populated, "AccountFixture gives its patient no row in {table}");
    }

    fixture.run_erasure_after(GRACE_PERIOD).await;

    assert_eq!(find_traces(&fixture, &extra_hex_ids).await, Vec::<String>::new());
}

#[tokio::test]
async fn erasure_leaves_only_the_files_of_the_pharmacy() {
    let fixture = AccountFixture::spawn().await;
    fixture.run_operation("deleteAccount").await;

    fixture.run_erasure_after(GRACE_PERIOD).await;

    let paths = fixture.app.list_media_paths();
    let file_ids: Vec<_> = paths.iter().map(|path| path.file_stem().unwrap()).collect();
    assert_eq!(file_ids, [fixture.values["photoId"].as_str(); 2]);
}

#[tokio::test]
async fn erasure_removes_the_failed_sign_ins_of_the_address() {
    let (app, patient) = TestApp::spawn_with_frozen_patient().await;
    app.clock.advance(GRACE_PERIOD);
    app.sign_in(&patient.email, "not the password").await;

    app.run_job(erase_due_accounts).await;

    assert_eq!(app.count_rows("password_attempts").await, 0);
}

#[tokio::test]
async fn account_is_kept_during_the_grace_period() {
    let (app, _) = TestApp::spawn_with_frozen_patient().await;

    app.clock.advance(GRACE_PERIOD - TimeDelta::hours(1));
    app.run_job(erase_due_accounts).await;

    assert_eq!(app.count_rows("users").await, 1);
}

#[tokio::test]
async fn phone_that_reconnects_after_the_erasure_is_told_to_wipe() {
    let (app, patient) = TestApp::spawn_with_frozen_patient().await;

    app.clock.advance(GRACE_PERIOD);
    app.run_job(erase_due_accounts).await;

    assert_eq!(app.count_rows("sessions").await, 0);
    patient.refresh_session().await.assert_error(StatusCode::UNAUTHORIZED, "session_revoked");
}

#[tokio::test]
async fn failed_erasure_delays_no_other_and_resumes() {
    let (app, _) = TestApp::spawn_with_frozen_patient().await;
    app.execute_sql(
        "CREATE TABLE blockers (user_id BINARY(16), FOREIGN KEY (user_id) REFERENCES users (id));
         INSERT INTO blockers SELECT id FROM users",
    )
    .await;
    app.create_patient().await.request_deletion(PASSWORD).await;
    app.clock.advance(GRACE_PERIOD);
    assert!(erase_due_accounts(app.state.clone(), app.state.clock.now()).await.is_err());
    assert_eq!(app.count_rows("users").await, 1);

    app.execute_sql("DROP TABLE blockers").await;
    app.run_job(erase_due_accounts).await;

    assert_eq!(app.count_rows("users").await, 0);
}

#[tokio::test]
async fn erasure_is_overdue_two_hours_after_the_grace_period() {
    let (app, _) = TestApp::spawn_with_frozen_patient().await;
    let mut connection = app.state.database.acquire().await.unwrap();

    for (hour_count, expected_count) in [(1, 0), (2, 1)] {
        let now = app.state.clock.now() + GRACE_PERIOD + TimeDelta::hours(hour_count);

        assert_eq!(count_overdue_erasures(&mut connection, now).await.unwrap(), expected_count);
    }
}
