use chrono::{DateTime, Utc};
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::events::queue_account_event;
use super::models::{
    LoyaltyAccount, LoyaltyEvent, LoyaltyReason, RedeemRewardRequest, StaffVoucher, Voucher,
};
use super::{LoyaltyError, accounts, ledger, reward_queries};
use crate::auth::Pharmacist;
use crate::codes::{CodeKind, CodeTarget, issue_code};
use crate::error::{ApiError, ApiResult};
use crate::infra::database::check_inserted;
use crate::infra::transaction::Transaction;

pub const MAX_UNUSED_VOUCHERS: usize = 20;

/// Spends points on a voucher, or returns the account's existing voucher with the same id.
pub async fn issue_voucher(
    transaction: &mut Transaction,
    account: &LoyaltyAccount,
    request: &RedeemRewardRequest,
    now: DateTime<Utc>,
) -> ApiResult<Voucher> {
    let &LoyaltyAccount { pharmacy_id, user_id, .. } = account;
    let points = ledger::lock_balance(transaction, account.id).await?;
    let existing = find_voucher(transaction, request.id).await?;
    if let Some(voucher) = existing.filter(|voucher| voucher.account_id == account.id) {
        return Ok(voucher);
    }
    let reward = reward_queries::get_reward(transaction, pharmacy_id, request.reward_id).await?;
    if request.cost_points.is_some_and(|cost_points| cost_points != reward.cost_points) {
        return Err(LoyaltyError::RewardChanged.into());
    }
    if points < reward.cost_points {
        return Err(LoyaltyError::InsufficientPoints.into());
    }
    if list_unused_vouchers(transaction, &[account.id]).await?.len() >= MAX_UNUSED_VOUCHERS {
        return Err(LoyaltyError::TooManyVouchers.into());
    }

    let target =
        CodeTarget { kind: CodeKind::Voucher, target_id: request.id, pharmacy_id, user_id };
    let voucher = Voucher {
        id: request.id,
        account_id: account.id,
        title: reward.title.clone(),
        code: issue_code(transaction, target).await?,
        created_at: now,
        used_at: None,
        use_request_id: None,
    };
    insert_voucher(transaction, &voucher).await?;
    let event = LoyaltyEvent {
        reward_title: Some(reward.title),
        ..LoyaltyEvent::new(Uuid::now_v7(), LoyaltyReason::Redeem, -reward.cost_points, now)
    };
    ledger::append_event(transaction, account, &event).await?;
    Ok(voucher)
}

pub async fn consume_voucher(
    transaction: &mut Transaction,
    pharmacist: Pharmacist,
    voucher_id: Uuid,
    request_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<StaffVoucher> {
    let StaffVoucher { account, .. } =
        load_staff_voucher(transaction, pharmacist, voucher_id).await?;
    sqlx::query!(
        "UPDATE vouchers SET used_at = ?, use_request_id = ? WHERE id = ? AND used_at IS NULL",
        now,
        request_id,
        voucher_id,
    )
    .execute(&mut **transaction)
    .await?;
    let voucher = find_voucher(transaction, voucher_id)
        .await?
        .filter(|voucher| voucher.use_request_id == Some(request_id))
        .ok_or(LoyaltyError::VoucherUsed)?;
    queue_account_event(transaction, &account)?;
    Ok(StaffVoucher { voucher, account })
}

pub async fn check_voucher_unused(
    connection: &mut MySqlConnection,
    pharmacist: Pharmacist,
    voucher_id: Uuid,
) -> ApiResult<()> {
    if load_staff_voucher(connection, pharmacist, voucher_id).await?.voucher.used_at.is_some() {
        return Err(LoyaltyError::VoucherUsed.into());
    }
    Ok(())
}

pub async fn load_staff_voucher(
    connection: &mut MySqlConnection,
    pharmacist: Pharmacist,
    voucher_id: Uuid,
) -> ApiResult<StaffVoucher> {
    let voucher = find_voucher(connection, voucher_id).await?.ok_or(ApiError::NotFound)?;
    let account = accounts::get_member_account(connection, pharmacist, voucher.account_id).await?;
    Ok(StaffVoucher { voucher, account })
}

pub async fn list_unused_vouchers(
    connection: &mut MySqlConnection,
    account_ids: &[Uuid],
) -> sqlx::Result<Vec<Voucher>> {
    if account_ids.is_empty() {
        return Ok(Vec::new());
    }
    QueryBuilder::new("SELECT * FROM vouchers WHERE used_at IS NULL AND account_id IN")
        .push_tuples(account_ids, |mut tuple, account_id| {
            tuple.push_bind(account_id);
        })
        .push("ORDER BY created_at DESC")
        .build_query_as()
        .fetch_all(connection)
        .await
}

async fn find_voucher(
    connection: &mut MySqlConnection,
    voucher_id: Uuid,
) -> sqlx::Result<Option<Voucher>> {
    sqlx::query_as!(Voucher, "SELECT * FROM vouchers WHERE id = ?", voucher_id)
        .fetch_optional(connection)
        .await
}

/// Fails with 404 if the id belongs to another account.
async fn insert_voucher(connection: &mut MySqlConnection, voucher: &Voucher) -> ApiResult<()> {
    let insertion = sqlx::query!(
        "INSERT INTO vouchers (id, account_id, title, code, created_at) VALUES (?, ?, ?, ?, ?)",
        voucher.id,
        voucher.account_id,
        voucher.title,
        voucher.code,
        voucher.created_at,
    );
    check_inserted(insertion.execute(connection).await)?.then_some(()).ok_or(ApiError::NotFound)
}
