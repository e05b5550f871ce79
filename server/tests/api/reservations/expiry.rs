use arnica_server::reservations::{expire_reservations, send_pickup_reminders};

use crate::support::*;

#[tokio::test]
async fn status_is_expired_after_five_days_before_the_job_runs() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    shop.create_ready_reservation().await;

    for (hours, expected_status) in [(119, "ready"), (1, "expired")] {
        shop.advance_clock(&app, TimeDelta::hours(hours)).await;

        let path = format!("/reservations?status={expected_status}");
        assert_eq!(shop.patient.list_field(&path, "status").await, [expected_status]);
    }
}

#[tokio::test]
async fn job_returns_stock_once_after_five_days() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let (product_id, _) = shop.create_ready_reservation().await;

    for (hours, expected_stock) in [(119, 3), (1, 5), (1, 5)] {
        shop.advance_clock(&app, TimeDelta::hours(hours)).await;
        app.run_job(expire_reservations).await;

        assert_eq!(shop.get_stock(&product_id).await, expected_stock);
    }
}

#[tokio::test]
async fn overdue_reservation_cannot_be_collected() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let (_, reservation) = shop.create_ready_reservation().await;
    shop.advance_clock(&app, TimeDelta::days(5)).await;

    let response = shop.set_status(&get_id(&reservation), "collected").await;

    response.assert_error(StatusCode::CONFLICT, "reservation_expired");
}

#[tokio::test]
async fn two_cancellations_racing_the_job_return_stock_once() {
    let (app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (product_id, reservation) = shop.create_ready_reservation().await;
    let id = get_id(&reservation);
    // Only the job is past the deadline, so any of the three can win.
    let job_time = app.state.clock.now() + TimeDelta::days(5);
    let lock = app.lock_rows("reservations").await;

    let (first, second, job_result, ()) = tokio::join!(
        shop.cancel_reservation(&id),
        shop.cancel_reservation(&id),
        expire_reservations(app.state.clone(), job_time),
        async {
            app.wait_for_statements("SELECT id FROM reservations", 2).await;
            app.wait_for_statements("UPDATE reservations", 1).await;
            drop(lock);
        },
    );

    job_result.unwrap();
    assert!(!first.status.is_server_error() && !second.status.is_server_error());
    assert_eq!(shop.get_stock(&product_id).await, 5);
}

#[tokio::test]
async fn reminder_is_sent_once_a_day_before_expiry() {
    let (app, shop) = TestApp::spawn_with_shop_fixture().await;
    shop.create_ready_reservation().await;

    for (hours, expected_count) in [(95, 0), (1, 1), (1, 1)] {
        app.clock.advance(TimeDelta::hours(hours));
        app.run_job(send_pickup_reminders).await;

        let count = app.count_rows("notifications WHERE kind = 'reservation_reminder'").await;
        assert_eq!(count, expected_count);
    }
}

#[tokio::test]
async fn failed_expiry_delays_no_other() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    shop.create_ready_reservation().await;
    // Returning units to this stock overflows its column.
    app.execute_sql(&format!("UPDATE products SET stock = {}", i32::MAX)).await;
    let (product_id, _) = shop.create_ready_reservation().await;
    shop.advance_clock(&app, TimeDelta::days(5)).await;

    let job_result = expire_reservations(app.state.clone(), app.state.clock.now()).await;

    assert!(job_result.is_err());
    assert_eq!(shop.get_stock(&product_id).await, 5);
}
