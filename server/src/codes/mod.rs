//! The codes that patients show at the counter. A new kind needs a `CodeKind` variant and its arm
//! in `look_up_code`.

mod errors;
mod format;
mod queries;
mod staff_handlers;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::errors::CodeError;
pub use self::queries::{CodeKind, CodeTarget, delete_code, issue_code};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(staff_handlers::look_up_code))
}
