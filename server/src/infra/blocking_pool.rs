use std::num::NonZeroUsize;
use std::sync::Arc;

use tokio::sync::Semaphore;

/// Runs one kind of CPU-bound work off the async threads, at most one task per core. That bounds
/// its memory too.
pub struct BlockingPool {
    permits: Arc<Semaphore>,
}

impl Default for BlockingPool {
    fn default() -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, NonZeroUsize::get);
        Self { permits: Arc::new(Semaphore::new(core_count)) }
    }
}

impl BlockingPool {
    pub async fn run_task<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.permits.clone().acquire_owned().await?;
        let handle = tokio::task::spawn_blocking(move || {
            // The task owns the permit because it keeps running when the caller is cancelled.
            let _permit = permit;
            task()
        });
        Ok(handle.await?)
    }
}
