use std::time::Duration;

use axum::extract::Request;
use axum::middleware::Next;
use axum::response::Response;

/// Above the time that one password hash and one small transaction take.
const MIN_RESPONSE_TIME: Duration = Duration::from_millis(100);

/// Delays a fast response, so that its timing does not show the extra work for a known address.
pub async fn pad_response_time(request: Request, next: Next) -> Response {
    let (response, ()) = tokio::join!(next.run(request), tokio::time::sleep(MIN_RESPONSE_TIME));
    response
}
