mod catalogue;
mod import;
