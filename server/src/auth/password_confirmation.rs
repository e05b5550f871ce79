use uuid::Uuid;

use super::{AuthError, lockout};
use crate::error::ApiResult;
use crate::state::AppState;

/// Checks a signed-in user's password before a sensitive action, under the lockout of sign-in.
/// Returns the hash that it matched. The caller must hold no database connection.
pub async fn confirm_password(
    state: &AppState,
    user_id: Uuid,
    password: &str,
) -> ApiResult<String> {
    let mut connection = state.database.acquire().await?;
    let user = sqlx::query!("SELECT email, password_hash FROM users WHERE id = ?", user_id)
        .fetch_one(&mut *connection)
        .await?;
    drop(connection);

    let (email, password_hash) = (user.email.into(), user.password_hash);
    let is_correct =
        lockout::attempt_password(state, &email, password, password_hash.as_deref()).await?;
    Ok(password_hash.filter(|_| is_correct).ok_or(AuthError::WrongPassword)?)
}
