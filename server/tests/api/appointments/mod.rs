mod agenda;
mod booking;
mod changes;
mod closed_days;
mod fixture;
mod reminders;
mod slots;
