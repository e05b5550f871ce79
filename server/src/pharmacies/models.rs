use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pharmacy {
    pub id: Uuid,
    pub name: String,
    pub street: String,
    pub postcode: String,
    pub city: String,
    pub phone: String,
    pub lat: f64,
    pub lng: f64,
    /// An IANA time zone name.
    pub timezone: String,
    pub offers_app: bool,
    pub loyalty_enabled: bool,
}

#[derive(Deserialize, IntoParams, Validate)]
pub struct PharmacyFilter {
    /// Words of the name, street, postcode or city.
    #[garde(length(chars, max = 100))]
    #[param(max_length = 100)]
    #[serde(default)]
    pub search: String,
}
