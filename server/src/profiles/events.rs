use serde::Serialize;
use uuid::Uuid;

#[derive(Serialize)]
#[serde(tag = "type", rename_all_fields = "camelCase")]
pub enum ProfileEvent {
    #[serde(rename = "profile:updated")]
    Updated { profile_id: Uuid },
    #[serde(rename = "profile:deleted")]
    Deleted { profile_id: Uuid },
}
