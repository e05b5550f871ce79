//! Health probes, metrics, the deletion log and the OpenAPI document.

mod deletion_log;
mod handlers;
pub mod metrics;

use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::deletion_log::log_deletion_request;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::check_liveness))
        .routes(routes!(handlers::check_readiness))
        .route("/openapi.json", get(handlers::get_openapi_document))
}
