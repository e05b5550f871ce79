mod deletion;
mod saving;
