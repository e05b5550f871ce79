use axum::http::StatusCode;
use serde_json::json;
use uuid::Uuid;

use super::models::MAX_STOCK;
use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum ProductError {
    #[error("The quantity of {name:?} exceeds its stock of {stock}")]
    InsufficientStock { product_id: Uuid, name: String, stock: i32 },
    #[error("`delta` would take the stock of {stock} outside the range 0 to {MAX_STOCK}")]
    StockOutOfRange { stock: i32 },
    #[error("An adjustment with this `id` exists with another `delta`")]
    AdjustmentConflict,
}

impl ProductError {
    pub fn to_body(&self) -> ErrorBody {
        let build_body = |code| ErrorBody::new(StatusCode::CONFLICT, code, self);
        match self {
            Self::InsufficientStock { product_id, name, stock } => build_body("insufficient_stock")
                .with_details(json!({ "productId": product_id, "name": name, "stock": stock })),
            Self::StockOutOfRange { stock } => build_body("stock_out_of_range")
                .with_details(json!({ "stock": stock, "maxStock": MAX_STOCK })),
            Self::AdjustmentConflict => build_body("adjustment_conflict"),
        }
    }
}
