use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::middleware::from_fn;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::config::{self, Config};
use crate::http::detach_request;
use crate::http::listener::HttpServer;
use crate::http::server::build_service;
use crate::infra::clock::SystemClock;
use crate::infra::scheduler::Scheduler;
use crate::jobs;
use crate::operations::metrics;
use crate::state::AppState;

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(25);
const UPKEEP_INTERVAL: Duration = Duration::from_secs(10);

pub async fn run_command() -> anyhow::Result<()> {
    let config = Config::from_env()?;
    let mailer = config::read_mailer()?;
    let tls_acceptor = config::read_tls_acceptor(&config)?;
    let metrics_address = config::read_metrics_address()?;
    let bind_address = config.bind_address;
    let state = AppState::new(config, Arc::new(SystemClock), Arc::new(mailer)).await?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on {bind_address} (ARNICA_BIND_ADDRESS)"))?;
    let scheme = if tls_acceptor.is_some() { "https" } else { "http" };
    tracing::info!("listening on {scheme}://{}", listener.local_addr()?);
    if let Some(address) = metrics_address {
        start_metrics_server(address, state.clone()).await?;
    }
    let upkeep_state = state.clone();
    spawn_upkeep(move || upkeep_state.rate_limits.remove_idle_keys());

    let jobs = jobs::list_workers().into_iter().chain(jobs::list_scheduled_jobs());
    let scheduler = Scheduler::start(&state, jobs).await?;
    let shutdown = CancellationToken::new();
    let server = HttpServer {
        router: build_service(state.clone()),
        tls_acceptor,
        header_timeout: state.limits.header_timeout,
        shutdown: shutdown.clone(),
    };
    let server = tokio::spawn(server.accept_connections(listener));

    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    shutdown.cancel();
    let drain = async {
        server.await?;
        scheduler.stop().await?;
        state.database.close().await;
        Ok(())
    };
    tokio::time::timeout(SHUTDOWN_TIMEOUT, drain)
        .await
        .context("requests were still running at the shutdown timeout")?
}

async fn start_metrics_server(address: SocketAddr, state: AppState) -> anyhow::Result<()> {
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {address} (ARNICA_METRICS_ADDRESS)"))?;
    let recorder = metrics::install_recorder()?;
    tracing::info!("metrics on http://{}", listener.local_addr()?);

    let router =
        metrics::build_metrics_router(state, recorder.clone()).layer(from_fn(detach_request));
    tokio::spawn(axum::serve(listener, router).into_future());
    spawn_upkeep(move || recorder.run_upkeep());
    Ok(())
}

/// Repeats in-memory housekeeping. It is not a `Job`, because every instance must run it.
fn spawn_upkeep(task: impl Fn() + Send + 'static) {
    tokio::spawn(async move {
        loop {
            tokio::time::sleep(UPKEEP_INTERVAL).await;
            task();
        }
    });
}
