use std::ops::Deref;

use arnica_server::auth::{StaffInvitation, invite_staff};
use arnica_server::error::ApiResult;
use arnica_server::infra::language::Language;

use super::*;

pub const EMAIL: &str = "camille@example.com";
pub const PASSWORD: &str = "correct horse battery";

/// A signed-in user, who is also a client with that session's token.
pub struct TestUser {
    pub id: String,
    pub email: String,
    pub refresh_token: String,
    client: TestClient,
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

impl TestUser {
    pub async fn refresh_session(&self) -> TestResponse {
        let body = json!({ "refreshToken": self.refresh_token });
        self.post("/auth/refresh", body).await
    }

    /// Replaces the access token, after the clock has been advanced past its lifetime.
    pub async fn renew_access_token(&mut self) {
        let tokens = self.refresh_session().await.expect_json();
        self.client = self.with_token(tokens["accessToken"].as_str().unwrap());
    }

    pub async fn sign_out(&self) {
        let response = TestResponse::fetch(self.build_request(Method::POST, "/auth/logout")).await;
        response.assert_status(StatusCode::NO_CONTENT);
    }
}

pub fn build_sign_up(email: &str, password: &str) -> Value {
    json!({
        "email": email,
        "password": password,
        "acceptsTerms": true,
        "acceptsHealthDataProcessing": true,
    })
}

impl TestApp {
    pub async fn sign_up(&self, email: &str, password: &str) -> TestResponse {
        self.client.post("/auth/signup", build_sign_up(email, password)).await
    }

    /// Signs up with `PASSWORD` and returns the emailed code.
    pub async fn request_verification_code(&self, email: &str) -> String {
        self.sign_up(email, PASSWORD).await;
        self.take_code(email).await
    }

    pub async fn verify_email(&self, email: &str, code: &str) -> TestResponse {
        let body = json!({ "email": email, "password": PASSWORD, "code": code });
        self.client.post("/auth/verify", body).await
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> TestResponse {
        let body = json!({ "email": email, "password": password });
        self.client.post("/auth/login", body).await
    }

    pub async fn request_reset_code(&self, email: &str) -> String {
        self.client.post("/auth/forgot", json!({ "email": email })).await;
        self.take_code(email).await
    }

    pub async fn reset_password(&self, email: &str, code: &str, password: &str) -> TestResponse {
        let body = json!({ "email": email, "code": code, "password": password });
        self.client.post("/auth/reset", body).await
    }

    /// Goes through the whole "Forgot password" flow.
    pub async fn set_password(&self, email: &str, password: &str) {
        let code = self.request_reset_code(email).await;
        let response = self.reset_password(email, &code, password).await;
        response.assert_status(StatusCode::NO_CONTENT);
    }

    /// Invites Sarah Benali.
    pub async fn invite_staff(&self, email: &str, pharmacy: &TestPharmacy) -> ApiResult<()> {
        let invitation = StaffInvitation {
            email: email.to_owned().into(),
            pharmacy_external_id: pharmacy.name.clone(),
            first_name: "Sarah".to_owned(),
            last_name: "Benali".to_owned(),
            language: Language::En,
        };
        let (cipher, now) = (&self.state.cipher, self.state.clock.now());
        self.state
            .database
            .run_transaction(async |transaction| {
                invite_staff(transaction, cipher, &invitation, now).await
            })
            .await
    }

    /// Signs in with `PASSWORD`, as one more device would.
    pub async fn create_session(&self, email: &str) -> TestUser {
        self.build_user(self.sign_in(email, PASSWORD).await)
    }

    pub async fn create_patient(&self) -> TestUser {
        let email = generate_email();
        let code = self.request_verification_code(&email).await;
        self.build_user(self.verify_email(&email, &code).await)
    }

    pub async fn create_pharmacist(&self, pharmacy: &TestPharmacy) -> TestUser {
        let email = generate_email();
        self.invite_staff(&email, pharmacy).await.unwrap();
        self.set_password(&email, PASSWORD).await;
        self.create_session(&email).await
    }

    /// Creates a pharmacist at a pharmacy that nothing else in the test uses.
    pub async fn create_other_pharmacist(&self) -> TestUser {
        let pharmacy = self.create_pharmacy("Pharmacie de la Gare").await;
        self.create_pharmacist(&pharmacy).await
    }

    fn build_user(&self, response: TestResponse) -> TestUser {
        let tokens = response.expect_json();
        let access_token = tokens["accessToken"].as_str().unwrap();
        TestUser {
            id: get_id(&tokens["user"]),
            email: tokens["user"]["email"].as_str().unwrap().to_owned(),
            refresh_token: tokens["refreshToken"].as_str().unwrap().to_owned(),
            client: self.client.with_token(access_token),
        }
    }
}

fn generate_email() -> String {
    format!("{}@example.com", Uuid::new_v4())
}
