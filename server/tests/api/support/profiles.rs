use super::*;

pub fn build_profile(first_name: &str, relationship: &str) -> Value {
    json!({
        "firstName": first_name,
        "lastName": "Martin",
        "birthDate": "1988-04-12",
        "relationship": relationship,
    })
}

impl TestUser {
    pub async fn save_profile(
        &self,
        profile_id: impl std::fmt::Display,
        body: Value,
    ) -> TestResponse {
        self.put(&format!("/profiles/{profile_id}"), body).await
    }

    /// Returns the profile's id.
    pub async fn create_profile(&self, first_name: &str, relationship: &str) -> String {
        let body = build_profile(first_name, relationship);
        get_id(&self.save_profile(Uuid::new_v4(), body).await.expect_json())
    }
}
