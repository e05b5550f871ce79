mod agenda;
mod booking;
mod changes;
mod closed_days;
pub mod fixture;
mod reminders;
mod slots;
