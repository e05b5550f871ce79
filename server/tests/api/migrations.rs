//! Each test undoes one migration's schema change on stored rows, and migrates again.

use crate::appointments::fixture::BookingFixture;
use crate::support::*;

#[tokio::test]
async fn migration_counts_the_unread_messages_of_each_side() {
    let (app, fixture, path) = TestApp::spawn_with_thread().await;
    let (patient, pharmacist) = (&fixture.patient, &fixture.pharmacist);
    for author in [pharmacist, patient, pharmacist, patient] {
        author.send_text(&path, "Hello").await.expect_json();
    }
    patient.mark_thread_read(&path, 1).await;

    app.repeat_migration(
        20270109200001,
        "ALTER TABLE threads DROP patient_unread_count, DROP staff_unread_count",
    )
    .await;

    assert_eq!(patient.get("/threads").await.expect_json()["items"][0]["unreadCount"], 1);
    assert_eq!(pharmacist.get("/staff/threads").await.expect_json()["items"][0]["unreadCount"], 2);
}

#[tokio::test]
async fn migration_keeps_past_appointments_in_order_of_their_start() {
    let fixture = BookingFixture::spawn(1).await;
    for slot_index in [1, 0] {
        fixture.cancel_appointment(&fixture.book_slot(slot_index).await).await.expect_json();
    }

    let undo_sql =
        "ALTER TABLE appointments DROP KEY appointments_owner_start, DROP slot_starts_at";
    fixture.app.repeat_migration(20270109200002, undo_sql).await;

    let slot_ids = fixture.patient.list_field("/appointments?period=past&limit=1", "slotId").await;
    assert_eq!(slot_ids, [get_id(&fixture.slots[1]), get_id(&fixture.slots[0])]);
}

#[tokio::test]
async fn migration_keeps_a_product_with_a_long_search_text_searchable() {
    let (app, shop) = TestApp::spawn_with_shop_fixture().await;
    shop.create_product("Crème", 1).await;

    app.repeat_migration(
        20270109200003,
        "ALTER TABLE products DROP KEY products_category, DROP KEY products_name,
             MODIFY search_text TEXT NOT NULL,
             ADD KEY products_name (pharmacy_id, is_archived, name, id);
         UPDATE products SET search_text = CONCAT(search_text, REPEAT(' sun', 600))",
    )
    .await;

    let path = format!("{}?search=CRÈME", shop.get_products_path());
    assert_eq!(shop.patient.list_field(&path, "name").await, ["Crème"]);
}
