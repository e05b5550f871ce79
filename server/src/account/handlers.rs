use super::models::{UpdateAccountRequest, User};
use super::queries;
use crate::auth::Caller;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;

/// Returns the caller's account.
#[utoipa::path(get, path = "/account", tag = "Account", responses((status = OK, body = User)))]
pub async fn get_account(state: AppState, caller: Caller) -> ApiResult<Json<User>> {
    let mut connection = state.database.acquire().await?;
    let user = queries::get_user(&mut connection, caller.user_id).await?;
    Ok(Json(user))
}

/// Changes the given settings of the caller's account.
#[utoipa::path(patch, path = "/account", tag = "Account", responses((status = OK, body = User)))]
pub async fn update_account(
    state: AppState,
    caller: Caller,
    Json(body): Json<UpdateAccountRequest>,
) -> ApiResult<Json<User>> {
    let mut connection = state.database.acquire().await?;
    if let Some(language) = body.language {
        queries::update_language(&mut connection, caller.user_id, language).await?;
    }
    let user = queries::get_user(&mut connection, caller.user_id).await?;
    Ok(Json(user))
}
