mod favourites;
mod import;
mod open_now;
mod search;
mod settings;
