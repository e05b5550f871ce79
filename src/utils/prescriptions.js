export const MAX_PAGE_COUNT = 5;
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_REJECT_REASON_LENGTH = 500;

export const IN_PROGRESS_STATUSES = [
  'sent',
  'received',
  'in_preparation',
  'ready',
];
export const CLOSED_STATUSES = ['collected', 'rejected', 'cancelled'];

/** Covers the server's statuses and the three statuses of a local draft. */
export const STATUS_APPEARANCE = {
  waiting: { tone: 'warning', icon: 'cloud-upload-outline' },
  uploading: { tone: 'warning', icon: 'progress-upload' },
  upload_failed: { tone: 'danger', icon: 'cloud-alert-outline' },
  stored: { tone: 'neutral', icon: 'bookmark-outline' },
  sent: { tone: 'info', icon: 'send-outline' },
  received: { tone: 'info', icon: 'inbox-arrow-down-outline' },
  in_preparation: { tone: 'primary', icon: 'progress-clock' },
  ready: { tone: 'success', icon: 'check-circle' },
  collected: { tone: 'neutral', icon: 'shopping-outline' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
};

export const NOTICE_ICONS = {
  item_on_order: 'truck-outline',
  question: 'help',
};

export const isInProgress = status => IN_PROGRESS_STATUSES.includes(status);

export const isAwaitingPreparation = status =>
  isInProgress(status) && status !== 'ready';

const compareCreationTimes = (first, second) =>
  Date.parse(first.createdAt) - Date.parse(second.createdAt);

/** Returns the latest notice, unless the status has changed since. */
export const findOpenNotice = ({ events, notices }) => {
  const latest = [...events, ...notices].sort(compareCreationTimes).at(-1);
  return notices.includes(latest) ? latest : null;
};

const getStepState = (stepStatus, currentStatus) => {
  if (stepStatus === 'rejected' || stepStatus === 'cancelled') {
    return stepStatus;
  }
  return stepStatus === currentStatus && isInProgress(currentStatus)
    ? 'current'
    : 'completed';
};

/**
 * Returns the steps since sending, followed by the future ones: `{ status, state, createdAt? }`.
 * A notice is a step whose `status` is its kind.
 */
export const buildTimeline = ({ status, events, notices }) => {
  const statusSteps = events
    .filter(event => event.status !== 'stored')
    .map(event => ({ ...event, state: getStepState(event.status, status) }));
  const noticeSteps = notices.map(({ kind, createdAt }) => ({
    status: kind,
    state: 'notice',
    createdAt,
  }));
  const pastSteps = [...statusSteps, ...noticeSteps].sort(compareCreationTimes);
  if (!isInProgress(status)) {
    return pastSteps;
  }

  const futureSteps = [...IN_PROGRESS_STATUSES, 'collected']
    .slice(IN_PROGRESS_STATUSES.indexOf(status) + 1)
    .map(futureStatus => ({ status: futureStatus, state: 'future' }));
  return [...pastSteps, ...futureSteps];
};

/** Returns the drafts in the shape of list rows, followed by the prescriptions that are not being uploaded. */
export const mergeDrafts = (drafts, prescriptions) => [
  ...drafts.map(draft => ({
    id: draft.prescriptionId,
    profileId: draft.profileId,
    pharmacyName: draft.pharmacy?.name ?? null,
    status: draft.status,
    title: draft.title,
    pageCount: draft.pageFileNames.length,
    updatedAt: draft.createdAt,
    draft,
  })),
  ...prescriptions.filter(
    ({ id }) => !drafts.some(draft => draft.prescriptionId === id),
  ),
];

/** Returns `{ thumbnail, full }` for each page, from the role's `getSource` function. */
export const buildPageSources = ({ id: prescriptionId, pages }, getSource) =>
  pages.map(({ id: pageId }) => ({
    thumbnail: getSource({ prescriptionId, pageId, size: 'thumbnail' }),
    full: getSource({ prescriptionId, pageId, size: 'full' }),
  }));
