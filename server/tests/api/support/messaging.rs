use reqwest::multipart::Form;

use super::images::build_jpeg;
use super::*;

impl TestApp {
    /// Also returns the path of the thread between the fixture's patient and pharmacy.
    pub async fn spawn_with_thread() -> (Self, PrescriptionFixture, String) {
        let (app, fixture) = Self::spawn_with_prescription_fixture().await;
        let thread_path = fixture.patient.open_thread(&fixture.pharmacy).await;
        (app, fixture, thread_path)
    }
}

impl TestUser {
    /// Returns the thread's path.
    pub async fn open_thread(&self, pharmacy: &TestPharmacy) -> String {
        let thread =
            self.post("/threads", json!({ "pharmacyId": pharmacy.id })).await.expect_json();
        format!("/threads/{}", get_id(&thread))
    }

    pub async fn send_text(&self, thread_path: &str, text: &str) -> TestResponse {
        self.post(&format!("{thread_path}/messages"), json!({ "id": Uuid::new_v4(), "text": text }))
            .await
    }

    pub async fn send_image(&self, thread_path: &str, message_id: Uuid) -> TestResponse {
        let form = Form::new().text("id", message_id.to_string());
        self.upload_image(&format!("{thread_path}/images"), form, build_jpeg(60, 40)).await
    }

    pub async fn mark_thread_read(&self, thread_path: &str, sequence_number: u32) {
        self.post(&format!("{thread_path}/read"), json!({ "sequenceNumber": sequence_number }))
            .await
            .assert_status(StatusCode::NO_CONTENT);
    }
}
