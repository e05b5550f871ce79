use anyhow::anyhow;
use arnica_server::error::ApiError;
use arnica_server::infra::batch_queue::BatchQueue;
use futures_util::future::{join, pending, try_join_all};
use tokio::sync::mpsc;

use crate::support::*;

#[tokio::test]
async fn concurrent_calls_share_a_batch_and_get_their_own_outputs() {
    let queue = BatchQueue::start(1, async |inputs: Vec<char>| {
        Ok(inputs.iter().map(|&input| (input, inputs.len())).collect())
    });

    let outputs = try_join_all(['a', 'b', 'c'].map(|input| queue.run_call(input))).await;

    assert_eq!(outputs.unwrap(), [('a', 3), ('b', 3), ('c', 3)]);
}

#[tokio::test]
async fn error_of_a_batch_reaches_only_the_call_that_caused_it() {
    let queue = BatchQueue::start(1, async |inputs: Vec<&str>| {
        if inputs.contains(&"invalid") { Err(anyhow!("invalid input").into()) } else { Ok(inputs) }
    });

    let (valid, invalid) = join(queue.run_call("valid"), queue.run_call("invalid")).await;

    assert_eq!(valid.unwrap(), "valid");
    assert_eq!(invalid.unwrap_err().to_string(), "invalid input");
}

#[tokio::test]
async fn outage_fails_every_call_without_running_it_alone() {
    let queue = BatchQueue::<_, ()>::start(1, async |inputs: Vec<char>| {
        Err(ApiError::Unavailable(anyhow!("{} inputs", inputs.len())))
    });

    let (first, second) = join(queue.run_call('a'), queue.run_call('b')).await;

    assert_eq!([first, second].map(|result| result.unwrap_err().to_string()), ["2 inputs"; 2]);
}

#[tokio::test]
async fn stalled_batch_does_not_block_a_later_call() {
    let (start_sender, mut start_receiver) = mpsc::unbounded_channel();
    let queue = BatchQueue::start(1, move |inputs: Vec<&str>| {
        start_sender.send(()).unwrap();
        async move { if inputs == ["stalled"] { pending().await } else { Ok(inputs) } }
    });
    let run_later_call = async {
        start_receiver.recv().await;
        queue.run_call("later").await
    };

    let output = tokio::select! {
        output = queue.run_call("stalled") => output,
        output = run_with_timeout(run_later_call) => output,
    };

    assert_eq!(output.unwrap(), "later");
}
