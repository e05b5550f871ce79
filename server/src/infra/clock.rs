use chrono::{DateTime, SubsecRound, Utc};

pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    #[expect(clippy::disallowed_methods, reason = "the one reader of the system time")]
    fn now(&self) -> DateTime<Utc> {
        // `DATETIME(6)` keeps microseconds, and an instant must compare equal once it is read back.
        Utc::now().trunc_subsecs(6)
    }
}
