use std::ops::{Deref, DerefMut};

use serde::Serialize;
use sqlx::pool::PoolConnection;
use sqlx::{Executor, MySql, MySqlConnection};

use super::database::Database;
use super::event_bus::{Event, Room};
use crate::error::{ApiError, ApiResult};

const DEADLOCK_SQLSTATE: &str = "40001";

/// An open transaction, from `Database::run_transaction`. Query functions accept it as their
/// `&mut MySqlConnection`.
// SQLx's own `begin` is not cancel-safe: it can return a connection to the pool in a transaction.
pub struct Transaction {
    connection: PoolConnection<MySql>,
    is_open: bool,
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

    pub(super) async fn begin(connection: PoolConnection<MySql>) -> sqlx::Result<Self> {
        let mut transaction =
            Self { connection, is_open: true, events: Vec::new(), wakes_workers: false };
        transaction.connection.execute("BEGIN").await?;
        Ok(transaction)
    }

    pub(super) async fn commit(mut self, database: &Database) -> sqlx::Result<()> {
        self.connection.execute("COMMIT").await?;
        self.is_open = false;
        for event in self.events.drain(..) {
            database.event_bus.publish_event(event);
        }
        if self.wakes_workers {
            database.worker_signal.send_replace(());
        }
        Ok(())
    }

    pub(super) async fn roll_back(mut self) -> sqlx::Result<()> {
        self.connection.execute("ROLLBACK").await?;
        self.is_open = false;
        Ok(())
    }
}

impl Drop for Transaction {
    fn drop(&mut self) {
        // After a cancellation or a panic, closing the connection makes MySQL roll back.
        if self.is_open {
            self.connection.close_on_drop();
        }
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

pub(super) fn is_deadlock(error: &ApiError) -> bool {
    let ApiError::Internal(cause) = error else {
        return false;
    };
    cause
        .downcast_ref()
        .and_then(sqlx::Error::as_database_error)
        .is_some_and(|error| error.code().as_deref() == Some(DEADLOCK_SQLSTATE))
}
