use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::geography::{Position, check_latitude, check_longitude};
use super::intervals::{OpeningException, OpeningHours};
use super::opening_hours::OpeningStatus;
use super::queries::PharmacyRow;
use crate::error::{ApiError, ApiResult};
use crate::scheduling::ServiceCategory;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pharmacy {
    pub id: Uuid,
    pub name: String,
    pub street: String,
    pub postcode: String,
    pub city: String,
    #[schema(required)]
    pub phone: Option<String>,
    pub lat: f64,
    pub lng: f64,
    /// An IANA time zone name.
    pub timezone: String,
    pub offers_app: bool,
    pub loyalty_enabled: bool,
    pub opening_status: OpeningStatus,
    /// Set only in a search with `lat` and `lng`.
    #[schema(required)]
    pub distance_meters: Option<u32>,
}

impl Pharmacy {
    pub(super) fn from_row(row: PharmacyRow, now: DateTime<Utc>) -> anyhow::Result<Self> {
        Ok(Self {
            opening_status: row.parse_schedule()?.get_status(now),
            id: row.id,
            name: row.name,
            street: row.street,
            postcode: row.postcode,
            city: row.city,
            phone: row.phone,
            lat: row.lat,
            lng: row.lng,
            timezone: row.timezone,
            offers_app: row.offers_app,
            loyalty_enabled: row.loyalty_enabled,
            distance_meters: None,
        })
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PharmacyDetail {
    #[serde(flatten)]
    pharmacy: Pharmacy,
    /// The date at the pharmacy.
    today: NaiveDate,
    /// Empty when the hours are not provided.
    opening_hours: Vec<OpeningHours>,
    /// The current and future exceptions, by date.
    opening_exceptions: Vec<OpeningException>,
}

impl PharmacyDetail {
    pub fn from_row(row: PharmacyRow, now: DateTime<Utc>) -> anyhow::Result<Self> {
        let mut schedule = row.parse_schedule()?;
        let today = schedule.get_local_date(now);
        schedule.exceptions.retain(|exception| exception.end_date >= today);
        Ok(Self {
            pharmacy: Pharmacy::from_row(row, now)?,
            today,
            opening_hours: schedule.week,
            opening_exceptions: schedule.exceptions,
        })
    }
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
pub struct PharmacyFilter {
    /// Each word must be the start of a word of the name, postcode or city.
    #[garde(length(chars, max = 100))]
    #[param(max_length = 100)]
    #[serde(default)]
    pub search: String,
    /// Keeps the pharmacies that are open.
    #[garde(skip)]
    #[serde(default)]
    pub open_now: bool,
    /// Keeps the pharmacies that take part in the loyalty program.
    #[garde(skip)]
    #[serde(default)]
    pub loyalty: bool,
    /// Keeps the pharmacies where a service of this category can be booked.
    #[garde(skip)]
    #[param(inline)]
    pub service: Option<ServiceCategory>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[garde(allow_unvalidated)]
pub struct PositionQuery {
    /// With `lng`, orders the list by distance. The position is not stored.
    #[param(minimum = -90, maximum = 90)]
    lat: Option<f64>,
    #[param(minimum = -180, maximum = 180)]
    lng: Option<f64>,
}

impl PositionQuery {
    pub fn to_position(&self) -> ApiResult<Option<Position>> {
        match (self.lat, self.lng) {
            (None, None) => Ok(None),
            (None, Some(_)) => Err(ApiError::for_field("lat", "is required with lng")),
            (Some(_), None) => Err(ApiError::for_field("lng", "is required with lat")),
            (Some(lat), Some(lng)) => Ok(Some(Position {
                lat: check_latitude(lat).map_err(|message| ApiError::for_field("lat", message))?,
                lng: check_longitude(lng).map_err(|message| ApiError::for_field("lng", message))?,
            })),
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SetFavouritePharmacyRequest {
    #[garde(skip)]
    pub pharmacy_id: Uuid,
}
