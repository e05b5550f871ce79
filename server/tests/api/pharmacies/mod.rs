mod favourites;
mod import;
mod open_now;
mod pins;
mod search;
mod settings;
