import MessageCameraScreen from '../../screens/common/messaging/MessageCameraScreen';
import ThreadScreen from '../../screens/patient/messaging/ThreadScreen';
import SavedRepliesScreen from '../../screens/staff/messaging/SavedRepliesScreen';
import SavedReplyFormScreen from '../../screens/staff/messaging/SavedReplyFormScreen';
import StaffThreadScreen from '../../screens/staff/messaging/StaffThreadScreen';

export const messagingRoutes = {
  patient: { MessageCamera: MessageCameraScreen, Thread: ThreadScreen },
  staff: {
    MessageCamera: MessageCameraScreen,
    SavedReplies: SavedRepliesScreen,
    SavedReplyForm: SavedReplyFormScreen,
    StaffThread: StaffThreadScreen,
  },
  notifications: {
    message_from_pharmacy: threadId => ({
      name: 'Thread',
      params: { threadId },
    }),
    message_from_patient: threadId => ({
      name: 'StaffThread',
      params: { threadId },
    }),
  },
};
