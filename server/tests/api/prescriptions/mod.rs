mod access;
mod events;
mod inbox;
mod lists;
mod pages;
mod sending;
mod status_transitions;
mod storage;
