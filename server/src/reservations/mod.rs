//! Products that a patient reserves and collects at the pharmacy.

mod account_deletion;
mod creation;
mod errors;
mod events;
mod expiry;
mod handlers;
mod line_queries;
mod models;
mod preparation_timeout;
mod queries;
mod staff_handlers;
mod status;
mod status_transitions;
mod views;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::account_deletion::release_account_reservations;
pub use self::errors::ReservationError;
pub use self::expiry::{expire_reservations, send_pickup_reminders};
pub use self::line_queries::count_reserved_units;
pub use self::models::Reservation;
pub use self::preparation_timeout::cancel_unprepared_reservations;
pub use self::status_transitions::check_open;
pub use self::views::list_ready_reservations;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_reservations, handlers::create_reservation))
        .routes(routes!(handlers::get_reservation))
        .routes(routes!(handlers::cancel_reservation))
        .routes(routes!(staff_handlers::list_staff_reservations))
        .routes(routes!(staff_handlers::count_staff_reservations))
        .routes(routes!(staff_handlers::get_staff_reservation))
        .routes(routes!(staff_handlers::update_reservation_status))
}
