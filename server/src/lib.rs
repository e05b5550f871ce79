//! The Arnica API server. `docs/server.md` describes its layout.

pub mod account;
pub mod advice;
pub mod appointments;
pub mod auth;
pub mod cli;
pub mod config;
pub mod error;
pub mod health_records;
pub mod home;
pub mod http;
pub mod import;
pub mod infra;
pub mod jobs;
pub mod messaging;
pub mod notifications;
pub mod operations;
pub mod pharmacies;
pub mod prescriptions;
pub mod profiles;
pub mod realtime;
pub mod router;
pub mod scheduling;
pub mod sharing;
pub mod staff;
pub mod state;
