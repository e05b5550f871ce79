use std::collections::HashSet;

use chrono::{DateTime, FixedOffset, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::status::ReservationStatus;
use crate::http::text::{split_commas, trim_optional_text};

pub const CANCEL_REASON_LABEL: &str = "reservations.cancel_reason";

/// A product with its name and price at the time of the reservation.
#[derive(Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct ReservationLine {
    pub reservation_id: Uuid,
    pub product_id: Uuid,
    pub name: String,
    pub price_cents: i32,
    pub qty: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reservation {
    pub id: Uuid,
    pub pharmacy_id: Uuid,
    pub pharmacy_name: String,
    /// The name of the account's `self` profile, if it has one.
    #[schema(required)]
    pub customer_name: Option<String>,
    pub status: ReservationStatus,
    /// The statuses that staff may set next. Empty once the reservation is closed.
    pub allowed_statuses: Vec<ReservationStatus>,
    pub pickup_code: String,
    pub lines: Vec<ReservationLine>,
    pub total_cents: i32,
    /// Set when the pharmacy cancelled.
    #[schema(required)]
    pub cancel_reason: Option<String>,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub ready_at: Option<DateTime<Utc>>,
    /// The instant of expiry, with the pharmacy's offset.
    #[schema(required)]
    pub collect_by: Option<DateTime<FixedOffset>>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct ReservationCounts {
    pub requested: i64,
    pub preparing: i64,
    pub ready: i64,
}

#[derive(Deserialize, IntoParams, Validate)]
pub struct ReservationFilter {
    /// Comma-separated statuses; defaults to all.
    #[garde(length(max = 6))]
    #[param(value_type = Option<String>)]
    #[serde(default, deserialize_with = "split_commas")]
    pub status: Vec<ReservationStatus>,
}

impl ReservationFilter {
    /// Formats `status` for `FIND_IN_SET`.
    pub fn format_status_set(&self) -> String {
        self.status.iter().map(ToString::to_string).collect::<Vec<_>>().join(",")
    }

    pub fn has_only_open_statuses(&self) -> bool {
        !self.status.is_empty() && self.status.iter().all(|status| status.is_open())
    }
}

#[derive(Clone, Copy, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RequestedLine {
    #[garde(skip)]
    pub product_id: Uuid,
    #[garde(range(min = 1, max = 10))]
    #[schema(minimum = 1, maximum = 10)]
    pub qty: i32,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateReservationRequest {
    #[garde(skip)]
    pub id: Uuid,
    #[garde(skip)]
    pub pharmacy_id: Uuid,
    #[garde(length(min = 1, max = 30), custom(validate_distinct_products), dive)]
    #[schema(min_items = 1, max_items = 30)]
    pub lines: Vec<RequestedLine>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateReservationStatusRequest {
    #[garde(skip)]
    pub status: ReservationStatus,
    /// Required with the status `cancelled`, and refused with any other.
    #[garde(length(chars, max = 500))]
    #[schema(max_length = 500)]
    #[serde(default, deserialize_with = "trim_optional_text")]
    pub cancel_reason: Option<String>,
}

fn validate_distinct_products(lines: &[RequestedLine], _: &()) -> garde::Result {
    let product_ids: HashSet<Uuid> = lines.iter().map(|line| line.product_id).collect();
    if product_ids.len() != lines.len() {
        return Err(garde::Error::new("must not repeat a productId"));
    }
    Ok(())
}
