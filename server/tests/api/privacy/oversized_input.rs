//! Each input would take far more memory than the cap if the server believed or buffered it.

use reqwest::multipart::Form;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};

use super::capped_server::CappedServer;
use crate::support::*;

const START_OF_FRAME_MARKER: [u8; 2] = [0xFF, 0xC0];

/// Also returns the path that takes a prescription's pages.
async fn start_server() -> (TestApp, CappedServer, String) {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let path = format!("/prescriptions/{}/pages", fixture.create_empty_prescription().await);
    let server = CappedServer::start(&app, &fixture.patient);
    (app, server, path)
}

fn encode_chunk(data: &str) -> Vec<u8> {
    format!("{:x}\r\n{data}\r\n", data.len()).into_bytes()
}

#[tokio::test]
async fn jpeg_that_declares_huge_dimensions_is_refused() {
    let (_app, server, path) = start_server().await;
    let mut jpeg = images::build_jpeg(32, 48);
    let marker_index = jpeg.windows(2).position(|bytes| bytes == START_OF_FRAME_MARKER).unwrap();
    jpeg[marker_index + 5..][..4].copy_from_slice(&60_000_u16.to_be_bytes().repeat(2));

    let response = server.client.upload_image(&path, Form::new().text("order", "1"), jpeg).await;

    response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "image_dimensions_exceeded");
    server.assert_alive().await;
}

#[tokio::test]
async fn deeply_nested_json_is_refused() {
    let (_app, server, _) = start_server().await;
    // This route flattens its fields, so serde builds the tree of even an unknown one.
    let request =
        server.client.build_request(Method::PUT, &format!("/allergies/{}", Uuid::new_v4()));
    let body = format!(r#"{{"extra":{}{}}}"#, "[".repeat(30_000), "]".repeat(30_000));

    let response =
        TestResponse::fetch(request.header("content-type", "application/json").body(body)).await;

    response.assert_error(StatusCode::BAD_REQUEST, "malformed_request");
    server.assert_alive().await;
}

#[tokio::test]
async fn endless_upload_is_refused() {
    let (_app, server, path) = start_server().await;
    let headers = ["Content-Type: multipart/form-data; boundary=b", "Transfer-Encoding: chunked"];
    let (reader, mut writer) = server.client.send_request_head(&path, &headers).await.into_split();
    let part_head = "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n";
    writer.write_all(&encode_chunk(part_head)).await.unwrap();

    let chunk = encode_chunk(&"x".repeat(65_536));
    let write_until_closed = async {
        while writer.write_all(&chunk).await.is_ok() {
            tokio::task::yield_now().await;
        }
    };
    let mut lines = BufReader::new(reader).lines();
    let (status_line, ()) =
        run_with_timeout(async { tokio::join!(lines.next_line(), write_until_closed) }).await;

    assert_eq!(status_line.unwrap().unwrap(), "HTTP/1.1 413 Payload Too Large");
    server.assert_alive().await;
}

#[tokio::test]
async fn frame_that_declares_a_gibibyte_is_refused() {
    let (_app, server, _) = start_server().await;
    let mut socket = server.client.open_socket().await;
    // A final text frame with a 64-bit length and a mask of zeros.
    let header = [&[0x81, 0xFF][..], &(1_u64 << 30).to_be_bytes(), &[0; 4]].concat();

    socket.send_bytes(&header).await;

    assert_eq!(socket.receive_message().await, None);
    server.assert_alive().await;
}
