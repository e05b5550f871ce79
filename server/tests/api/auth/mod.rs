mod codes;
mod password_reset;
mod sessions;
mod sign_up;
mod staff_invitation;

const OTHER_PASSWORD: &str = "another long password";
