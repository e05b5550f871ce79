//! The network's directory, its opening hours and each patient's favourite.

mod errors;
mod events;
mod exception_rules;
mod favourite_handlers;
mod favourite_queries;
mod geography;
mod handlers;
mod import;
mod intervals;
mod models;
mod open_filter;
mod open_windows;
mod opening_hours;
mod phone;
mod pins;
mod queries;
mod search;
mod search_criteria;
mod search_index;
mod staff_handlers;
mod staff_models;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::errors::PharmacyError;
pub use self::events::{ROOM_KIND, authorize_room, list_directory_rooms};
pub use self::favourite_queries::find_favourite_pharmacy;
pub use self::import::PharmacyImporter;
pub use self::intervals::{OpeningInterval, TimeOfDay};
pub use self::models::Pharmacy;
pub use self::opening_hours::{OpeningState, Schedule, get_weekday};
pub use self::queries::{
    check_offers_app, find_pharmacy_by_external_id, get_pharmacy, get_schedule,
};
pub use self::staff_models::validate_day;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::search_pharmacies))
        .routes(routes!(handlers::list_pharmacy_pins))
        .routes(routes!(handlers::get_pharmacy))
        .routes(routes!(
            favourite_handlers::set_favourite_pharmacy,
            favourite_handlers::clear_favourite_pharmacy
        ))
        .routes(routes!(staff_handlers::get_staff_pharmacy, staff_handlers::update_staff_pharmacy))
        .routes(routes!(
            staff_handlers::save_opening_exception,
            staff_handlers::delete_opening_exception
        ))
}
