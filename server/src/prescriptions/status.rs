use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::infra::text_enum::impl_text_type;

#[derive(
    Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Decode, sqlx::Encode,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PrescriptionStatus {
    Stored,
    Sent,
    Received,
    InPreparation,
    Ready,
    Collected,
    Rejected,
    Cancelled,
}

impl_text_type!(PrescriptionStatus);

impl PrescriptionStatus {
    /// Returns the statuses that a pharmacist may set next.
    pub fn get_staff_transitions(self) -> &'static [Self] {
        match self {
            Self::Sent => &[Self::Received],
            Self::Received => &[Self::InPreparation, Self::Rejected],
            Self::InPreparation => &[Self::Ready, Self::Rejected],
            Self::Ready => &[Self::Collected],
            Self::Stored | Self::Collected | Self::Rejected | Self::Cancelled => &[],
        }
    }

    pub fn is_closed(self) -> bool {
        matches!(self, Self::Collected | Self::Rejected | Self::Cancelled)
    }

    pub fn is_in_progress(self) -> bool {
        self != Self::Stored && !self.is_closed()
    }

    pub fn is_awaiting_preparation(self) -> bool {
        self.is_in_progress() && self != Self::Ready
    }

    /// Cancelling takes the pages back from the pharmacy.
    pub fn shows_pages_to_staff(self) -> bool {
        self != Self::Cancelled
    }
}

impl std::fmt::Display for PrescriptionStatus {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        self.serialize(formatter)
    }
}

/// Formats a status filter for `FIND_IN_SET`. An empty filter is `None`, which matches any status.
pub fn format_status_set(statuses: &[PrescriptionStatus]) -> Option<String> {
    let names: Vec<String> = statuses.iter().map(ToString::to_string).collect();
    (!names.is_empty()).then(|| names.join(","))
}

/// Says whether a status filter matches any closed prescription.
pub fn includes_closed(statuses: &[PrescriptionStatus]) -> bool {
    statuses.is_empty() || statuses.iter().any(|status| status.is_closed())
}
