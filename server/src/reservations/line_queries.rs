use std::collections::HashMap;

use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::models::ReservationLine;
use crate::products::Product;

pub async fn list_lines(
    connection: &mut MySqlConnection,
    reservation_ids: &[Uuid],
) -> sqlx::Result<Vec<ReservationLine>> {
    if reservation_ids.is_empty() {
        return Ok(Vec::new());
    }
    QueryBuilder::new("SELECT * FROM reservation_lines WHERE reservation_id IN")
        .push_tuples(reservation_ids, |mut tuple, reservation_id| {
            tuple.push_bind(reservation_id);
        })
        .push("ORDER BY name, product_id")
        .build_query_as()
        .fetch_all(connection)
        .await
}

pub async fn insert_line(
    connection: &mut MySqlConnection,
    reservation_id: Uuid,
    product: &Product,
    qty: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO reservation_lines (reservation_id, product_id, name, price_cents, qty)
         VALUES (?, ?, ?, ?, ?)",
        reservation_id,
        product.id,
        product.name,
        product.price_cents,
        qty,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns, by product id, the units that a cancellation or an expiry can still return to stock.
pub async fn count_reserved_units(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> sqlx::Result<HashMap<Uuid, i32>> {
    let rows = sqlx::query!(
        "SELECT product_id, CAST(SUM(qty) AS SIGNED) AS `unit_count!: i32`
         FROM reservations
         JOIN reservation_lines ON reservation_id = reservations.id
         WHERE pharmacy_id = ? AND status IN ('requested', 'preparing', 'ready')
         GROUP BY product_id",
        pharmacy_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().map(|row| (row.product_id, row.unit_count)).collect())
}
