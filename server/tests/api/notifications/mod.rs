mod delivery;
mod email_fallback;
mod list;
mod settings;

use crate::support::*;

async fn mute_prescriptions(user: &TestUser) {
    let body = json!({ "categories": [{ "category": "prescriptions", "isEnabled": false }] });
    user.patch("/notifications/settings", body).await.expect_json();
}

async fn count_unread(user: &TestUser) -> Value {
    user.get("/notifications/unread-count").await.expect_json()["count"].take()
}

async fn get_latest_path(user: &TestUser) -> String {
    format!("/notifications/{}", user.list_field("/notifications", "id").await[0])
}
