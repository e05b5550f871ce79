use std::ops::{Deref, DerefMut};

use scopeguard::ScopeGuard;
use serde::Serialize;
use sqlx::{Executor, MySqlConnection};

use super::connection_pool::PooledConnection;
use super::database::Database;
use super::event_bus::{Event, Room};
use crate::error::{ApiError, ApiResult};

const DEADLOCK_SQLSTATE: &str = "40001";

/// A concurrent transaction changed a row after this one read it. `run_transaction` starts again.
#[derive(Debug, thiserror::Error)]
#[error("a row changed between its read and its guarded update")]
pub struct StaleRead;

/// An open transaction, from `Database::run_transaction`. Query functions accept it as their
/// `&mut MySqlConnection`.
pub struct Transaction {
    /// After a cancellation or a panic, the guard closes the connection and MySQL rolls back.
    connection: ScopeGuard<PooledConnection, fn(PooledConnection)>,
    events: Vec<Event>,
    wakes_workers: bool,
}

impl Transaction {
    /// Publishes `payload` to `rooms` once the transaction has committed.
    pub fn queue_event(
        &mut self,
        rooms: impl Into<Vec<Room>>,
        payload: &impl Serialize,
    ) -> ApiResult<()> {
        self.events.push(Event::new(rooms.into(), payload)?);
        Ok(())
    }

    /// Runs the jobs of `jobs::list_workers` once the transaction has committed.
    pub fn wake_workers_on_commit(&mut self) {
        self.wakes_workers = true;
    }

    /// `connection` must have `CommitMode::Explicit`.
    pub(super) fn new(connection: PooledConnection) -> Self {
        Self {
            connection: scopeguard::guard(connection, PooledConnection::discard),
            events: Vec::new(),
            wakes_workers: false,
        }
    }

    pub(super) async fn commit(mut self, database: &Database) -> sqlx::Result<()> {
        self.connection.execute("COMMIT").await?;
        ScopeGuard::into_inner(self.connection);
        for event in self.events {
            database.event_bus.publish_event(event);
        }
        if self.wakes_workers {
            database.worker_signal.send_replace(());
        }
        Ok(())
    }

    pub(super) async fn roll_back(mut self) -> sqlx::Result<()> {
        self.connection.execute("ROLLBACK").await?;
        ScopeGuard::into_inner(self.connection);
        Ok(())
    }
}

impl Deref for Transaction {
    type Target = MySqlConnection;

    fn deref(&self) -> &MySqlConnection {
        &self.connection
    }
}

impl DerefMut for Transaction {
    fn deref_mut(&mut self) -> &mut MySqlConnection {
        &mut self.connection
    }
}

pub(super) fn is_retryable(error: &ApiError) -> bool {
    matches!(error, ApiError::Internal(cause) if cause.is::<StaleRead>() || is_deadlock(cause))
}

fn is_deadlock(error: &anyhow::Error) -> bool {
    error
        .downcast_ref()
        .and_then(sqlx::Error::as_database_error)
        .is_some_and(|error| error.code().as_deref() == Some(DEADLOCK_SQLSTATE))
}
