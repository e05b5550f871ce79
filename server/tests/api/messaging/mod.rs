mod access;
mod messages;
mod read_markers;
mod staff;
