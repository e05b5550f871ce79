//! Health probes and the OpenAPI document.

mod handlers;
pub mod metrics;

use axum::routing::get;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::check_liveness))
        .routes(routes!(handlers::check_readiness))
        .route("/openapi.json", get(handlers::get_openapi_document))
}
