//! The health advice that a pharmacy publishes.

mod events;
mod handlers;
mod models;
mod queries;
mod staff_handlers;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_pharmacy_advice))
        .routes(routes!(handlers::get_advice))
        .routes(routes!(staff_handlers::list_staff_advice))
        .routes(routes!(
            staff_handlers::get_staff_advice,
            staff_handlers::save_advice,
            staff_handlers::delete_advice
        ))
}
