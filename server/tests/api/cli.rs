use std::process::Command;

use sqlx::ConnectOptions;
use tempfile::TempDir;

use crate::support::smtp::TestSmtpServer;
use crate::support::*;

#[test]
fn committed_openapi_document_is_current() {
    let mut command = Command::new(BINARY_PATH);

    let document = assert_success(command.args(["openapi", "export"]).env_clear());

    assert!(
        document == include_str!("../../openapi.json"),
        "openapi.json is stale: run `npm run generate:api`"
    );
}

#[tokio::test]
async fn migrate_creates_the_database_and_can_be_repeated() {
    let database = TestDatabase::reserve().await;
    let mut command = build_command(&["migrate"], &database);
    command.env_remove("ARNICA_ENCRYPTION_KEYS");

    assert_success(&mut command);
    assert_success(&mut command);

    assert!(database.options.connect().await.is_ok());
}

#[tokio::test]
async fn serve_names_a_missing_or_invalid_setting_without_its_value() {
    let (database, media_directory) = (TestDatabase::reserve().await, TempDir::new().unwrap());
    assert_success(&mut build_command(&["migrate"], &database));
    let smtp_server = TestSmtpServer::start("250 ok");
    let cases = [
        ("DATABASE_URL", ""),
        ("ARNICA_MEDIA_DIRECTORY", ""),
        ("ARNICA_JWT_SECRET", "hunter2"),
        ("ARNICA_ENCRYPTION_KEYS", "1:hunter2"),
        ("ARNICA_SMTP_URL", "hunter2"),
        ("ARNICA_MAIL_FROM", "hunter2"),
        ("ARNICA_BIND_ADDRESS", "hunter2"),
        ("ARNICA_BIND_ADDRESS", "0.0.0.0:0"),
        ("ARNICA_METRICS_ADDRESS", "0.0.0.0:0"),
        ("ARNICA_TRUSTED_PROXIES", "hunter2"),
        ("ARNICA_TLS_CERTIFICATE_PATH", "hunter2"),
        ("ARNICA_REDIS_URL", "hunter2"),
        ("ARNICA_LOG_FORMAT", "hunter2"),
        ("ARNICA_ALLOWED_ORIGINS", "*"),
        ("ARNICA_DATABASE_POOL_SIZE", "0"),
    ];

    for (name, value) in cases {
        let mut command = build_serve_command(&database, &media_directory, &smtp_server);

        let stderr = assert_failure(command.env(name, value), name);
        assert_excludes_text(stderr.as_bytes(), "hunter2");
    }
}

#[tokio::test]
async fn serve_delivers_email_over_smtp() {
    let smtp_server = TestSmtpServer::start("250 ok");
    let server = ServerProcess::start(&smtp_server).await;

    server.client.post("/auth/signup", build_sign_up(EMAIL, PASSWORD)).await;

    let message = run_with_timeout(smtp_server.message).await.unwrap();
    assert!(message.contains(&format!("To: {EMAIL}")), "{message}");
}

#[tokio::test]
async fn serve_exits_with_success_on_sigterm() {
    let server = ServerProcess::start(&TestSmtpServer::start("250 ok")).await;
    let _socket = server.client.connect_socket().await;

    let (status, log) = server.terminate();

    assert!(status.success(), "{log}");
}

#[tokio::test]
async fn log_has_the_request_id_and_route_but_no_request_data() {
    let server = ServerProcess::start(&TestSmtpServer::start("550 marker@example.com")).await;
    let client = server.client.with_token("marker-token");
    let body = build_sign_up("marker@example.com", "marker-password");
    client.post("/auth/signup", body).await;
    let response = client.get("/pharmacies/marker-id?search=marker-name").await;

    let (_, log) = server.terminate();

    let request_id = response.headers["x-request-id"].to_str().unwrap();
    let line = log.lines().find(|line| line.contains(request_id)).unwrap();
    assert!(line.contains("/pharmacies/{pharmacyId}") && line.contains("status=401"));
    assert_excludes_text(log.as_bytes(), "marker");
}
