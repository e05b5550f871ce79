mod agenda;
mod booking;
mod changes;
mod fixture;
mod reminders;
mod slots;
