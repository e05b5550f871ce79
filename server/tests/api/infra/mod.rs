mod email;
mod media;
mod scheduler;
mod transactions;
