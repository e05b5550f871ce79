use arnica_server::infra::media::sweep_orphan_files;

use crate::support::*;

async fn store_unregistered_image(app: &TestApp) {
    let upload = images::build_jpeg(32, 48).into();
    app.state.media_store.store_image(upload).await.unwrap();
}

#[tokio::test]
async fn image_and_thumbnail_are_encrypted_on_disk() {
    let app = TestApp::spawn().await;

    store_unregistered_image(&app).await;

    let paths = app.list_media_paths();
    assert_eq!(paths.len(), 2);
    for path in paths {
        assert_excludes_text(&std::fs::read(path).unwrap(), "JFIF\0");
    }
}

#[tokio::test]
async fn sweep_removes_only_files_without_a_row() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    fixture.create_prescription("stored").await;
    let expected_paths = app.list_media_paths();
    store_unregistered_image(&app).await;

    app.clock.advance(TimeDelta::hours(2));
    app.run_job(sweep_orphan_files).await;

    assert_eq!(app.list_media_paths(), expected_paths);
}

#[tokio::test]
async fn sweep_keeps_a_recent_file_whose_row_may_still_commit() {
    let app = TestApp::spawn().await;
    store_unregistered_image(&app).await;

    app.run_job(sweep_orphan_files).await;

    assert_eq!(app.list_media_paths().len(), 2);
}

#[tokio::test]
async fn sweep_removes_the_files_of_a_deleted_owner() {
    for sql in ["DELETE FROM profiles", "DELETE FROM users WHERE role = 'patient'"] {
        let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
        fixture.create_prescription("received").await;
        app.execute_sql(sql).await;

        app.clock.advance(TimeDelta::hours(2));
        app.run_job(sweep_orphan_files).await;

        assert_eq!(app.list_media_paths().len(), 0, "{sql}");
    }
}
