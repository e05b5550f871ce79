//! Concurrent status changes by staff share one transaction and each of its statements.

use std::collections::HashMap;
use std::sync::Arc;

use chrono::{DateTime, Utc};

use super::events;
use super::rows::{self, PrescriptionRow, StaffKey};
use super::status_queries::{self, StaffNames};
use super::status_transitions::{StatusChange, set_staff_status};
use crate::error::{ApiError, ApiResult};
use crate::infra::batch_queue::BatchQueue;
use crate::infra::clock::Clock;
use crate::infra::database::Database;
use crate::infra::transaction::Transaction;
use crate::notifications::{self, NotificationKind};

/// While one batch waits for the disk, the others read and write.
const CONCURRENT_BATCH_COUNT: usize = 3;

pub struct StatusQueue(BatchQueue<StatusChange, ApiResult<PrescriptionRow>>);

impl StatusQueue {
    pub fn start(database: Database, clock: Arc<dyn Clock>) -> Self {
        Self(BatchQueue::start(CONCURRENT_BATCH_COUNT, move |changes| {
            commit_changes(database.clone(), clock.clone(), changes)
        }))
    }

    pub async fn commit_change(&self, change: StatusChange) -> ApiResult<PrescriptionRow> {
        self.0.run_call(change).await?
    }
}

async fn commit_changes(
    database: Database,
    clock: Arc<dyn Clock>,
    changes: Vec<StatusChange>,
) -> ApiResult<Vec<ApiResult<PrescriptionRow>>> {
    database
        .run_transaction(async |transaction| {
            apply_changes(transaction, &changes, clock.now()).await
        })
        .await
}

/// Returns the result of each change. A refused one writes nothing, so the others still commit.
async fn apply_changes(
    transaction: &mut Transaction,
    changes: &[StatusChange],
    now: DateTime<Utc>,
) -> ApiResult<Vec<ApiResult<PrescriptionRow>>> {
    let keys = changes.iter().map(StatusChange::get_key).collect();
    let mut rows = rows::find_staff_prescriptions(transaction, keys).await?;
    let staff_names = load_names_if_needed(transaction, changes, &rows).await?;

    let mut results = Vec::new();
    let mut notification_targets = Vec::new();
    for change in changes {
        let Some(row) = rows.get_mut(&change.get_key()) else {
            results.push(Err(ApiError::NotFound));
            continue;
        };
        let has_changed = set_staff_status(row, change, &staff_names, now);
        if let Ok(true) = has_changed {
            events::queue_status_event(transaction, row)?;
            notification_targets.push((row.owner_id, row.id));
        }
        results.push(has_changed.map(|_| row.clone()).map_err(ApiError::from));
    }

    let changed_rows = Vec::from_iter(rows.values().filter(|row| row.status != row.initial_status));
    status_queries::update_statuses(transaction, &changed_rows).await?;
    let kind = NotificationKind::PrescriptionStatus;
    notifications::notify_users(transaction, kind, &notification_targets, now).await?;
    Ok(results)
}

/// A row already has its handler's name, so names are needed only if a handler changes.
async fn load_names_if_needed(
    transaction: &mut Transaction,
    changes: &[StatusChange],
    rows: &HashMap<StaffKey, PrescriptionRow>,
) -> sqlx::Result<StaffNames> {
    let replaces_handler = |change: &StatusChange| {
        rows.get(&change.get_key())
            .is_some_and(|row| row.handler_id != Some(change.pharmacist.user_id))
    };
    if !changes.iter().any(replaces_handler) {
        return Ok(StaffNames::new());
    }
    let user_ids = Vec::from_iter(changes.iter().map(|change| change.pharmacist.user_id));
    status_queries::load_staff_names(transaction, &user_ids).await
}
