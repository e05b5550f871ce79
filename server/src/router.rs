//! The routes of every feature.

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::default()
        .merge(crate::account::router())
        .merge(crate::advice::router())
        .merge(crate::appointments::router())
        .merge(crate::auth::router())
        .merge(crate::codes::router())
        .merge(crate::health_records::router())
        .merge(crate::home::router())
        .merge(crate::loyalty::router())
        .merge(crate::messaging::router())
        .merge(crate::notifications::router())
        .merge(crate::operations::router())
        .merge(crate::pharmacies::router())
        .merge(crate::prescriptions::router())
        .merge(crate::products::router())
        .merge(crate::profiles::router())
        .merge(crate::realtime::router())
        .merge(crate::reservations::router())
        .merge(crate::scheduling::router())
        .merge(crate::sharing::router())
}
