//! Prometheus metrics, which are served on their own loopback port.

use axum::Router;
use axum::routing::get;
use metrics::gauge;
use metrics_exporter_prometheus::{PrometheusBuilder, PrometheusHandle};

use crate::account::count_overdue_erasures;
use crate::error::ApiResult;
use crate::state::AppState;

const DURATION_BUCKETS_SECONDS: &[f64] = &[0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1.0, 5.0];

pub fn install_recorder() -> anyhow::Result<PrometheusHandle> {
    Ok(PrometheusBuilder::new().set_buckets(DURATION_BUCKETS_SECONDS)?.install_recorder()?)
}

pub fn build_metrics_router(state: AppState, recorder: PrometheusHandle) -> Router {
    let render_metrics = async move || {
        let is_database_up = update_backlog_gauges(&state).await.is_ok();
        gauge!("arnica_database_up").set(u8::from(is_database_up));
        recorder.render()
    };
    Router::new().route("/metrics", get(render_metrics))
}

async fn update_backlog_gauges(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    let mut connection = state.database.acquire().await?;

    let oldest_email_time =
        sqlx::query_scalar!("SELECT created_at FROM email_outbox ORDER BY created_at LIMIT 1")
            .fetch_optional(&mut *connection)
            .await?;
    let outbox_age = now - oldest_email_time.unwrap_or(now);
    gauge!("arnica_email_outbox_age_seconds").set(outbox_age.as_seconds_f64());

    let overdue_count = count_overdue_erasures(&mut connection, now).await?;
    gauge!("arnica_overdue_erasures").set(overdue_count as f64);
    Ok(())
}
