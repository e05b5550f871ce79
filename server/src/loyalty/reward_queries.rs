use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::Reward;
use crate::error::{ApiError, ApiResult};
use crate::http::{Page, PageQuery};

pub async fn load_page(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Reward>> {
    let (last_cost, last_id): (i32, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let rewards = sqlx::query_as!(
        Reward,
        "SELECT * FROM rewards WHERE pharmacy_id = ? AND (cost_points, id) > (?, ?)
         ORDER BY cost_points, id
         LIMIT ?",
        pharmacy_id,
        last_cost,
        last_id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(rewards, |reward| (reward.cost_points, reward.id))?)
}

pub async fn get_reward(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    id: Uuid,
) -> ApiResult<Reward> {
    sqlx::query_as!(
        Reward,
        "SELECT * FROM rewards WHERE pharmacy_id = ? AND id = ?",
        pharmacy_id,
        id
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

pub async fn upsert_reward(connection: &mut MySqlConnection, reward: &Reward) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO rewards (pharmacy_id, id, title, cost_points) VALUES (?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE title = VALUES(title), cost_points = VALUES(cost_points)",
        reward.pharmacy_id,
        reward.id,
        reward.title,
        reward.cost_points,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_reward(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM rewards WHERE pharmacy_id = ? AND id = ?", pharmacy_id, id)
        .execute(connection)
        .await?;
    Ok(())
}
