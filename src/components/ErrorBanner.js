import useAnnouncement from '../hooks/useAnnouncement';
import { getErrorMessage } from '../utils/errors';
import AppText from './AppText';
import Banner from './Banner';

/** Shows the message of an API `error` with its first sentence in bold, and nothing without one. */
const ErrorBanner = ({ error, style }) => {
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);

  if (!message) {
    return null;
  }

  const firstSentenceLength = message.split('. ')[0].length + 1;

  return (
    <Banner
      accessible
      role="alert"
      tone="danger"
      style={style}
      message={
        <>
          <AppText variant="secondaryStrong" color="danger">
            {message.slice(0, firstSentenceLength)}
          </AppText>
          {message.slice(firstSentenceLength)}
        </>
      }
    />
  );
};

export default ErrorBanner;
