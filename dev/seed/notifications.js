/** Keeps each user's latest notification about a prescription, dated like it, and read once it is handled. */
const seedNotifications = async ({ database }) => {
  await database.query(
    `DELETE older FROM notifications older
     JOIN notifications newer USING (user_id, target_id, kind)
     WHERE newer.created_at > older.created_at`,
  );
  await database.query(
    `UPDATE notifications
     JOIN prescriptions ON prescriptions.id = target_id
     SET notifications.created_at = IF(user_id = owner_id, updated_at, sent_at),
         is_read = IF(user_id = owner_id, is_closed OR status = 'sent', status <> 'sent'),
         email_due_at = NULL`,
  );
};

module.exports = seedNotifications;
