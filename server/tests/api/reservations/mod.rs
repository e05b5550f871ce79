mod creation;
mod expiry;
mod queue;
