//! Changes of `stock`, the number of units that can still be reserved.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{AdjustStockRequest, MAX_STOCK, Product};
use super::{ProductError, queries};
use crate::error::ApiResult;
use crate::infra::database::check_inserted;

/// Removes `qty` units, and returns the product as it was. An archived product has none to take.
pub async fn take_stock(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    product_id: Uuid,
    qty: i32,
) -> ApiResult<Product> {
    let product = queries::lock_product(connection, pharmacy_id, product_id).await?;
    let stock = if product.is_archived { 0 } else { product.stock };
    if qty > stock {
        return Err(
            ProductError::InsufficientStock { product_id, name: product.name, stock }.into()
        );
    }
    add_stock(connection, product_id, -qty).await?;
    Ok(product)
}

pub async fn add_stock(
    connection: &mut MySqlConnection,
    product_id: Uuid,
    delta: i32,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE products SET stock = stock + ? WHERE id = ?", delta, product_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Records the adjustment and applies it to the locked `product`, unless it is a replay.
pub async fn apply_adjustment(
    connection: &mut MySqlConnection,
    product: &mut Product,
    request: &AdjustStockRequest,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let insertion = sqlx::query!(
        "INSERT INTO stock_adjustments (product_id, id, delta, created_at) VALUES (?, ?, ?, ?)",
        product.id,
        request.id,
        request.delta,
        now,
    );
    if !check_inserted(insertion.execute(&mut *connection).await)? {
        let stored_delta = sqlx::query_scalar!(
            "SELECT delta FROM stock_adjustments WHERE product_id = ? AND id = ?",
            product.id,
            request.id
        )
        .fetch_one(connection)
        .await?;
        if stored_delta != request.delta {
            return Err(ProductError::AdjustmentConflict.into());
        }
        return Ok(());
    }
    if !(0..=MAX_STOCK).contains(&(product.stock + request.delta)) {
        return Err(ProductError::StockOutOfRange { stock: product.stock }.into());
    }
    product.stock += request.delta;
    Ok(())
}
