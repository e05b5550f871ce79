use std::time::Instant;

use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use tracing::Instrument;
use uuid::Uuid;

use crate::error::ApiError;

/// Logs the route pattern rather than the URI, whose query string can hold a patient's name.
pub async fn log_request(request: Request, next: Next) -> Response {
    let request_id = Uuid::now_v7().to_string();
    let matched_path = request.extensions().get::<MatchedPath>().cloned();
    let route = matched_path.as_ref().map_or("unmatched", MatchedPath::as_str);
    let span = tracing::info_span!("request", id = %request_id, method = %request.method(), route);
    let start_time = Instant::now();

    let response = next.run(request).instrument(span.clone()).await;

    let status = response.status().as_u16();
    let duration = start_time.elapsed();
    tracing::info!(parent: &span, status, ?duration);
    let labels = [("route", route.to_owned()), ("status", status.to_string())];
    metrics::histogram!("arnica_http_request_duration_seconds", &labels).record(duration);
    ([("x-request-id", request_id)], response).into_response()
}

/// Runs a mutating request in its own task. hyper cancels a handler when its client disconnects,
/// which could fall between a commit and the publication of its events.
pub async fn detach_mutation(request: Request, next: Next) -> Response {
    if request.method().is_safe() {
        return next.run(request).await;
    }
    tokio::spawn(next.run(request).in_current_span())
        .await
        .unwrap_or_else(|error| ApiError::Internal(error.into()).into_response())
}
