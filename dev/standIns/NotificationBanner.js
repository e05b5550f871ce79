import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { bannerChanges, bannerPresses } from './notifier';

const DISPLAY_DURATION_MS = 6000;

/** Shows the latest notification, as a phone's system banner does. */
const NotificationBanner = () => {
  const [notification, setNotification] = useState(null);

  useEffect(() => bannerChanges.subscribe(setNotification), []);

  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) {
    return null;
  }

  const handlePress = () => {
    setNotification(null);
    bannerPresses.emit(notification.data);
  };

  return (
    <Pressable
      testID="system-notification"
      onPress={handlePress}
      style={styles.banner}
    >
      <Text style={styles.title}>{notification.title}</Text>
      <Text style={styles.body}>{notification.body}</Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  // The side margins leave the header's buttons reachable.
  banner: {
    backgroundColor: 'rgba(40, 40, 40, 0.96)',
    borderRadius: 16,
    gap: 2,
    left: 60,
    padding: 12,
    position: 'absolute',
    right: 60,
    top: 8,
  },
  title: { color: 'white', fontFamily: 'Lato-Bold', fontSize: 14 },
  body: { color: 'white', fontFamily: 'Lato-Regular', fontSize: 14 },
});

export default NotificationBanner;
