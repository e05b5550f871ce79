use std::net::SocketAddr;

use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;

use super::{TestResponse, collect_field};

#[derive(Clone)]
pub struct TestClient {
    pub address: SocketAddr,
    pub access_token: Option<String>,
    http: reqwest::Client,
}

impl TestClient {
    pub fn new(address: SocketAddr) -> Self {
        Self {
            address,
            access_token: None,
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
        }
    }

    pub fn with_token(&self, access_token: &str) -> Self {
        Self { access_token: Some(access_token.to_owned()), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http.request(method, format!("http://{}{path}", self.address));
        match &self.access_token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::PATCH, path).json(&body)).await
    }

    /// Posts `form` with `image` as its `file` field.
    pub async fn upload_image(&self, path: &str, form: Form, image: Vec<u8>) -> TestResponse {
        let file = Part::bytes(image).file_name("image.jpg");
        let form = form.part("file", file.mime_str("image/jpeg").unwrap());
        TestResponse::fetch(self.build_request(Method::POST, path).multipart(form)).await
    }

    /// Writes the head of a POST request to a new connection, which the test then controls.
    pub async fn send_request_head(&self, path: &str, headers: &[&str]) -> TcpStream {
        let request_line = format!("POST {path} HTTP/1.1");
        let token = self.access_token.as_deref().unwrap();
        let authorization = format!("Authorization: Bearer {token}");
        let lines = [&[&request_line, "Host: localhost", &authorization], headers].concat();
        let head = lines.join("\r\n") + "\r\n\r\n";
        let mut stream = TcpStream::connect(self.address).await.unwrap();
        stream.write_all(head.as_bytes()).await.unwrap();
        stream
    }

    /// Returns one field of every item of a list, following `nextCursor` to the end.
    pub async fn list_field(&self, path: &str, field: &str) -> Vec<String> {
        let separator = if path.contains('?') { '&' } else { '?' };
        let mut page = self.get(path).await.expect_json();
        let mut values = collect_field(&page["items"], field);
        while let Some(cursor) = page["nextCursor"].as_str() {
            let next_path = format!("{path}{separator}cursor={cursor}");
            page = self.get(&next_path).await.expect_json();
            values.extend(collect_field(&page["items"], field));
        }
        values
    }
}
