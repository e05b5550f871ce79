use arnica_server::infra::clock::{Clock, SystemClock};
use chrono::{DateTime, TimeDelta, Utc};
use parking_lot::Mutex;

/// The system time plus an offset that a test can increase.
#[derive(Default)]
pub struct TestClock {
    offset: Mutex<TimeDelta>,
}

impl TestClock {
    pub fn advance(&self, duration: TimeDelta) {
        *self.offset.lock() += duration;
    }

    pub fn advance_to(&self, time: DateTime<Utc>) {
        self.advance(time - self.now());
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        SystemClock.now() + *self.offset.lock()
    }
}
