use serde::{Deserialize, Serialize};

use super::sessions::SessionEndReason;

/// Published to a session's room. A socket that receives it closes instead of forwarding it.
#[derive(Deserialize, Serialize)]
#[serde(tag = "type")]
pub enum SessionEvent {
    #[serde(rename = "session:ended")]
    Ended { reason: SessionEndReason },
}
