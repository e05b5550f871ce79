//! Integration tests against a real listener and a real MySQL server, one module per feature.

mod account;
mod advice;
mod appointments;
mod auth;
mod cli;
mod codes;
mod health_records;
mod home;
mod http;
mod infra;
mod instances;
mod limits;
mod loyalty;
mod messaging;
mod notifications;
mod operations;
mod pharmacies;
mod prescriptions;
mod products;
mod profiles;
mod realtime;
mod reservations;
mod sharing;
mod shop_invariants;
mod staff;
mod support;
