mod codes;
mod deactivation;
mod devices;
mod lockout;
mod password_change;
mod password_reset;
mod sessions;
mod sign_up;
mod staff_invitation;

const OTHER_PASSWORD: &str = "another long password";
