use arnica_server::infra::scheduler::{Job, Scheduler};
use tokio::sync::mpsc;

use crate::support::*;

#[tokio::test]
async fn scheduled_job_runs_with_the_injected_time() {
    let app = TestApp::spawn().await;
    app.clock.advance(TimeDelta::days(365));
    let start_time = app.state.clock.now();
    let (sender, mut receiver) = mpsc::unbounded_channel();
    let job = Job::on_schedule("* * * * * *", move |_, now| {
        sender.send(now).unwrap();
        async { Ok(()) }
    });

    let _scheduler = Scheduler::start(&app.state, [job]).await.unwrap();

    assert!(run_with_timeout(receiver.recv()).await.unwrap() >= start_time);
}

#[tokio::test]
async fn stop_returns_although_a_job_is_still_running() {
    let app = TestApp::spawn().await;
    let (sender, mut receiver) = mpsc::unbounded_channel();
    let job = Job::on_schedule("* * * * * *", move |_, _| {
        sender.send(()).unwrap();
        std::future::pending()
    });
    let scheduler = Scheduler::start(&app.state, [job]).await.unwrap();
    run_with_timeout(receiver.recv()).await.unwrap();

    let result = run_with_timeout(scheduler.stop()).await;

    assert!(result.is_ok());
}
