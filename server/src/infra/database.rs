//! The MySQL pool, and what a commit notifies.

use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use parking_lot::Mutex;
use sqlx::migrate::MigrateDatabase;
use sqlx::mysql::{MySqlConnectOptions, MySqlPoolOptions};
use sqlx::pool::PoolConnection;
use sqlx::{ConnectOptions, Connection, Executor, MySql, MySqlPool};
use tokio::sync::watch;

use super::event_bus::EventBus;
use super::transaction::{Transaction, is_deadlock};
use crate::error::{ApiError, ApiResult};

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);
/// A connection that was idle this long is pinged first, since MySQL may have restarted meanwhile.
const IDLE_PING_THRESHOLD: Duration = Duration::from_secs(1);
const MAX_TRANSACTION_ATTEMPTS: u32 = 4;

#[derive(Clone)]
pub struct Database {
    pub(super) pool: MySqlPool,
    /// Carries a request's connection from the session check to the handler. Each return to the
    /// pool costs a round trip.
    retained_connection: Arc<Mutex<Option<PoolConnection<MySql>>>>,
    pub event_bus: EventBus,
    pub(super) worker_signal: watch::Sender<()>,
}

impl Database {
    pub async fn connect(
        options: MySqlConnectOptions,
        pool_size: NonZeroU32,
    ) -> anyhow::Result<Self> {
        // The pool would retry a refused connection until its timeout and then hide the cause.
        let connection = options.connect().await.with_context(|| describe_failure(&options))?;
        connection.close().await?;

        let pool = MySqlPoolOptions::new()
            .max_connections(pool_size.get())
            .acquire_timeout(ACQUIRE_TIMEOUT)
            .test_before_acquire(false)
            .before_acquire(|connection, metadata| {
                Box::pin(async move {
                    Ok(metadata.idle_for < IDLE_PING_THRESHOLD || connection.ping().await.is_ok())
                })
            })
            .after_connect(|connection, _| {
                Box::pin(async move {
                    connection
                        .execute("SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED")
                        .await?;
                    Ok(())
                })
            })
            .connect_lazy_with(options);
        Ok(Self {
            pool,
            retained_connection: Arc::default(),
            event_bus: EventBus::default(),
            worker_signal: watch::Sender::new(()),
        })
    }

    /// Returns a connection. Drop it before slow work and before `run_transaction`, so that a
    /// request never waits for a second connection while it holds one.
    pub async fn acquire(&self) -> sqlx::Result<PoolConnection<MySql>> {
        let retained_connection = self.retained_connection.lock().take();
        match retained_connection {
            Some(connection) => Ok(connection),
            None => self.pool.acquire().await,
        }
    }

    /// Commits what `operation` did if it returns `Ok`, and rolls it back otherwise.
    ///
    /// `operation` runs again after a deadlock, so all its effects must go through the transaction.
    pub async fn run_transaction<T>(
        &self,
        operation: impl AsyncFnOnce(&mut Transaction) -> ApiResult<T> + Clone,
    ) -> ApiResult<T> {
        let mut attempt_count = 1;
        loop {
            let mut transaction = Transaction::begin(self.acquire().await?).await?;
            match operation.clone()(&mut transaction).await {
                Ok(value) => {
                    transaction.commit(self).await?;
                    return Ok(value);
                }
                Err(error) => {
                    transaction.roll_back().await?;
                    if !is_deadlock(&error) || attempt_count == MAX_TRANSACTION_ATTEMPTS {
                        return Err(error);
                    }
                }
            }
            attempt_count += 1;
        }
    }

    /// Waits for the connections in use and closes the pool.
    pub async fn close(&self) {
        self.pool.close().await;
    }

    pub(crate) fn create_request_handle(&self) -> Self {
        Self { retained_connection: Arc::default(), ..self.clone() }
    }

    /// Keeps `connection` for the next `acquire` on this request's handle.
    pub(crate) fn retain_connection(&self, connection: PoolConnection<MySql>) {
        *self.retained_connection.lock() = Some(connection);
    }

    pub(crate) fn release_connection(&self) {
        *self.retained_connection.lock() = None;
    }
}

/// Creates the database if it is missing and applies the pending migrations.
pub async fn run_migrations(options: &MySqlConnectOptions) -> anyhow::Result<()> {
    let url = options.to_url_lossy();
    let exists =
        MySql::database_exists(url.as_str()).await.with_context(|| describe_failure(options))?;
    if !exists {
        MySql::create_database(url.as_str()).await?;
    }
    let mut connection = options.connect().await?;
    sqlx::migrate!().run(&mut connection).await?;
    Ok(connection.close().await?)
}

fn describe_failure(options: &MySqlConnectOptions) -> String {
    format!(
        "cannot connect to MySQL at {}:{} (DATABASE_URL)",
        options.get_host(),
        options.get_port()
    )
}

/// Maps the result of an `INSERT` to whether it added the row: `false` on a duplicate key.
pub fn check_inserted<T>(result: sqlx::Result<T>) -> sqlx::Result<bool> {
    match result {
        Ok(_) => Ok(true),
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => Ok(false),
        Err(error) => Err(error),
    }
}

fn is_outage(error: &sqlx::mysql::MySqlDatabaseError) -> bool {
    // Too many connections, shutdown in progress, query interrupted, connection killed (MariaDB).
    matches!(error.number(), 1040 | 1053 | 1317 | 1927)
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => {
                Self::Unavailable(error.into())
            }
            sqlx::Error::Database(cause) if is_outage(cause.downcast_ref()) => {
                Self::Unavailable(anyhow!("{cause}"))
            }
            // MySQL's message quotes the duplicate value, which must stay out of the logs.
            sqlx::Error::Database(cause) if cause.is_unique_violation() => {
                Self::Internal(anyhow!("a statement violated a unique key"))
            }
            _ => Self::Internal(error.into()),
        }
    }
}
