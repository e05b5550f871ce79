use sqlx::{MySql, MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::category::ProductCategory;
use super::models::{Product, ProductFilter};
use crate::error::{ApiError, ApiResult};
use crate::http::{Page, PageQuery};
use crate::infra::search::{build_like_pattern, normalize_search_text};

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

pub async fn load_page(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    is_archived: bool,
    filter: &ProductFilter,
    page: &PageQuery,
) -> ApiResult<Page<Product>> {
    let (last_name, last_id): (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let hex_ids: Vec<String> = filter.ids.iter().map(|id| format!("{:X}", id.simple())).collect();
    let products = select_products!(
        "WHERE pharmacy_id = ? AND is_archived = ? AND search_text LIKE ?
           AND (? OR category = ?) AND (? OR FIND_IN_SET(HEX(id), ?))
           AND (name > ? OR (name = ? AND id > ?))
         ORDER BY name, id
         LIMIT ?",
        pharmacy_id,
        is_archived,
        build_like_pattern(&filter.search),
        filter.category.is_none(),
        filter.category,
        hex_ids.is_empty(),
        hex_ids.join(","),
        last_name,
        last_name,
        last_id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(products, |product| (product.name.clone(), product.id))?)
}

pub async fn list_categories(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> sqlx::Result<Vec<ProductCategory>> {
    sqlx::query!(
        "SELECT DISTINCT category AS `category: ProductCategory`
         FROM products WHERE pharmacy_id = ? AND NOT is_archived",
        pharmacy_id,
    )
    .map(|row| row.category)
    .fetch_all(connection)
    .await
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
            .push_bind(normalize_search_text(&product.name));
    });
    builder
}
