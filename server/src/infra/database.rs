//! The MySQL pools, and what a commit notifies.

use std::num::NonZeroU32;

use anyhow::{Context, anyhow};
use sqlx::migrate::MigrateDatabase;
use sqlx::mysql::MySqlConnectOptions;
use sqlx::{ConnectOptions, Connection, MySql};
use tokio::sync::watch;

use super::connection_pool::{CommitMode, ConnectionPool, PoolSettings, PooledConnection};
use super::event_bus::EventBus;
use super::transaction::{Transaction, is_retryable};
use crate::error::{ApiError, ApiResult};

const POOL_COUNT: NonZeroU32 = NonZeroU32::new(2).unwrap();
const MAX_TRANSACTION_ATTEMPTS: u32 = 4;

#[derive(Clone)]
pub struct Database {
    pub(super) statement_pool: ConnectionPool,
    /// Separate, so that transactions which wait for a lock or the disk delay no read.
    transaction_pool: ConnectionPool,
    pub event_bus: EventBus,
    pub(super) worker_signal: watch::Sender<()>,
}

impl Database {
    pub async fn connect(settings: PoolSettings) -> anyhow::Result<Self> {
        let settings = PoolSettings { size: settings.size.div_ceil(POOL_COUNT), ..settings };
        let statement_pool = ConnectionPool::new(settings.clone(), CommitMode::Automatic);
        statement_pool
            .acquire()
            .await
            .with_context(|| describe_failure(&settings.connect_options))?;
        Ok(Self {
            statement_pool,
            transaction_pool: ConnectionPool::new(settings, CommitMode::Explicit),
            event_bus: EventBus::default(),
            worker_signal: watch::Sender::new(()),
        })
    }

    /// Returns a connection. Drop it before slow work and before `run_transaction`, so that a
    /// request never waits for a second connection while it holds one.
    pub async fn acquire(&self) -> sqlx::Result<PooledConnection> {
        self.statement_pool.acquire().await
    }

    /// Commits what `operation` did if it returns `Ok`, and rolls it back otherwise.
    ///
    /// `operation` runs again after a deadlock or a `StaleRead`, so all its effects must go through
    /// the transaction.
    pub async fn run_transaction<T>(
        &self,
        operation: impl AsyncFnOnce(&mut Transaction) -> ApiResult<T> + Clone,
    ) -> ApiResult<T> {
        let mut attempt_count = 1;
        loop {
            let mut transaction = Transaction::new(self.transaction_pool.acquire().await?);
            match operation.clone()(&mut transaction).await {
                Ok(value) => {
                    transaction.commit(self).await?;
                    return Ok(value);
                }
                Err(error) => {
                    transaction.roll_back().await?;
                    if !is_retryable(&error) || attempt_count == MAX_TRANSACTION_ATTEMPTS {
                        return Err(error);
                    }
                }
            }
            attempt_count += 1;
        }
    }

    /// Runs `operation` in one transaction for each item. A failure does not stop the later items,
    /// and the first failure is returned.
    pub async fn run_transaction_per_item<Item>(
        &self,
        items: Vec<Item>,
        operation: impl AsyncFnOnce(&mut Transaction, &Item) -> ApiResult<()> + Copy,
    ) -> ApiResult<()> {
        let mut result = Ok(());
        for item in items {
            let item = &item;
            let item_result = self
                .run_transaction(async move |transaction| operation(transaction, item).await)
                .await;
            result = result.and(item_result);
        }
        result
    }

    pub async fn close(&self) {
        self.statement_pool.close().await;
        self.transaction_pool.close().await;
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
