//! Integration tests against a real listener and a real MySQL server, one module per feature.

mod account;
mod advice;
mod auth;
mod cli;
mod codes;
mod home;
mod http;
mod infra;
mod loyalty;
mod notifications;
mod pharmacies;
mod prescriptions;
mod products;
mod profiles;
mod realtime;
mod reservations;
mod shop_invariants;
mod staff;
mod support;
