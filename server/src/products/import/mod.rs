//! Turns the rows of an operator's file into products. `docs/shop.md` describes the columns.

mod numbers;

use std::collections::{HashMap, HashSet};

use sqlx::MySqlConnection;
use uuid::Uuid;

use self::numbers::{parse_price_cents, parse_unit_count};
use super::category::ProductCategory;
use super::models::{MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, Product};
use super::queries;
use crate::error::ApiResult;
use crate::import::values::{parse_boolean, parse_identifier, parse_text};
use crate::import::{Change, Importer, RowReader};
use crate::infra::transaction::Transaction;
use crate::reservations::count_reserved_units;

pub struct ProductImporter {
    pub pharmacy_id: Uuid,
}

#[derive(Clone, PartialEq)]
pub struct ProductRecord {
    product: Product,
    reserved_count: i32,
}

impl Importer for ProductImporter {
    type Record = ProductRecord;

    const KEY_COLUMN: &str = "external_id";
    const REQUIRED_COLUMNS: &[&str] = &["name", "price"];
    const OPTIONAL_COLUMNS: &[&str] = &["category", "stock", "description", "loyalty_eligible"];

    async fn lock_records(
        &self,
        connection: &mut MySqlConnection,
        keys: &[&str],
    ) -> ApiResult<HashMap<String, ProductRecord>> {
        let keys: HashSet<&str> = keys.iter().copied().collect();
        let products = queries::lock_imported_products(connection, self.pharmacy_id).await?;
        let reserved_counts = count_reserved_units(connection, self.pharmacy_id).await?;
        let build_entry = |product: Product| {
            let key = product.external_id.clone().filter(|key| keys.contains(key.as_str()))?;
            let reserved_count = reserved_counts.get(&product.id).copied().unwrap_or(0);
            Some((key, ProductRecord { product, reserved_count }))
        };
        Ok(products.into_iter().filter_map(build_entry).collect())
    }

    fn read_record(
        &self,
        reader: &mut RowReader,
        previous: Option<&ProductRecord>,
    ) -> ProductRecord {
        let mut record = previous.cloned().unwrap_or_else(|| ProductRecord {
            product: Product {
                id: Uuid::now_v7(),
                pharmacy_id: self.pharmacy_id,
                ..Product::default()
            },
            reserved_count: 0,
        });
        let product = &mut record.product;
        reader.read_into(&mut product.external_id, "external_id", |text| {
            parse_identifier(text, 64).map(Some)
        });
        reader.read_into(&mut product.name, "name", |text| parse_text(text, MAX_NAME_LENGTH));
        reader.read_into(&mut product.price_cents, "price", parse_price_cents);
        reader.read_into(&mut product.description, "description", |text| {
            parse_text(text, MAX_DESCRIPTION_LENGTH)
        });
        reader.read_into(&mut product.loyalty_eligible, "loyalty_eligible", parse_boolean);
        read_category(reader, product);
        read_stock(reader, &mut record);
        record
    }

    async fn save_records(
        &self,
        transaction: &mut Transaction,
        changes: &[Change<ProductRecord>],
    ) -> ApiResult<()> {
        let products: Vec<_> = changes.iter().map(|change| &change.current.product).collect();
        Ok(queries::save_products(transaction, &products).await?)
    }
}

fn read_category(reader: &mut RowReader, product: &mut Product) {
    let Some(name) = reader.get_cell("category").filter(|name| !name.is_empty()) else {
        return;
    };
    match ProductCategory::from_name(name) {
        Some(category) => product.category = category,
        None => reader.add_warning("category", "is not a known category and is ignored"),
    }
}

/// The file counts the units in the pharmacy, which include those of open reservations.
fn read_stock(
    reader: &mut RowReader,
    ProductRecord { product, reserved_count }: &mut ProductRecord,
) {
    let mut unit_count = product.stock + *reserved_count;
    reader.read_into(&mut unit_count, "stock", parse_unit_count);
    if unit_count < *reserved_count {
        reader.add_warning("stock", format!("is below the {reserved_count} reserved units"));
    }
    product.stock = (unit_count - *reserved_count).max(0);
}
