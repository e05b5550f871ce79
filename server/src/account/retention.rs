use chrono::{DateTime, TimeDelta, Utc};

use crate::error::ApiResult;
use crate::state::AppState;

const NOTIFICATION_RETENTION: TimeDelta = TimeDelta::days(90);
const BATCH_SIZE: u64 = 5000;

pub async fn purge_old_notifications(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let mut connection = state.database.acquire().await?;
    loop {
        let deletion = sqlx::query!(
            "DELETE FROM notifications WHERE created_at <= ? LIMIT ?",
            now - NOTIFICATION_RETENTION,
            BATCH_SIZE,
        );
        if deletion.execute(&mut *connection).await?.rows_affected() < BATCH_SIZE {
            return Ok(());
        }
    }
}
