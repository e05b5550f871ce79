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

/// Runs a request in its own task, because hyper cancels a handler when its client disconnects.
/// That could fall between a commit and the publication of its events, or leave an unread MySQL
/// response that the connection's next request would take for its own.
pub async fn detach_request(request: Request, next: Next) -> Response {
    tokio::spawn(next.run(request))
        .await
        .unwrap_or_else(|error| ApiError::Internal(error.into()).into_response())
}

#[cfg(test)]
mod tests {
    use axum::Router;
    use axum::body::Body;
    use axum::middleware::from_fn;
    use axum::routing::get;
    use futures_util::FutureExt;
    use hyper::service::Service;
    use hyper_util::service::TowerToHyperService;
    use tokio::sync::mpsc;

    use super::*;

    #[tokio::test]
    async fn read_request_finishes_after_its_cancellation() {
        let (sender, mut receiver) = mpsc::unbounded_channel();
        let handler = async move || {
            tokio::task::yield_now().await;
            sender.send(()).unwrap();
        };
        let router: Router = Router::new().route("/", get(handler)).layer(from_fn(detach_request));

        TowerToHyperService::new(router).call(Request::new(Body::empty())).now_or_never();

        assert_eq!(receiver.recv().await, Some(()));
    }
}
