//! Integration tests against a real listener and a real MySQL server, one module per feature.

mod account;
mod advice;
mod auth;
mod cli;
mod health_records;
mod home;
mod http;
mod infra;
mod notifications;
mod pharmacies;
mod prescriptions;
mod profiles;
mod realtime;
mod sharing;
mod staff;
mod support;
