//! A pharmacy's product list and its categories.

use serde_json::json;
use sqlx::{MySqlConnection, QueryBuilder};
use strum::IntoEnumIterator;
use uuid::Uuid;

use super::category::ProductCategory;
use super::models::{Product, ProductFilter};
use crate::error::ApiResult;
use crate::http::{Page, PageQuery};
use crate::infra::search::build_like_pattern;

/// The SQL is built at run time, so that each filter can use an index.
pub async fn load_page(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    is_archived: bool,
    filter: &ProductFilter,
    page: &PageQuery,
) -> ApiResult<Page<Product>> {
    let mut query = QueryBuilder::new("SELECT * FROM products WHERE pharmacy_id = ");
    query.push_bind(pharmacy_id).push(" AND is_archived = ").push_bind(is_archived);
    query.push(" AND search_text LIKE ").push_bind(build_like_pattern(&filter.search));
    if let Some(category) = filter.category {
        query.push(" AND category = ").push_bind(category);
    }
    if !filter.ids.is_empty() {
        query.push(" AND id IN").push_tuples(&filter.ids, |mut tuple, id| {
            tuple.push_bind(id);
        });
    }
    if let Some((name, id)) = page.decode_cursor::<(String, Uuid)>()? {
        query.push(" AND (name > ").push_bind(&name);
        query.push(" OR name = ").push_bind(&name).push(" AND id > ").push_bind(id).push(")");
    }
    query.push(" ORDER BY name, id LIMIT ").push_bind(page.get_row_limit());
    let products: Vec<Product> = query.build_query_as().fetch_all(connection).await?;
    Ok(page.build_page(products, |product| (product.name.clone(), product.id))?)
}

/// Looks for one product of each category. With `DISTINCT`, MySQL would read all of them.
pub async fn list_categories(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> sqlx::Result<Vec<ProductCategory>> {
    sqlx::query_scalar!(
        "SELECT name AS `name!: ProductCategory`
         FROM JSON_TABLE(?, '$[*]' COLUMNS (
             name VARCHAR(32) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_ci PATH '$'
         )) categories
         WHERE (SELECT TRUE FROM products FORCE INDEX (products_category)
                WHERE pharmacy_id = ? AND is_archived = FALSE AND category = categories.name
                LIMIT 1)",
        json!(Vec::from_iter(ProductCategory::iter())).to_string(),
        pharmacy_id,
    )
    .fetch_all(connection)
    .await
}
