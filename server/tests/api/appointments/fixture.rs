use chrono::{DateTime, NaiveDate};

use crate::support::*;

/// A 30-minute service with slots at 09:00 and 09:30 on `date`, and a patient with a profile.
pub struct BookingFixture {
    pub app: TestApp,
    pub pharmacy: TestPharmacy,
    pub pharmacist: TestUser,
    pub patient: TestUser,
    pub profile_id: String,
    pub service_id: Uuid,
    pub template_path: String,
    pub date: NaiveDate,
    pub slots: Vec<Value>,
}

pub fn build_service(name: &str, duration_min: u16, active: bool) -> Value {
    json!({ "name": name, "category": "vaccination", "durationMin": duration_min, "active": active })
}

pub fn build_booking(slot: &Value, profile_id: &str) -> Value {
    json!({ "id": Uuid::new_v4(), "slotId": slot["id"], "profileId": profile_id })
}

impl BookingFixture {
    pub async fn spawn(capacity: u16) -> Self {
        let (app, PharmacyFixture { pharmacy, pharmacist, patient }) =
            TestApp::spawn_with_pharmacy_fixture().await;
        let service_id = Uuid::new_v4();
        let mut fixture = Self {
            profile_id: patient.create_profile("Léo", "child").await,
            template_path: format!("/staff/services/{service_id}/templates/{}", Uuid::new_v4()),
            date: app.get_local_date(3),
            slots: Vec::new(),
            service_id,
            app,
            pharmacy,
            pharmacist,
            patient,
        };
        fixture.save_service(build_service("Flu vaccination", 30, true)).await;
        fixture.save_template(["09:00", "10:00"], capacity).await;
        fixture.slots = fixture.list_slots().await;
        fixture
    }

    pub fn build_template(&self, [opens, closes]: [&str; 2], capacity: u16) -> Value {
        json!({
            "weekdays": [0, 1, 2, 3, 4, 5, 6],
            "intervals": [{ "opens": opens, "closes": closes }],
            "capacity": capacity,
            "startDate": self.date,
            "endDate": self.date,
        })
    }

    pub async fn save_service(&self, body: Value) {
        let path = format!("/staff/services/{}", self.service_id);
        self.pharmacist.put(&path, body).await.expect_json();
    }

    pub async fn save_template(&self, interval: [&str; 2], capacity: u16) {
        let body = self.build_template(interval, capacity);
        self.pharmacist.put(&self.template_path, body).await.expect_json();
    }

    pub async fn list_slots(&self) -> Vec<Value> {
        let path = format!("/services/{}/slots", self.service_id);
        self.patient.get(&path).await.expect_json()["items"].as_array().unwrap().clone()
    }

    pub async fn list_slot_times(&self) -> Vec<String> {
        let slots = self.list_slots().await;
        slots.iter().map(|slot| slot["startsAt"].as_str().unwrap()[11..16].to_owned()).collect()
    }

    pub async fn list_booked_counts(&self) -> Vec<u64> {
        self.list_slots().await.iter().map(|slot| slot["booked"].as_u64().unwrap()).collect()
    }

    pub async fn request_booking(&self, slot_index: usize) -> TestResponse {
        let body = build_booking(&self.slots[slot_index], &self.profile_id);
        self.patient.post("/appointments", body).await
    }

    /// Returns the appointment's path.
    pub async fn book_slot(&self, slot_index: usize) -> String {
        format!("/appointments/{}", get_id(&self.request_booking(slot_index).await.expect_json()))
    }

    pub async fn book_for_new_profile(&self, slot_index: usize) -> TestResponse {
        let profile_id = self.patient.create_profile("Odile", "parent").await;
        self.patient
            .post("/appointments", build_booking(&self.slots[slot_index], &profile_id))
            .await
    }

    pub async fn cancel_appointment(&self, path: &str) -> TestResponse {
        self.patient.post(&format!("{path}/cancel"), json!({})).await
    }

    pub async fn set_status(&self, path: &str, status: &str) -> TestResponse {
        self.pharmacist.post(&format!("/staff{path}/status"), json!({ "status": status })).await
    }

    /// Advances the clock to `minute_count` minutes before the first slot.
    pub async fn advance_to_minutes_before(&mut self, minute_count: i64) {
        let start = DateTime::parse_from_rfc3339(self.slots[0]["startsAt"].as_str().unwrap());
        let target = start.unwrap().to_utc() - TimeDelta::minutes(minute_count);
        self.app.clock.advance_to(target);
        self.patient.renew_access_token().await;
        self.pharmacist.renew_access_token().await;
    }

    pub async fn list_notification_kinds(&self) -> Vec<String> {
        self.patient.list_field("/notifications", "kind").await
    }
}
