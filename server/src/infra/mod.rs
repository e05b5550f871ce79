//! Plumbing that features build on. Nothing here imports a feature.

pub mod batch_queue;
pub mod blocking_pool;
pub mod clock;
pub mod connection_pool;
pub mod database;
pub mod email;
pub mod encryption;
pub mod event_bus;
pub mod event_relay;
pub mod job_locks;
pub mod language;
pub mod media;
pub mod scheduler;
pub mod search;
pub mod text_enum;
pub mod transaction;
