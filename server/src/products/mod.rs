//! Each pharmacy's catalogue and its stock.

mod catalogue;
mod category;
mod errors;
mod events;
mod handlers;
mod import;
mod models;
mod photo_handlers;
mod queries;
mod staff_handlers;
mod stock;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::errors::ProductError;
pub use self::events::queue_catalogue_event;
pub use self::import::ProductImporter;
pub use self::models::Product;
pub use self::stock::{add_stock, take_stock};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_products))
        .routes(routes!(handlers::list_product_categories))
        .routes(routes!(handlers::get_product))
        .routes(routes!(photo_handlers::get_product_photo))
        .routes(routes!(photo_handlers::upload_product_photo, photo_handlers::delete_product_photo))
        .routes(routes!(staff_handlers::list_staff_products))
        .routes(routes!(staff_handlers::get_staff_product, staff_handlers::save_product))
        .routes(routes!(staff_handlers::set_product_archived))
        .routes(routes!(staff_handlers::adjust_product_stock))
}
