import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import FieldMessage from '../../../components/form/FieldMessage';
import IconButton from '../../../components/IconButton';
import useAdapters from '../../../hooks/useAdapters';
import usePendingAction from '../../../hooks/usePendingAction';
import {
  messageDraftChanged,
  messageDraftSent,
  selectMessageDraft,
} from '../../../redux/slices/messageDraftsSlice';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/metrics';
import { queueMessage } from '../../../sync/messages';
import {
  getConversationKey,
  MAX_MESSAGE_LENGTH,
} from '../../../utils/messages';
import { countCharacters } from '../../../utils/text';
import { showErrorToast } from '../../../utils/toasts';
import AttachButton from './AttachButton';
import ComposerAttachments from './ComposerAttachments';
import GrowingInput from './GrowingInput';

/** The next message also carries the route parameters `image` and `reference`. `children` are extra tools. */
const Composer = ({ conversation, children }) => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const { image, reference } = useRoute().params;
  const dispatch = useDispatch();
  const { permissions } = useAdapters();
  const styles = useStyles();
  const key = getConversationKey(conversation);
  const draft = useSelector(state => selectMessageDraft(state, key));
  const setDraft = text => dispatch(messageDraftChanged({ key, text }));
  const isTooLong = countCharacters(draft.trim()) > MAX_MESSAGE_LENGTH;

  const [sendMessage] = usePendingAction(async () => {
    try {
      await dispatch(
        queueMessage(conversation, {
          text: draft.trim() || null,
          image,
          reference,
        }),
      );
    } catch {
      showErrorToast(t('composer.photoFailed'));
      return;
    }
    dispatch(messageDraftSent({ key, text: draft }));
    navigation.setParams({ image: undefined, reference: undefined });
    permissions.request('notifications');
  });

  return (
    <>
      <ComposerAttachments
        image={image}
        reference={reference}
        onRemove={name => navigation.setParams({ [name]: undefined })}
      />
      <FieldMessage
        error={
          isTooLong
            ? t('common:validation.maxLength', { count: MAX_MESSAGE_LENGTH })
            : null
        }
      />
      <View style={styles.row}>
        <View style={styles.tools}>
          <AttachButton />
          {children}
        </View>
        <GrowingInput
          label={t('composer.placeholder')}
          value={draft}
          onChangeText={setDraft}
        />
        <IconButton
          icon="send"
          color="onPrimary"
          label={t('composer.send')}
          disabled={isTooLong || (!draft.trim() && !image)}
          onPress={sendMessage}
          style={styles.sendButton}
        />
      </View>
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  tools: {
    flexDirection: 'row',
    marginLeft: -spacing.sm,
    marginRight: -spacing.xs,
  },
  sendButton: { borderRadius: radii.pill, backgroundColor: colors.primary },
}));

export default Composer;
