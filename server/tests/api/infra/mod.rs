mod batch_queue;
mod connection_pool;
mod email;
mod media;
mod scheduler;
mod transactions;
