//! Lets concurrent requests share round trips to MySQL. A batch holds the calls that arrived while
//! earlier batches were running, so a lone call does not wait. Nothing is kept between batches.

use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use futures_util::future::BoxFuture;
use futures_util::{FutureExt, StreamExt};
use tokio::sync::{mpsc, oneshot};
use tokio_stream::wrappers::UnboundedReceiverStream;

use crate::error::{ApiError, ApiResult};

const MAX_BATCH_SIZE: usize = 16;
/// After this time a batch, which may be waiting for a lock, no longer delays the next one.
const STALL_TIMEOUT: Duration = Duration::from_millis(50);

type BatchFunction<Input, Output> =
    Arc<dyn Fn(Vec<Input>) -> BoxFuture<'static, ApiResult<Vec<Output>>> + Send + Sync>;
type Call<Input, Output> = (Input, oneshot::Sender<ApiResult<Output>>);

pub struct BatchQueue<Input, Output> {
    sender: mpsc::UnboundedSender<Call<Input, Output>>,
    function: BatchFunction<Input, Output>,
}

impl<Input: Clone + Send + 'static, Output: Send + 'static> BatchQueue<Input, Output> {
    /// `function` returns one output for each input, in order. After it fails for several inputs,
    /// other than by an outage, it runs again for each one alone.
    pub fn start<Run>(
        concurrent_batch_count: usize,
        function: impl Fn(Vec<Input>) -> Run + Send + Sync + 'static,
    ) -> Self
    where
        Run: Future<Output = ApiResult<Vec<Output>>> + Send + 'static,
    {
        let (sender, receiver) = mpsc::unbounded_channel();
        let queue = Self { sender, function: Arc::new(move |inputs| function(inputs).boxed()) };
        let function = queue.function.clone();
        let batches = UnboundedReceiverStream::new(receiver).ready_chunks(MAX_BATCH_SIZE);
        tokio::spawn(batches.for_each_concurrent(concurrent_batch_count, move |calls| {
            let task = tokio::spawn(run_batch(function.clone(), calls));
            tokio::time::timeout(STALL_TIMEOUT, task).map(drop)
        }));
        queue
    }

    pub async fn run_call(&self, input: Input) -> ApiResult<Output> {
        let (result_sender, result_receiver) = oneshot::channel();
        self.sender.send((input.clone(), result_sender)).ok();
        if let Ok(result) = result_receiver.await {
            return result;
        }
        // The batch failed and dropped `result_sender`, so this input runs alone.
        let mut outputs = (self.function)(vec![input]).await?;
        Ok(outputs.pop().context("the batch function returned no output")?)
    }
}

async fn run_batch<Input, Output>(
    function: BatchFunction<Input, Output>,
    calls: Vec<Call<Input, Output>>,
) {
    let (inputs, senders): (Vec<_>, Vec<_>) = calls.into_iter().unzip();
    let results = match function(inputs).await {
        Ok(outputs) => outputs.into_iter().map(Ok).collect(),
        Err(error) if senders.len() == 1 => vec![Err(error)],
        Err(ApiError::Unavailable(cause)) => {
            senders.iter().map(|_| Err(ApiError::Unavailable(anyhow!("{cause:#}")))).collect()
        }
        // One of the inputs may have caused the error. Without a result, each call runs alone.
        Err(_) => return,
    };
    for (sender, result) in senders.into_iter().zip(results) {
        sender.send(result).ok();
    }
}
