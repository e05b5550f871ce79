use serde::Serialize;

use super::models::Notification;

#[derive(Serialize)]
#[serde(tag = "type")]
pub enum NotificationEvent {
    #[serde(rename = "notification:new")]
    New { notification: Notification },
}
