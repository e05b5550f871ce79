use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::config::{self, Config};
use crate::http::server::serve_api;
use crate::infra::clock::SystemClock;
use crate::infra::scheduler::Scheduler;
use crate::jobs;
use crate::state::AppState;

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(25);

pub async fn run_command() -> anyhow::Result<()> {
    let config = Config::from_env()?;
    let mailer = config::read_mailer()?;
    let bind_address = config.bind_address;
    let state = AppState::new(config, Arc::new(SystemClock), Arc::new(mailer)).await?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on {bind_address} (ARNICA_BIND_ADDRESS)"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);

    let jobs = jobs::list_workers().into_iter().chain(jobs::list_scheduled_jobs());
    let scheduler = Scheduler::start(&state, jobs).await?;
    let shutdown = CancellationToken::new();
    let server =
        tokio::spawn(serve_api(listener, state.clone(), shutdown.clone().cancelled_owned()));

    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    shutdown.cancel();
    let drain = async {
        server.await??;
        scheduler.stop().await?;
        state.database.close().await;
        Ok(())
    };
    tokio::time::timeout(SHUTDOWN_TIMEOUT, drain)
        .await
        .context("requests or jobs were still running at the shutdown timeout")?
}
