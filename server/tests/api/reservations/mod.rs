mod creation;
mod expiry;
mod preparation_timeout;
mod queue;
