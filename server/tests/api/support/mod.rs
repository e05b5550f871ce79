//! What tests share. A feature adds its builders as `impl` blocks in a file of its own.

mod app;
mod auth;
mod cli;
mod client;
mod clock;
mod database;
mod health_records;
pub mod images;
mod mailer;
mod messaging;
mod pharmacies;
mod prescriptions;
mod profiles;
mod response;
mod server_process;
mod shop;
pub mod smtp;
mod socket;

use std::time::Duration;

pub use chrono::TimeDelta;
pub use reqwest::{Method, StatusCode};
pub use serde_json::{Value, json};
pub use uuid::Uuid;

pub use self::app::{ALLOWED_ORIGIN, JWT_SECRET, POOL_SIZE, TestApp};
pub use self::auth::{EMAIL, PASSWORD, TestUser, build_sign_up};
pub use self::cli::{BINARY_PATH, assert_failure, assert_success, build_command};
pub use self::client::TestClient;
pub use self::database::TestDatabase;
pub use self::pharmacies::{PharmacyFixture, TestPharmacy, build_pharmacy_csv};
pub use self::prescriptions::PrescriptionFixture;
pub use self::profiles::build_profile;
pub use self::response::{TestResponse, assert_excludes_text, collect_field, get_id, split_race};
pub use self::server_process::{ServerProcess, build_serve_command};
pub use self::shop::ShopFixture;
pub use self::socket::TestSocket;

/// Turns a hang into a failure. No passing test waits this long.
const WAIT_TIMEOUT: Duration = Duration::from_secs(30);

pub async fn run_with_timeout<T>(future: impl Future<Output = T>) -> T {
    tokio::time::timeout(WAIT_TIMEOUT, future).await.expect("the wait timed out")
}

/// Polls `probe` until it returns a value.
pub async fn wait_until<T>(probe: impl AsyncFn() -> Option<T>) -> T {
    run_with_timeout(async {
        loop {
            if let Some(value) = probe().await {
                return value;
            }
            tokio::time::sleep(Duration::from_millis(5)).await;
        }
    })
    .await
}
