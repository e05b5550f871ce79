use reqwest::header::HeaderMap;
use reqwest::{RequestBuilder, StatusCode};
use serde_json::Value;

pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// Null when the body is not JSON.
    pub json: Value,
}

impl TestResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status(), response.headers().clone());
        let bytes = response.bytes().await.unwrap().to_vec();
        Self { status, headers, json: serde_json::from_slice(&bytes).unwrap_or_default(), bytes }
    }

    /// Asserts status 200 and returns the body.
    #[track_caller]
    pub fn expect_json(self) -> Value {
        self.assert_status(StatusCode::OK);
        self.json
    }

    #[track_caller]
    pub fn assert_status(&self, expected: StatusCode) {
        assert_eq!(self.status, expected, "body: {}", self.json);
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: StatusCode, expected_code: &str) {
        self.assert_status(expected_status);
        assert_eq!(self.json["code"], expected_code);
    }

    #[track_caller]
    pub fn assert_not_found(&self) {
        self.assert_error(StatusCode::NOT_FOUND, "not_found");
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        self.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
        assert!(self.json["fields"][field].is_string(), "{}", self.json);
    }

    #[track_caller]
    pub fn assert_status_conflict(&self, current_status: &str) {
        self.assert_error(StatusCode::CONFLICT, "status_conflict");
        assert_eq!(self.json["details"]["currentStatus"], current_status);
    }
}

pub fn get_id(record: &Value) -> String {
    record["id"].as_str().unwrap().to_owned()
}

/// Returns one string field of each element of a JSON array.
pub fn collect_field(array: &Value, field: &str) -> Vec<String> {
    let items = array.as_array().unwrap().iter();
    items.map(|item| item[field].as_str().unwrap().to_owned()).collect()
}

/// Returns the body of the request that won a race, and the response to the other.
#[track_caller]
pub fn split_race((first, second): (TestResponse, TestResponse)) -> (Value, TestResponse) {
    if first.status.is_success() {
        (first.expect_json(), second)
    } else {
        (second.expect_json(), first)
    }
}

#[track_caller]
pub fn assert_excludes_text(bytes: &[u8], text: &str) {
    assert!(!String::from_utf8_lossy(bytes).contains(text), "found {text:?}");
}
