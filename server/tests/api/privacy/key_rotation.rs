use std::fs;
use std::process::Command;

use arnica_server::account::{ENCRYPTED_COLUMNS, EncryptedColumn};
use base64::prelude::{BASE64_STANDARD, Engine};

use super::fixture::AccountFixture;
use super::operations::get_operation;
use crate::support::*;

/// Key 1 is that of `TestApp`.
fn format_keys(key_ids: &[u8]) -> String {
    let format_key = |id: &u8| format!("{id}:{}", BASE64_STANDARD.encode([id - 1; 32]));
    key_ids.iter().map(format_key).collect::<Vec<_>>().join(",")
}

fn build_rotation(app: &TestApp, key_ids: &[u8]) -> Command {
    let mut command = app.build_command(&["keys", "rotate"]);
    command
        .env("ARNICA_ENCRYPTION_KEYS", format_keys(key_ids))
        .env("ARNICA_MEDIA_DIRECTORY", app.media_directory.path());
    command
}

#[tokio::test]
async fn rotation_moves_every_column_and_file_to_the_first_key() {
    let AccountFixture { app, .. } = AccountFixture::spawn().await;
    let error = arnica_server::infra::email::DeliveryError::Transient("refused".into());
    app.mailer.fail_delivery(error, app.sign_up(EMAIL, PASSWORD)).await;

    assert_success(&mut build_rotation(&app, &[2, 1]));

    for EncryptedColumn { table, column, .. } in ENCRYPTED_COLUMNS {
        let sql = format!(
            "SELECT DISTINCT HEX(LEFT({column}, 4)) FROM {table} WHERE {column} IS NOT NULL"
        );
        assert_eq!(app.list_strings(&sql).await, ["00000002"], "{table}.{column}");
    }
    for path in app.list_media_paths() {
        assert!(fs::read(&path).unwrap().starts_with(&[0, 0, 0, 2]), "{path:?}");
    }
}

#[tokio::test]
async fn rotated_data_reads_the_same_without_the_old_key() {
    let fixture = AccountFixture::spawn().await;
    let expected_export = fixture.run_operation("exportAccount").await;

    assert_success(&mut build_rotation(&fixture.app, &[2, 1]));

    let instance = fixture
        .app
        .spawn_instance(|config| config.cipher = format_keys(&[2]).parse().unwrap())
        .await;
    let client = instance.with_token(fixture.patient.access_token.as_ref().unwrap());
    let mut export =
        get_operation("exportAccount").send_request(&client, &fixture).await.expect_json();
    export["exportedAt"] = expected_export["exportedAt"].clone();
    assert_eq!(export, expected_export);
}

#[tokio::test]
async fn second_run_does_only_what_the_first_left() {
    let AccountFixture { app, .. } = AccountFixture::spawn().await;
    let path = app.list_media_paths().pop_first().unwrap();
    let ciphertext = fs::read(&path).unwrap();
    fs::remove_file(&path).unwrap();
    assert_failure(&mut build_rotation(&app, &[2, 1]), "1 could not be re-encrypted");
    fs::write(path, ciphertext).unwrap();

    let output = assert_success(&mut build_rotation(&app, &[2, 1]));

    assert!(output.contains("Re-encrypted 1 "), "{output}");
}

#[tokio::test]
async fn rotation_without_the_old_key_fails_and_changes_nothing() {
    let AccountFixture { app, .. } = AccountFixture::spawn().await;
    let expected_rows = app.dump_rows().await;

    assert_failure(&mut build_rotation(&app, &[2]), "encryption key 1 is not configured");

    assert_eq!(app.dump_rows().await, expected_rows);
}
