//! Last write wins, for every type of record and for deletions.

use chrono::{DateTime, SubsecRound, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::events::HealthRecordEvent;
use super::fields::HealthRecordContent;
use super::models::{HealthCategory, HealthEditResult, HealthRecord};
use super::{HealthRecordError, dose_queries, queries};
use crate::error::{ApiError, ApiResult};
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;
use crate::state::AppState;
use crate::{account, profiles, sharing};

pub const MAX_RECORDS: i64 = 20_000;

pub struct Edit {
    pub owner_id: Uuid,
    pub category: HealthCategory,
    pub record_id: Uuid,
    /// `None` in a deletion.
    pub profile_id: Option<Uuid>,
    pub content: HealthRecordContent,
    pub updated_at: DateTime<Utc>,
}

/// Stores `edit` unless the record has a version that is at least as recent.
pub async fn apply_edit(
    transaction: &mut Transaction,
    state: &AppState,
    edit: &Edit,
) -> ApiResult<HealthEditResult> {
    let Edit { owner_id, category, record_id, .. } = *edit;
    if edit.updated_at < DateTime::UNIX_EPOCH {
        return Err(ApiError::for_field("updatedAt", "must not be before 1970"));
    }
    // The lock also makes revisions commit in order, so that a reader of changes skips none.
    account::lock_user(transaction, owner_id).await?;
    let stored_record =
        queries::find_record(transaction, &state.cipher, owner_id, category, record_id).await?;
    let profile_id = resolve_profile_id(transaction, edit, stored_record.as_ref()).await?;

    let requested_at = edit.updated_at.trunc_subsecs(6);
    let clamped_at = find_clamped_time(transaction, edit).await?;
    let updated_at = clamped_at.unwrap_or(requested_at.min(state.clock.now()));

    let stored_content = match stored_record {
        Some(record) if record.updated_at >= updated_at => {
            return Ok(HealthEditResult { is_superseded: record.content != edit.content, record });
        }
        stored_record => stored_record.map(|record| record.content),
    };
    check_record_limit(transaction, edit, stored_content.as_ref()).await?;

    let revision = queries::increment_revision(transaction, owner_id).await?;
    let content = edit.content.clone();
    let record = HealthRecord { id: record_id, profile_id, revision, updated_at, content };
    if stored_content.is_some() {
        queries::update_record(transaction, &state.cipher, &record).await?;
    } else {
        queries::insert_record(transaction, &state.cipher, owner_id, category, &record).await?;
    }
    if category == HealthCategory::Treatments && edit.content == HealthRecordContent::Tombstone {
        dose_queries::delete_treatment_logs(transaction, record_id).await?;
    }
    if clamped_at.is_none() && updated_at < requested_at {
        insert_clamped_time(transaction, edit, updated_at).await?;
    }

    transaction.queue_event([Room::for_user(owner_id)], &HealthRecordEvent::Updated)?;
    sharing::queue_record_change_events(transaction, profile_id, category).await?;
    Ok(HealthEditResult { is_superseded: false, record })
}

/// A record stays with the profile that it was created for.
async fn resolve_profile_id(
    connection: &mut MySqlConnection,
    edit: &Edit,
    stored_record: Option<&HealthRecord>,
) -> ApiResult<Uuid> {
    let stored_profile_id = stored_record.map(|record| record.profile_id);
    let profile_id = edit.profile_id.or(stored_profile_id).ok_or(ApiError::NotFound)?;
    profiles::lock_owned_profile(connection, edit.owner_id, profile_id).await?;
    if stored_profile_id.is_some_and(|stored_id| stored_id != profile_id) {
        return Err(ApiError::for_field("profileId", "cannot be changed"));
    }
    Ok(profile_id)
}

async fn check_record_limit(
    connection: &mut MySqlConnection,
    edit: &Edit,
    stored_content: Option<&HealthRecordContent>,
) -> ApiResult<()> {
    let is_tombstone = |content: &HealthRecordContent| *content == HealthRecordContent::Tombstone;
    let adds_record = stored_content.is_none_or(is_tombstone) && !is_tombstone(&edit.content);
    if adds_record && queries::count_records(connection, edit.owner_id).await? >= MAX_RECORDS {
        return Err(HealthRecordError::TooManyRecords.into());
    }
    Ok(())
}

/// Clamping a replayed edit to the current time again would let it overwrite later edits.
async fn find_clamped_time(
    connection: &mut MySqlConnection,
    edit: &Edit,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "SELECT clamped_at FROM clamped_edits WHERE record_id = ? AND requested_unix_micros = ?",
        edit.record_id,
        edit.updated_at.timestamp_micros(),
    )
    .fetch_optional(connection)
    .await
}

async fn insert_clamped_time(
    connection: &mut MySqlConnection,
    edit: &Edit,
    clamped_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO clamped_edits (record_id, requested_unix_micros, clamped_at) VALUES (?, ?, ?)",
        edit.record_id,
        edit.updated_at.timestamp_micros(),
        clamped_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
