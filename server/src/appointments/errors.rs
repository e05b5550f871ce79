use axum::http::StatusCode;
use serde_json::json;

use super::models::AppointmentStatus;
use crate::http::ErrorBody;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum AppointmentError {
    #[error("Slot just taken")]
    SlotTaken,
    #[error("The slot must start more than 1 hour from now")]
    SlotTooSoon,
    #[error("The profile has another appointment that overlaps the slot")]
    Overlap,
    #[error("An appointment can be cancelled or moved until 2 hours before its start")]
    DeadlinePassed,
    #[error("Attendance can be recorded only after the appointment's start")]
    NotStarted,
    #[error("The appointment's current status does not allow this change")]
    StatusConflict(AppointmentStatus),
}

impl AppointmentError {
    pub fn to_body(&self) -> ErrorBody {
        let build_body = |code| ErrorBody::new(StatusCode::CONFLICT, code, self);
        match self {
            Self::SlotTaken => build_body("slot_taken"),
            Self::SlotTooSoon => build_body("slot_too_soon"),
            Self::Overlap => build_body("appointment_overlap"),
            Self::DeadlinePassed => build_body("cancellation_deadline_passed"),
            Self::NotStarted => build_body("appointment_not_started"),
            Self::StatusConflict(status) => {
                build_body("status_conflict").with_details(json!({ "currentStatus": status }))
            }
        }
    }
}
