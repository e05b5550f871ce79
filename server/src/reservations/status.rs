use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type, strum::Display,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum ReservationStatus {
    Requested,
    Preparing,
    Ready,
    Collected,
    Expired,
    Cancelled,
}

impl ReservationStatus {
    /// Returns the statuses that a user may set next. A patient may only cancel.
    pub fn get_transitions(self) -> &'static [Self] {
        match self {
            Self::Requested => &[Self::Preparing, Self::Cancelled],
            Self::Preparing => &[Self::Ready, Self::Cancelled],
            Self::Ready => &[Self::Collected, Self::Cancelled],
            Self::Collected | Self::Expired | Self::Cancelled => &[],
        }
    }

    pub fn is_open(self) -> bool {
        !self.get_transitions().is_empty()
    }

    pub fn returns_stock(self) -> bool {
        matches!(self, Self::Expired | Self::Cancelled)
    }
}
