use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::category::ProductCategory;
use crate::http::text::{split_commas, trim_text};

pub const MAX_NAME_LENGTH: usize = 200;
pub const MAX_DESCRIPTION_LENGTH: usize = 2000;
pub const MAX_PRICE_CENTS: i32 = 1_000_000;
pub const MAX_STOCK: i32 = 100_000;

#[derive(Clone, Default, PartialEq, Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    pub id: Uuid,
    pub pharmacy_id: Uuid,
    #[serde(skip)]
    pub external_id: Option<String>,
    pub name: String,
    pub description: String,
    pub category: ProductCategory,
    pub price_cents: i32,
    /// The units that can still be reserved.
    pub stock: i32,
    pub loyalty_eligible: bool,
    pub is_archived: bool,
    #[schema(required)]
    pub photo_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams, Validate)]
pub struct ProductFilter {
    /// Words of the name, in order.
    #[garde(length(chars, max = 100))]
    #[param(max_length = 100)]
    #[serde(default)]
    pub search: String,
    #[garde(skip)]
    pub category: Option<ProductCategory>,
    /// At most 100 product ids, comma-separated.
    #[garde(length(max = 100))]
    #[param(value_type = Option<String>)]
    #[serde(default, deserialize_with = "split_commas")]
    pub ids: Vec<Uuid>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ArchiveFilter {
    /// Lists the archived products instead of those on sale.
    #[garde(skip)]
    #[serde(default)]
    pub is_archived: bool,
}

#[derive(Serialize, ToSchema)]
pub struct ProductCategories {
    pub categories: Vec<ProductCategory>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SaveProductRequest {
    #[garde(length(chars, min = 1, max = MAX_NAME_LENGTH))]
    #[schema(min_length = 1, max_length = 200)]
    #[serde(deserialize_with = "trim_text")]
    pub name: String,
    #[garde(length(chars, max = MAX_DESCRIPTION_LENGTH))]
    #[schema(max_length = 2000)]
    #[serde(default, deserialize_with = "trim_text")]
    pub description: String,
    #[garde(skip)]
    pub category: ProductCategory,
    #[garde(range(min = 1, max = MAX_PRICE_CENTS))]
    #[schema(minimum = 1, maximum = 1000000)]
    pub price_cents: i32,
    #[garde(skip)]
    pub loyalty_eligible: bool,
    /// Ignored for an existing product, whose stock changes by adjustments.
    #[garde(range(min = 0, max = MAX_STOCK))]
    #[schema(minimum = 0, maximum = 100000)]
    #[serde(default)]
    pub initial_stock: i32,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ArchiveProductRequest {
    #[garde(skip)]
    pub is_archived: bool,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct AdjustStockRequest {
    #[garde(skip)]
    pub id: Uuid,
    /// The stock must stay between 0 and 100,000.
    #[garde(range(min = -MAX_STOCK, max = MAX_STOCK))]
    pub delta: i32,
}
