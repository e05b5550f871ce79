//! Runs background jobs. Each job has one task and a database lock, so its runs never overlap.

use std::time::{Duration, Instant};

use chrono::{DateTime, Utc};
use futures_util::future::BoxFuture;
use tokio::sync::watch;
use tokio::task::JoinSet;
use tokio_cron_scheduler::JobScheduler;
use tokio_util::sync::CancellationToken;

use super::job_locks::JobLocks;
use crate::error::ApiResult;
use crate::state::AppState;

/// Workers also poll, for retries and for rows that another process queued.
const WORKER_POLL_INTERVAL: Duration = Duration::from_secs(5);
const STOP_TIMEOUT: Duration = Duration::from_secs(3);

type JobFunction =
    Box<dyn Fn(AppState, DateTime<Utc>) -> BoxFuture<'static, ApiResult<()>> + Send + Sync>;

/// An idempotent `async fn(AppState, now)` that does all the work due at `now`.
pub struct Job {
    name: &'static str,
    trigger: Trigger,
    function: JobFunction,
}

enum Trigger {
    Commit,
    Schedule(&'static str),
}

impl Job {
    /// Runs `function` after each commit that called `wake_workers_on_commit`.
    pub fn on_commit<Run>(
        function: impl Fn(AppState, DateTime<Utc>) -> Run + Send + Sync + 'static,
    ) -> Self
    where
        Run: Future<Output = ApiResult<()>> + Send + 'static,
    {
        Self {
            name: std::any::type_name_of_val(&function),
            trigger: Trigger::Commit,
            function: Box::new(move |state, now| Box::pin(function(state, now))),
        }
    }

    pub fn on_schedule<Run>(
        cron_expression: &'static str,
        function: impl Fn(AppState, DateTime<Utc>) -> Run + Send + Sync + 'static,
    ) -> Self
    where
        Run: Future<Output = ApiResult<()>> + Send + 'static,
    {
        Self { trigger: Trigger::Schedule(cron_expression), ..Self::on_commit(function) }
    }
}

pub struct Scheduler {
    cron: JobScheduler,
    tasks: JoinSet<()>,
    shutdown: CancellationToken,
}

impl Scheduler {
    pub async fn start(
        state: &AppState,
        jobs: impl IntoIterator<Item = Job>,
    ) -> anyhow::Result<Self> {
        let cron = JobScheduler::new().await?;
        let locks = JobLocks::new(&state.database);
        let mut tasks = JoinSet::new();
        let shutdown = CancellationToken::new();

        let worker_signal = state.database.worker_signal.clone();
        let wake_workers = move |_, _| worker_signal.send_replace(());
        cron.add(tokio_cron_scheduler::Job::new_repeated(WORKER_POLL_INTERVAL, wake_workers)?)
            .await?;

        for job in jobs {
            let signal = match job.trigger {
                Trigger::Commit => state.database.worker_signal.subscribe(),
                Trigger::Schedule(cron_expression) => {
                    let (sender, receiver) = watch::channel(());
                    let wake_job = move |_, _| sender.send_replace(());
                    cron.add(tokio_cron_scheduler::Job::new(cron_expression, wake_job)?).await?;
                    receiver
                }
            };
            tasks.spawn(run_job_loop(job, state.clone(), locks.clone(), signal, shutdown.clone()));
        }
        cron.start().await?;
        Ok(Self { cron, tasks, shutdown })
    }

    /// Starts no further run and waits for those in progress, for at most `STOP_TIMEOUT`. A job
    /// that the exit interrupts catches up in its next run, so a backlog does not delay a restart.
    pub async fn stop(mut self) -> anyhow::Result<()> {
        self.shutdown.cancel();
        self.cron.shutdown().await?;
        if tokio::time::timeout(STOP_TIMEOUT, self.tasks.join_all()).await.is_err() {
            tracing::warn!("a job is still running and will be interrupted");
        }
        Ok(())
    }
}

async fn run_job_loop(
    job: Job,
    state: AppState,
    locks: JobLocks,
    mut signal: watch::Receiver<()>,
    shutdown: CancellationToken,
) {
    while let Some(Ok(())) = shutdown.run_until_cancelled(signal.changed()).await {
        if let Err(error) = run_job(&job, &state, &locks).await {
            tracing::error!(job = job.name, "job failed: {error:#}");
            metrics::counter!("arnica_job_failures_total", "job" => job.name).increment(1);
        }
    }
}

/// Skips the run while another instance is running the same job.
async fn run_job(job: &Job, state: &AppState, locks: &JobLocks) -> ApiResult<()> {
    if !locks.try_acquire(job.name).await? {
        return Ok(());
    }
    let start_time = Instant::now();
    // A task per run keeps the loop alive when the job panics.
    let result = tokio::spawn((job.function)(state.clone(), state.clock.now())).await;
    metrics::gauge!("arnica_job_duration_seconds", "job" => job.name).set(start_time.elapsed());
    locks.release_lock(job.name).await?;
    result.map_err(anyhow::Error::from)?
}
