use axum::http::StatusCode;
use serde_json::json;

use super::creation::MAX_OPEN_RESERVATIONS;
use super::status::ReservationStatus;
use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum ReservationError {
    #[error("The reservation's current status, `{0}`, does not allow this")]
    StatusConflict(ReservationStatus),
    #[error("An account has at most {MAX_OPEN_RESERVATIONS} open reservations")]
    TooManyOpen,
}

impl ReservationError {
    pub fn to_body(&self) -> ErrorBody {
        let build_body = |code| ErrorBody::new(StatusCode::CONFLICT, code, self);
        match self {
            Self::StatusConflict(status) => {
                let code = match status {
                    ReservationStatus::Collected => "reservation_collected",
                    ReservationStatus::Expired => "reservation_expired",
                    ReservationStatus::Cancelled => "reservation_cancelled",
                    _ => "status_conflict",
                };
                build_body(code).with_details(json!({ "currentStatus": status }))
            }
            Self::TooManyOpen => build_body("too_many_reservations")
                .with_details(json!({ "maxReservations": MAX_OPEN_RESERVATIONS })),
        }
    }
}
