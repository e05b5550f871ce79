use std::process::Command;

use sqlx::ConnectOptions;

use super::app::ENCRYPTION_KEYS;
use super::{TestApp, TestDatabase};

pub const BINARY_PATH: &str = env!("CARGO_BIN_EXE_arnica-server");

/// Builds an `arnica-server` command whose only settings are the database and the encryption keys.
pub fn build_command(arguments: &[&str], database: &TestDatabase) -> Command {
    let mut command = Command::new(BINARY_PATH);
    command
        .args(arguments)
        .env_clear()
        .env("DATABASE_URL", database.options.to_url_lossy().as_str())
        .env("ARNICA_ENCRYPTION_KEYS", ENCRYPTION_KEYS);
    command
}

impl TestApp {
    /// Runs `undo_sql`, which restores the state before the migration `version`, and then `migrate`.
    pub async fn repeat_migration(&self, version: i64, undo_sql: &str) {
        self.execute_sql(undo_sql).await;
        self.execute_sql(&format!("DELETE FROM _sqlx_migrations WHERE version = {version}")).await;
        assert_success(&mut self.build_command(&["migrate"]));
    }

    pub fn build_command(&self, arguments: &[&str]) -> Command {
        build_command(arguments, &self.database)
    }
}

/// Runs `command` and returns its standard output.
#[track_caller]
pub fn assert_success(command: &mut Command) -> String {
    let output = command.output().unwrap();
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

/// Runs `command` and returns its standard error, which must contain `expected_message`.
#[track_caller]
pub fn assert_failure(command: &mut Command, expected_message: &str) -> String {
    let output = command.output().unwrap();
    assert_eq!(output.status.code(), Some(1), "{output:?}");
    let stderr = String::from_utf8(output.stderr).unwrap();
    assert!(stderr.contains(expected_message), "{stderr}");
    stderr
}
