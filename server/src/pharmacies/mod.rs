//! The network's directory.

mod errors;
mod handlers;
mod import;
mod models;
mod queries;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::errors::PharmacyError;
pub use self::import::import_pharmacies;
pub use self::models::Pharmacy;
pub use self::queries::{check_offers_app, find_pharmacy, find_pharmacy_by_external_id};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::search_pharmacies))
        .routes(routes!(handlers::get_pharmacy))
}
