use sqlx::{MySql, MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::category::ProductCategory;
use super::models::Product;
use crate::error::{ApiError, ApiResult};
use crate::infra::search::normalize_search_text;

/// The size of the column. Only transliterated symbols, such as emoji, can exceed it.
const MAX_SEARCH_TEXT_LENGTH: usize = 2000;

macro_rules! select_products {
    ($clauses:literal, $($argument:expr),+ $(,)?) => {
        sqlx::query_as!(
            Product,
            "SELECT id, pharmacy_id, external_id, name, description,
                    category AS `category: ProductCategory`, price_cents, stock, loyalty_eligible,
                    is_archived, photo_id
             FROM products " + $clauses,
            $($argument),+
        )
    };
}

pub async fn get_product(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    product_id: Uuid,
) -> ApiResult<Product> {
    select_products!("WHERE id = ? AND pharmacy_id = ?", product_id, pharmacy_id)
        .fetch_optional(connection)
        .await?
        .ok_or(ApiError::NotFound)
}

pub async fn lock_product(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    product_id: Uuid,
) -> ApiResult<Product> {
    select_products!("WHERE id = ? AND pharmacy_id = ? FOR UPDATE", product_id, pharmacy_id)
        .fetch_optional(connection)
        .await?
        .ok_or(ApiError::NotFound)
}

pub async fn lock_imported_products(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> sqlx::Result<Vec<Product>> {
    select_products!("WHERE pharmacy_id = ? AND external_id IS NOT NULL FOR UPDATE", pharmacy_id)
        .fetch_all(connection)
        .await
}

/// Does nothing if the id exists, at any pharmacy.
pub async fn insert_missing_product(
    connection: &mut MySqlConnection,
    product: &Product,
) -> sqlx::Result<()> {
    build_insertion(&[product])
        .push(" ON DUPLICATE KEY UPDATE id = id")
        .build()
        .execute(connection)
        .await?;
    Ok(())
}

/// Inserts or replaces `products`. The caller must hold the lock of each one that exists.
pub async fn save_products(
    connection: &mut MySqlConnection,
    products: &[&Product],
) -> sqlx::Result<()> {
    build_insertion(products)
        .push(
            " ON DUPLICATE KEY UPDATE
                name = VALUES(name), description = VALUES(description), category = VALUES(category),
                price_cents = VALUES(price_cents), stock = VALUES(stock),
                loyalty_eligible = VALUES(loyalty_eligible), is_archived = VALUES(is_archived),
                photo_id = VALUES(photo_id), search_text = VALUES(search_text)",
        )
        .build()
        .execute(connection)
        .await?;
    Ok(())
}

fn build_insertion(products: &[&Product]) -> QueryBuilder<MySql> {
    let mut builder = QueryBuilder::new(
        "INSERT INTO products (id, pharmacy_id, external_id, name, description, category,
                               price_cents, stock, loyalty_eligible, is_archived, photo_id,
                               search_text) ",
    );
    builder.push_values(products, |mut values, product| {
        let search_text = normalize_search_text(&product.name);
        values
            .push_bind(product.id)
            .push_bind(product.pharmacy_id)
            .push_bind(&product.external_id)
            .push_bind(&product.name)
            .push_bind(&product.description)
            .push_bind(product.category)
            .push_bind(product.price_cents)
            .push_bind(product.stock)
            .push_bind(product.loyalty_eligible)
            .push_bind(product.is_archived)
            .push_bind(product.photo_id)
            .push_bind(format!("{search_text:.MAX_SEARCH_TEXT_LENGTH$}"));
    });
    builder
}
