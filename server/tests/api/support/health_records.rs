use super::*;

const CREATION_TIME: &str = "2025-01-04T09:00:00Z";

impl PrescriptionFixture {
    /// Returns a valid body for `resource`, with `overrides` applied.
    pub fn build_record(&self, resource: &str, overrides: Value) -> Value {
        let mut body = match resource {
            "treatments" => {
                json!({ "name": "Amlodipine", "dosage": "One tablet", "startDate": "2025-01-02" })
            }
            "allergies" => {
                json!({ "substance": "Penicillin", "severity": "moderate", "notes": "Swelling" })
            }
            _ => json!({ "kind": "note", "value": "Dizziness", "recordedAt": CREATION_TIME }),
        };
        body["profileId"] = json!(self.profile_id);
        body["updatedAt"] = json!(CREATION_TIME);
        body.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
        body
    }

    pub async fn create_record(&self, resource: &str, overrides: Value) -> TestResponse {
        let path = format!("/{resource}/{}", Uuid::new_v4());
        self.patient.put(&path, self.build_record(resource, overrides)).await
    }

    pub async fn create_record_of_each_type(&self) {
        for resource in ["treatments", "allergies", "health-entries"] {
            self.create_record(resource, json!({})).await.expect_json();
        }
    }
}
