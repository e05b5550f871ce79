//! Wraps the routes in the shared layers.

use std::time::Duration;

use anyhow::anyhow;
use axum::Router;
use axum::http::HeaderValue;
use axum::http::header::{CACHE_CONTROL, X_CONTENT_TYPE_OPTIONS};
use axum::middleware::{from_fn, from_fn_with_state};
use axum::response::IntoResponse;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::cors::{AllowHeaders, AllowMethods, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;

use super::middleware::{detach_request, log_request};
use super::rate_limits::limit_auth_requests;
use crate::error::ApiError;
use crate::router::build_router;
use crate::state::AppState;

const CORS_MAX_AGE: Duration = Duration::from_secs(3600);

pub fn build_service(state: AppState) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(state.allowed_origins.clone())
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .max_age(CORS_MAX_AGE);
    let set_default_header =
        |name, value| SetResponseHeaderLayer::if_not_present(name, HeaderValue::from_static(value));
    let handle_panic = |_| ApiError::Internal(anyhow!("the handler panicked")).into_response();

    Router::from(build_router())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer((
            from_fn(detach_request),
            from_fn(log_request),
            cors,
            set_default_header(CACHE_CONTROL, "no-store"),
            set_default_header(X_CONTENT_TYPE_OPTIONS, "nosniff"),
            CatchPanicLayer::custom(handle_panic),
            from_fn_with_state(state.clone(), limit_auth_requests),
        ))
        .with_state(state)
}
