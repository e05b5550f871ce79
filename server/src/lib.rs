//! The Arnica API server. `docs/server.md` describes its layout.

pub mod account;
pub mod advice;
pub mod auth;
pub mod cli;
pub mod codes;
pub mod config;
pub mod error;
pub mod home;
pub mod http;
pub mod import;
pub mod infra;
pub mod jobs;
pub mod loyalty;
pub mod notifications;
pub mod operations;
pub mod pharmacies;
pub mod prescriptions;
pub mod products;
pub mod profiles;
pub mod realtime;
pub mod reservations;
pub mod router;
pub mod staff;
pub mod state;
