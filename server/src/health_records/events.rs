use serde::Serialize;

#[derive(Serialize)]
#[serde(tag = "type")]
pub enum HealthRecordEvent {
    #[serde(rename = "health:updated")]
    Updated,
    #[serde(rename = "dose:logged")]
    DoseLogged,
}
