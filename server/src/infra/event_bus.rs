//! Publish and subscribe over rooms, each a tokio broadcast channel.

use std::collections::HashMap;
use std::sync::{Arc, OnceLock};

use axum::extract::ws::Utf8Bytes;
use parking_lot::Mutex;
use serde::{Deserialize, Serialize};
use tokio::sync::{broadcast, mpsc, watch};
use tokio_stream::wrappers::BroadcastStream;
use tokio_stream::{StreamExt, StreamMap};
use uuid::Uuid;

/// How many events a subscriber may fall behind in one room before it gets `Delivery::Lagged`.
const ROOM_CAPACITY: usize = 64;

/// An audience of events, written `kind:id` in the socket protocol.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, Serialize)]
pub struct Room(Uuid);

impl Room {
    pub fn new(kind: &str, id: Uuid) -> Self {
        Self(Uuid::new_v5(&id, kind.as_bytes()))
    }

    /// Every socket of one user.
    pub fn for_user(user_id: Uuid) -> Self {
        Self::new("user", user_id)
    }

    /// Every socket of one pharmacy's staff.
    pub fn for_pharmacy(pharmacy_id: Uuid) -> Self {
        Self::new("pharmacy", pharmacy_id)
    }

    /// Every socket of one session. An event in this room closes them.
    pub fn for_session(session_id: Uuid) -> Self {
        Self::new("session", session_id)
    }
}

#[derive(Clone, Deserialize, Serialize)]
pub struct Event {
    rooms: Vec<Room>,
    json: String,
}

impl Event {
    pub fn new(rooms: Vec<Room>, payload: &impl Serialize) -> anyhow::Result<Self> {
        Ok(Self { rooms, json: serde_json::to_string(payload)? })
    }
}

#[derive(Clone, Default)]
pub struct EventBus {
    channels: Arc<Mutex<HashMap<Room, broadcast::Sender<Arc<Event>>>>>,
    relay_queue: Arc<OnceLock<mpsc::Sender<Event>>>,
    missed_events_signal: watch::Sender<()>,
}

impl EventBus {
    pub fn create_subscriber(&self) -> Subscriber {
        Subscriber {
            bus: self.clone(),
            streams: StreamMap::new(),
            missed_events_signal: self.missed_events_signal.subscribe(),
        }
    }

    /// From now on, each published event is also queued for the other instances.
    pub(super) fn attach_relay(&self, queue: mpsc::Sender<Event>) {
        self.relay_queue.get_or_init(|| queue);
    }

    /// Gives every subscriber a `Delivery::Lagged`.
    pub(super) fn report_missed_events(&self) {
        self.missed_events_signal.send_replace(());
    }

    pub(super) fn publish_event(&self, event: Event) {
        if self.relay_queue.get().is_some_and(|queue| queue.try_send(event.clone()).is_err()) {
            tracing::warn!("the Redis queue is full; an event was not relayed");
        }
        self.deliver_event(event);
    }

    /// Delivers `event` to the subscribers of this instance.
    pub(super) fn deliver_event(&self, event: Event) {
        let event = Arc::new(event);
        let channels = self.channels.lock();
        for sender in event.rooms.iter().filter_map(|room| channels.get(room)) {
            // `send` fails only when the room's last subscriber is leaving.
            sender.send(event.clone()).ok();
        }
    }
}

#[derive(Debug, PartialEq)]
pub enum Delivery {
    Event(Utf8Bytes),
    Lagged,
}

/// One socket's membership of rooms. A room's channel exists only while it has a subscriber.
pub struct Subscriber {
    bus: EventBus,
    streams: StreamMap<Room, BroadcastStream<Arc<Event>>>,
    missed_events_signal: watch::Receiver<()>,
}

impl Subscriber {
    pub fn join_room(&mut self, room: Room) {
        if self.streams.contains_key(&room) {
            return;
        }
        let mut channels = self.bus.channels.lock();
        let sender = channels.entry(room).or_insert_with(|| broadcast::Sender::new(ROOM_CAPACITY));
        self.streams.insert(room, sender.subscribe().into());
    }

    pub fn leave_room(&mut self, room: Room) {
        self.streams.remove(&room);
        let mut channels = self.bus.channels.lock();
        if channels.get(&room).is_some_and(|sender| sender.receiver_count() == 0) {
            channels.remove(&room);
        }
    }

    /// Waits for the next event. One that was published to several joined rooms is delivered once,
    /// through the first of them.
    pub async fn receive_event(&mut self) -> Delivery {
        loop {
            let (room, result) = tokio::select! {
                Some(item) = self.streams.next() => item,
                _ = self.missed_events_signal.changed() => return Delivery::Lagged,
            };
            let Ok(event) = result else {
                return Delivery::Lagged;
            };
            let first_joined_room = event.rooms.iter().find(|room| self.streams.contains_key(room));
            if first_joined_room == Some(&room) {
                return Delivery::Event(event.json.as_str().into());
            }
        }
    }
}

impl Drop for Subscriber {
    fn drop(&mut self) {
        let rooms: Vec<Room> = self.streams.keys().copied().collect();
        for room in rooms {
            self.leave_room(room);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn subscribe_to_new_room() -> (EventBus, Subscriber, Room) {
        let bus = EventBus::default();
        let room = Room::for_user(Uuid::new_v4());
        let mut subscriber = bus.create_subscriber();
        subscriber.join_room(room);
        (bus, subscriber, room)
    }

    #[tokio::test]
    async fn subscriber_past_room_capacity_gets_lagged() {
        let (bus, mut subscriber, room) = subscribe_to_new_room();

        for index in 0..=ROOM_CAPACITY {
            bus.publish_event(Event::new(vec![room], &index).unwrap());
        }

        assert_eq!(subscriber.receive_event().await, Delivery::Lagged);
    }

    #[tokio::test]
    async fn subscriber_gets_lagged_after_a_relay_outage() {
        let (bus, mut subscriber, _) = subscribe_to_new_room();

        bus.report_missed_events();

        assert_eq!(subscriber.receive_event().await, Delivery::Lagged);
    }

    #[test]
    fn channel_is_removed_with_its_last_subscriber() {
        let (bus, subscriber, _) = subscribe_to_new_room();

        drop(subscriber);

        assert!(bus.channels.lock().is_empty());
    }
}
