use std::fs;
use std::sync::Arc;

use tempfile::NamedTempFile;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use tokio_rustls::TlsConnector;
use tokio_rustls::rustls::crypto::aws_lc_rs::default_provider;
use tokio_rustls::rustls::{ClientConfig, RootCertStore};

use crate::support::smtp::TestSmtpServer;
use crate::support::*;

async fn start_server(settings: &[(&str, &str)]) -> ServerProcess {
    ServerProcess::start_with_settings(&TestSmtpServer::start("250 ok"), settings).await
}

fn build_connector(certificate: &rcgen::Certificate) -> TlsConnector {
    let mut roots = RootCertStore::empty();
    roots.add(certificate.der().clone()).unwrap();
    let builder = ClientConfig::builder_with_provider(Arc::new(default_provider()))
        .with_safe_default_protocol_versions()
        .unwrap();
    Arc::new(builder.with_root_certificates(roots).with_no_client_auth()).into()
}

#[tokio::test]
async fn server_terminates_tls_with_the_configured_certificate() {
    let pair = rcgen::generate_simple_self_signed(["localhost".to_owned()]).unwrap();
    let file = NamedTempFile::new().unwrap();
    fs::write(&file, pair.cert.pem() + &pair.signing_key.serialize_pem()).unwrap();
    let path = file.path().to_str().unwrap();
    let server =
        start_server(&[("ARNICA_TLS_CERTIFICATE_PATH", path), ("ARNICA_TLS_KEY_PATH", path)]).await;

    let stream = TcpStream::connect(server.client.address).await.unwrap();
    let mut stream =
        build_connector(&pair.cert).connect("localhost".try_into().unwrap(), stream).await.unwrap();
    stream.write_all(b"GET /health/live HTTP/1.1\r\nHost: localhost\r\n\r\n").await.unwrap();

    let status_line = BufReader::new(stream).lines().next_line().await.unwrap();
    assert_eq!(status_line.as_deref(), Some("HTTP/1.1 200 OK"));
}

#[tokio::test]
async fn metrics_are_served_only_on_their_own_port() {
    let mut server = start_server(&[("ARNICA_METRICS_ADDRESS", "127.0.0.1:0")]).await;
    let metrics_client = TestClient::new(server.read_metrics_address());
    server.client.get("/metrics").await.assert_not_found();

    let text = String::from_utf8(metrics_client.get("/metrics").await.bytes).unwrap();

    assert!(text.contains(r#"_count{route="unmatched",status="404"} 1"#), "{text}");
    assert!(text.contains("arnica_email_outbox_age_seconds 0"), "{text}");
    assert!(text.contains("arnica_overdue_erasures 0"), "{text}");
}

#[tokio::test]
async fn metrics_have_the_duration_of_a_job_that_has_run() {
    let mut server = start_server(&[("ARNICA_METRICS_ADDRESS", "127.0.0.1:0")]).await;
    let metrics_client = TestClient::new(server.read_metrics_address());
    let prefix = r#"arnica_job_duration_seconds{job="arnica_server::infra::email::outbox::deliver_due_emails"} "#;

    server.client.post("/auth/signup", build_sign_up(EMAIL, PASSWORD)).await;

    let duration_seconds: f64 = wait_until(async || {
        let text = String::from_utf8(metrics_client.get("/metrics").await.bytes).unwrap();
        text.lines().find_map(|line| line.strip_prefix(prefix)?.parse().ok())
    })
    .await;
    assert!(duration_seconds > 0.0);
}

#[tokio::test]
async fn json_log_has_one_object_per_line() {
    let server = start_server(&[("ARNICA_LOG_FORMAT", "json")]).await;
    server.client.get("/health/live").await;

    let (_, log) = server.terminate();

    let records: Vec<Value> = log.lines().map(|line| line.parse().unwrap()).collect();
    assert!(records.iter().any(|record| record["span"]["route"] == "/health/live"), "{log}");
}

#[tokio::test]
async fn readiness_fails_without_the_media_directory() {
    let server = start_server(&[]).await;
    server.client.get("/health/ready").await.assert_status(StatusCode::OK);

    fs::remove_dir_all(&server.media_directory).unwrap();

    server.client.get("/health/ready").await.assert_status(StatusCode::SERVICE_UNAVAILABLE);
}
