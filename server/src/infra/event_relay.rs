//! Carries events between instances through Redis pub/sub. Local delivery never depends on Redis.

use std::time::Duration;

use anyhow::{Context, Result};
use futures_util::StreamExt;
use redis::aio::{MultiplexedConnection, PubSub};
use redis::{AsyncTypedCommands, Client};
use serde::{Deserialize, Serialize};
use tokio::sync::mpsc;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::event_bus::{Event, EventBus};

/// How many events wait while Redis is unreachable.
const QUEUE_CAPACITY: usize = 10_000;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A subscription that is silent for this long is pinged, and has as long again to reply.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(15);

#[derive(Deserialize, Serialize)]
struct Envelope {
    instance_id: Uuid,
    event: Event,
}

#[derive(Clone)]
struct Relay {
    client: Client,
    channel: String,
    instance_id: Uuid,
}

/// Connects `bus` to the other instances that serve `database_name`.
pub async fn start_relay(client: Client, database_name: &str, bus: &EventBus) -> Result<()> {
    let relay =
        Relay { client, channel: format!("arnica:{database_name}"), instance_id: Uuid::new_v4() };
    let subscription =
        relay.open_subscription().await.context("cannot connect to Redis (ARNICA_REDIS_URL)")?;

    let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
    bus.attach_relay(sender);
    tokio::spawn(relay.clone().publish_events(receiver));
    tokio::spawn(relay.receive_events(subscription, bus.clone()));
    Ok(())
}

impl Relay {
    async fn publish_events(self, mut receiver: mpsc::Receiver<Event>) {
        let mut connection = None;
        while let Some(event) = receiver.recv().await {
            let envelope = Envelope { instance_id: self.instance_id, event };
            while let Err(error) = self.publish_envelope(&mut connection, &envelope).await {
                tracing::warn!("cannot publish to Redis: {error:#}");
                sleep(RECONNECT_DELAY).await;
            }
        }
    }

    /// Leaves `idle_connection` empty after a failure, so that the next call reconnects.
    async fn publish_envelope(
        &self,
        idle_connection: &mut Option<MultiplexedConnection>,
        envelope: &Envelope,
    ) -> Result<()> {
        let mut connection = match idle_connection.take() {
            Some(connection) => connection,
            None => self.client.get_multiplexed_async_connection().await?,
        };
        connection.publish(&self.channel, serde_json::to_vec(envelope)?).await?;
        *idle_connection = Some(connection);
        Ok(())
    }

    async fn receive_events(self, mut subscription: PubSub, bus: EventBus) {
        loop {
            let Err(error) = self.deliver_events(&mut subscription, &bus).await;
            tracing::warn!("the Redis subscription failed: {error:#}");
            subscription = loop {
                sleep(RECONNECT_DELAY).await;
                if let Ok(subscription) = self.open_subscription().await {
                    break subscription;
                }
            };
            bus.report_missed_events();
        }
    }

    async fn deliver_events(
        &self,
        subscription: &mut PubSub,
        bus: &EventBus,
    ) -> Result<std::convert::Infallible> {
        loop {
            let Ok(message) = timeout(HEARTBEAT_INTERVAL, subscription.on_message().next()).await
            else {
                timeout(HEARTBEAT_INTERVAL, subscription.ping::<()>()).await??;
                continue;
            };
            let message = message.context("Redis closed the connection")?;
            let envelope: Envelope = serde_json::from_slice(message.get_payload_bytes())?;
            if envelope.instance_id != self.instance_id {
                bus.deliver_event(envelope.event);
            }
        }
    }

    async fn open_subscription(&self) -> Result<PubSub> {
        timeout(HEARTBEAT_INTERVAL, async {
            let mut subscription = self.client.get_async_pubsub().await?;
            subscription.subscribe(&self.channel).await?;
            Ok(subscription)
        })
        .await?
    }
}
