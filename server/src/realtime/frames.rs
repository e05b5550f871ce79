use axum::extract::ws::{CloseFrame, Message, close_code};
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};

use crate::error::{ApiError, ApiResult};

const UNAUTHORIZED_CLOSE_CODE: u16 = 4401;

#[derive(Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ClientFrame {
    Authenticate { token: String },
    Join { room: String },
    Leave { room: String },
    Ping,
}

/// The frames of the protocol itself. Events are defined by their features.
#[derive(Serialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerFrame {
    Ready,
    Joined { room: String },
    Error { room: Option<String>, code: &'static str, status: u16 },
    Pong,
    Lagged,
}

impl ServerFrame {
    pub fn from_error(room: Option<String>, error: &ApiError) -> Self {
        let body = error.report_error();
        Self::Error { room, code: body.code, status: body.status.as_u16() }
    }

    pub fn to_message(&self) -> ApiResult<Message> {
        let json = serde_json::to_string(self).map_err(anyhow::Error::from)?;
        Ok(Message::text(json))
    }
}

pub fn build_close_message(error: &ApiError) -> Message {
    let body = error.report_error();
    let code = match body.status {
        StatusCode::UNAUTHORIZED => UNAUTHORIZED_CLOSE_CODE,
        _ => close_code::ERROR,
    };
    Message::Close(Some(CloseFrame { code, reason: body.code.into() }))
}
